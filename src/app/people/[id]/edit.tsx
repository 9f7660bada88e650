import type { ReactNode } from "react";
import { editPerson } from "@/actions/people/editPerson";
import { LoadedPage } from "@/components/common/Loaded";
import { Page } from "@/components/common/Page";
import { CoverField } from "@/components/people/CoverField";
import { DeletePersonButton } from "@/components/people/DeletePersonButton";
import { PersonFields } from "@/components/people/PersonFields";
import { personSchema } from "@/domain/people";
import type { PersonProfile } from "@/domain/peopleList";
import { useRouteId } from "@/hooks/navigation";
import { usePerson } from "@/hooks/people";
import { useAction } from "@/hooks/useAction";
import { useCoverChoice } from "@/hooks/useCoverChoice";
import { useEditorForm } from "@/hooks/useEditorForm";
import { useReturnToList } from "@/hooks/useReturnToList";
import { useToday } from "@/state/now";
import { revealStage } from "@/state/peopleView";
import { showToast } from "@/state/toast";
import { Button } from "@/ui/Button";
import { ScrollBody } from "@/ui/ScrollBody";

export default function EditPerson(): ReactNode {
  return (
    <LoadedPage query={usePerson(useRouteId())} noun="person">
      {(person) => <EditPersonForm person={person} />}
    </LoadedPage>
  );
}

function EditPersonForm({ person }: { person: PersonProfile }): ReactNode {
  const saveChanges = useAction(editPerson);
  const backToList = useReturnToList();
  const cover = useCoverChoice();
  const form = useEditorForm({
    schema: personSchema(useToday()),
    initial: { ...person, reminderDays: String(person.reminderDays) },
    hasOtherChanges: cover.picked !== undefined,
    async save(details) {
      const outcome = await saveChanges(person.id, details);
      if (outcome.ok) {
        revealStage(details.stage);
        // Before the cover, so that a failure to store it has the last word.
        showToast(`Saved ${details.name}`);
        await cover.saveFor(person.id);
      }
      return outcome;
    },
    onSaved: backToList,
  });
  return (
    <Page overline="Edit" title={person.name}>
      <ScrollBody footer={<Button label="Save" onPress={form.submit} />}>
        <CoverField cover={cover} person={person} />
        <PersonFields
          control={form.control}
          chartedDays={person.firstContactDay === null ? undefined : person.reminderDays}
        />
        <DeletePersonButton personId={person.id} onDone={() => form.leave(backToList)} />
      </ScrollBody>
    </Page>
  );
}
