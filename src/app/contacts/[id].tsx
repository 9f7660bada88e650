import type { ReactNode } from "react";
import { DeleteButton } from "@/components/common/DeleteButton";
import { LoadedPage } from "@/components/common/Loaded";
import { Page } from "@/components/common/Page";
import { ContactFields } from "@/components/people/ContactFields";
import { type Contact, contactSchema } from "@/domain/contacts";
import { useContact, useDeleteContact, useEditContact } from "@/hooks/contacts";
import { goBack, useRouteId } from "@/hooks/navigation";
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
  const editContact = useEditContact();
  const deleteContact = useDeleteContact();
  const form = useEditorForm({
    schema: contactSchema(useToday(), contact.at),
    initial: contact,
    save: (details) => editContact(contact.id, details),
  });
  return (
    <Page overline="Timeline" title="Edit contact">
      <ScrollBody footer={<Button label="Save" onPress={form.submit} />}>
        <ContactFields control={form.control} />
        <DeleteButton
          noun="contact"
          consequence="The score and the reminder will follow from the contacts that remain."
          action={() => deleteContact(contact.id)}
          onDone={() => form.leave(goBack)}
        />
      </ScrollBody>
    </Page>
  );
}
