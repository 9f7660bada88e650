import type { ReactNode } from "react";
import { Controller } from "react-hook-form";
import { savePreferences } from "@/actions/settings/savePreferences";
import { LoadedPage } from "@/components/common/Loaded";
import { Page } from "@/components/common/Page";
import { TimeField } from "@/components/settings/TimeField";
import { type Preferences, preferencesSchema } from "@/domain/settings";
import { useSettings } from "@/hooks/settings";
import { useAction } from "@/hooks/useAction";
import { useEditorForm } from "@/hooks/useEditorForm";
import { Button } from "@/ui/Button";
import { FormText } from "@/ui/FormText";
import { ScrollBody } from "@/ui/ScrollBody";
import { Section } from "@/ui/Section";
import { Text } from "@/ui/Text";

export default function ReminderSettings(): ReactNode {
  return (
    <LoadedPage query={useSettings()} noun="page">
      {(settings) => <ReminderForm saved={settings} />}
    </LoadedPage>
  );
}

function ReminderForm({ saved }: { saved: Preferences }): ReactNode {
  const { control, submit } = useEditorForm({
    schema: preferencesSchema.pick({ defaultReminderDays: true, quietStart: true, quietEnd: true }),
    initial: { ...saved, defaultReminderDays: String(saved.defaultReminderDays) },
    save: useAction(savePreferences),
  });
  return (
    <Page overline="Settings" title="Reminders">
      <ScrollBody footer={<Button label="Save" onPress={submit} />}>
        <FormText
          control={control}
          name="defaultReminderDays"
          label="Default interval (days)"
          hint="New people start with this. Everyone else keeps their own."
          inputMode="numeric"
        />
        <Section title="Quiet hours">
          <Controller
            control={control}
            name="quietStart"
            render={({ field }) => (
              <TimeField label="From" value={field.value} onChange={field.onChange} />
            )}
          />
          <Controller
            control={control}
            name="quietEnd"
            render={({ field }) => (
              <TimeField label="Until" value={field.value} onChange={field.onChange} />
            )}
          />
          <Text variant="caption">
            A notification that falls in these hours waits until they end. Choose the same time
            twice to have none.
          </Text>
        </Section>
      </ScrollBody>
    </Page>
  );
}
