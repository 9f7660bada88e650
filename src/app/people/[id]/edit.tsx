import { router } from "expo-router";
import type { ReactNode } from "react";
import { DeleteButton } from "@/components/common/DeleteButton";
import { LoadedPage } from "@/components/common/Loaded";
import { Page } from "@/components/common/Page";
import { CoverField } from "@/components/people/CoverField";
import { PersonFields } from "@/components/people/PersonFields";
import { personSchema } from "@/domain/people";
import type { PersonProfile } from "@/domain/peopleList";
import { useRouteId } from "@/hooks/navigation";
import { useDeletePerson, useEditPerson, usePerson } from "@/hooks/people";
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
  const editPerson = useEditPerson();
  const deletePerson = useDeletePerson();
  const cover = useCoverChoice();
  const form = useEditorForm({
    schema: personSchema(useToday()),
    initial: { ...person, reminderDays: String(person.reminderDays) },
    hasOtherChanges: cover.picked !== undefined,
    async save(details) {
      const outcome = await editPerson(person.id, details);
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
          action={() => deletePerson(person.id)}
          onDone={() => form.leave(backToList)}
        />
      </ScrollBody>
    </Page>
  );
}
