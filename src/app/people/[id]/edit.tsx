import { router } from "expo-router";
import type { ReactNode } from "react";
import { DeleteButton } from "@/components/common/DeleteButton";
import { LoadedPage } from "@/components/common/Loaded";
import { Page } from "@/components/common/Page";
import { PersonFields } from "@/components/people/PersonFields";
import { personSchema } from "@/domain/people";
import type { PersonProfile } from "@/domain/peopleList";
import { useRouteId } from "@/hooks/navigation";
import { useDeletePerson, useEditPerson, usePerson } from "@/hooks/people";
import { useEditorForm } from "@/hooks/useEditorForm";
import { useToday } from "@/state/now";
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
  const editPerson = useEditPerson();
  const deletePerson = useDeletePerson();
  const form = useEditorForm({
    schema: personSchema(useToday()),
    initial: { ...person, reminderDays: String(person.reminderDays) },
    save: (details) => editPerson(person.id, details),
  });
  return (
    <Page overline="Edit" title={person.name}>
      <ScrollBody footer={<Button label="Save" onPress={form.submit} />}>
        <PersonFields control={form.control} />
        <DeleteButton
          noun="person"
          consequence="Their contacts, photos, trackers and reminder go with them. Any farewell archive stays, with its photos."
          action={() => deletePerson(person.id)}
          onDone={() => form.leave(() => router.dismissTo("/"))}
        />
      </ScrollBody>
    </Page>
  );
}
