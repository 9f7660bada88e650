import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { Controller } from "react-hook-form";
import { changeKeyDates } from "@/actions/archives/changeKeyDates";
import { KeyDateField } from "@/components/archives/KeyDateField";
import { DeleteButton } from "@/components/common/DeleteButton";
import { LoadedPage } from "@/components/common/Loaded";
import { Page } from "@/components/common/Page";
import { type KeyDate, keyDateSchema } from "@/domain/keyDates";
import { useArchive } from "@/hooks/archives";
import { goBack } from "@/hooks/navigation";
import { useAction } from "@/hooks/useAction";
import { useEditorForm } from "@/hooks/useEditorForm";
import { Button } from "@/ui/Button";
import { FormText } from "@/ui/FormText";
import { ScrollBody } from "@/ui/ScrollBody";

export default function KeyDatePage(): ReactNode {
  const { id, index } = useLocalSearchParams<{ id: string; index?: string }>();
  return (
    <LoadedPage query={useArchive(id)} noun="archive">
      {({ keyDates }) => (
        <KeyDateForm
          archiveId={id}
          saved={index === undefined ? undefined : keyDates[Number(index)]}
        />
      )}
    </LoadedPage>
  );
}

function KeyDateForm({
  archiveId,
  saved,
}: {
  archiveId: string;
  saved: KeyDate | undefined;
}): ReactNode {
  const saveChange = useAction(changeKeyDates);
  const form = useEditorForm({
    schema: keyDateSchema,
    initial: saved ?? { label: "", date: "" },
    save: (keyDate) => saveChange(archiveId, { remove: saved, add: keyDate }),
  });
  return (
    <Page title="Key date">
      <ScrollBody footer={<Button label="Save" onPress={form.submit} />}>
        <FormText
          control={form.control}
          name="label"
          label="What happened"
          placeholder="The day we met"
        />
        <Controller
          control={form.control}
          name="date"
          render={({ field, fieldState, formState }) => (
            <KeyDateField
              value={field.value}
              error={formState.isSubmitted ? fieldState.error?.message : undefined}
              onChange={field.onChange}
            />
          )}
        />
        {saved && (
          <DeleteButton
            verb="Remove"
            noun="date"
            consequence="The archive’s other dates stay."
            action={() => saveChange(archiveId, { remove: saved })}
            onDone={() => form.leave(goBack)}
          />
        )}
      </ScrollBody>
    </Page>
  );
}
