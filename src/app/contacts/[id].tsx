import type { ReactNode } from "react";
import { deleteContact } from "@/actions/contacts/deleteContact";
import { editContact } from "@/actions/contacts/editContact";
import { DeleteButton } from "@/components/common/DeleteButton";
import { LoadedPage } from "@/components/common/Loaded";
import { Page } from "@/components/common/Page";
import { ContactFields } from "@/components/people/ContactFields";
import { type Contact, contactSchema } from "@/domain/contacts";
import { useContact } from "@/hooks/contacts";
import { goBack, useRouteId } from "@/hooks/navigation";
import { useAction } from "@/hooks/useAction";
import { useEditorForm } from "@/hooks/useEditorForm";
import { useToday } from "@/state/now";
import { Button } from "@/ui/Button";
import { ScrollBody } from "@/ui/ScrollBody";

export default function EditContact(): ReactNode {
  return (
    <LoadedPage query={useContact(useRouteId())} noun="contact">
      {(contact) => <EditContactForm contact={contact} />}
    </LoadedPage>
  );
}

function EditContactForm({ contact }: { contact: Contact }): ReactNode {
  const saveChanges = useAction(editContact);
  const remove = useAction(deleteContact);
  const form = useEditorForm({
    schema: contactSchema(useToday(), contact.day),
    initial: contact,
    save: (details) => saveChanges(contact.id, details),
  });
  return (
    <Page overline="Timeline" title="Edit contact">
      <ScrollBody footer={<Button label="Save" onPress={form.submit} />}>
        <ContactFields control={form.control} />
        <DeleteButton
          noun="contact"
          consequence="The score and the reminder will follow from the contacts that remain."
          action={() => remove(contact.id)}
          onDone={() => form.leave(goBack)}
        />
      </ScrollBody>
    </Page>
  );
}
