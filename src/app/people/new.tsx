import type { ReactNode } from "react";
import { addPerson } from "@/actions/people/addPerson";
import { LoadedPage } from "@/components/common/Loaded";
import { Page } from "@/components/common/Page";
import { CoverField } from "@/components/people/CoverField";
import { PersonFields } from "@/components/people/PersonFields";
import { personSchema } from "@/domain/people";
import { goBack } from "@/hooks/navigation";
import { useSettings } from "@/hooks/settings";
import { useAction } from "@/hooks/useAction";
import { useCoverChoice } from "@/hooks/useCoverChoice";
import { useEditorForm } from "@/hooks/useEditorForm";
import { useToday } from "@/state/now";
import { filterPeople } from "@/state/peopleView";
import { Button } from "@/ui/Button";
import { ScrollBody } from "@/ui/ScrollBody";

export default function NewPerson(): ReactNode {
  return (
    <LoadedPage query={useSettings()} noun="page">
      {(settings) => <NewPersonForm reminderDays={settings.defaultReminderDays} />}
    </LoadedPage>
  );
}

function NewPersonForm({ reminderDays }: { reminderDays: number }): ReactNode {
  const add = useAction(addPerson);
  const cover = useCoverChoice();
  const form = useEditorForm({
    schema: personSchema(useToday()),
    initial: {
      name: "",
      type: "friend",
      stage: "active",
      reminderDays: String(reminderDays),
      birthday: null,
      notes: "",
    },
    hasOtherChanges: cover.picked !== undefined,
    async save(details) {
      const outcome = await add(details);
      if (outcome.ok) await cover.saveFor(outcome.value.id);
      return outcome;
    },
    onSaved: () => {
      // A filter could hide the person who was just added.
      filterPeople("all");
      goBack();
    },
  });
  return (
    <Page overline="Someone who matters" title="Add a person">
      <ScrollBody footer={<Button label="Save" onPress={form.submit} />}>
        <CoverField cover={cover} />
        <PersonFields control={form.control} />
      </ScrollBody>
    </Page>
  );
}
