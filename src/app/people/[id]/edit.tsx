import { router } from "expo-router";
import type { ReactNode } from "react";
import { deletePerson } from "@/actions/people/deletePerson";
import { editPerson } from "@/actions/people/editPerson";
import { DeleteButton } from "@/components/common/DeleteButton";
import { LoadedPage } from "@/components/common/Loaded";
import { Page } from "@/components/common/Page";
import { CoverField } from "@/components/people/CoverField";
import { PersonFields } from "@/components/people/PersonFields";
import { personSchema } from "@/domain/people";
import type { PersonProfile } from "@/domain/peopleList";
import { useRouteId } from "@/hooks/navigation";
import { usePerson } from "@/hooks/people";
import { useAction } from "@/hooks/useAction";
import { useCoverChoice } from "@/hooks/useCoverChoice";
import { useEditorForm } from "@/hooks/useEditorForm";
import { useToday } from "@/state/now";
import { Button } from "@/ui/Button";
import { ScrollBody } from "@/ui/ScrollBody";

const backToList = (): void => router.dismissTo("/");

export default function EditPerson(): ReactNode {
  return (
    <LoadedPage query={usePerson(useRouteId())} noun="person">
      {(person) => <EditPersonForm person={person} />}
    </LoadedPage>
  );
}

function EditPersonForm({ person }: { person: PersonProfile }): ReactNode {
  const saveChanges = useAction(editPerson);
  const remove = useAction(deletePerson);
  const cover = useCoverChoice();
  const form = useEditorForm({
    schema: personSchema(useToday()),
    initial: { ...person, reminderDays: String(person.reminderDays) },
    hasOtherChanges: cover.picked !== undefined,
    async save(details) {
      const outcome = await saveChanges(person.id, details);
      if (outcome.ok) await cover.saveFor(person.id);
      return outcome;
    },
    onSaved: backToList,
  });
  return (
    <Page overline="Edit" title={person.name}>
      <ScrollBody footer={<Button label="Save" onPress={form.submit} />}>
        <CoverField cover={cover} person={person} />
        <PersonFields control={form.control} />
        <DeleteButton
          noun="person"
          consequence="Their contacts, photos, trackers and reminder go with them. Any farewell archive stays, with its photos."
          action={() => remove(person.id)}
          onDone={() => form.leave(backToList)}
        />
      </ScrollBody>
    </Page>
  );
}
