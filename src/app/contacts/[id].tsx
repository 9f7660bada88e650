import type { ReactNode } from "react";
import { LoadedPage } from "@/components/common/Loaded";
import { Page } from "@/components/common/Page";
import { EditContactForm } from "@/components/contacts/EditContactForm";
import { useContactToEdit } from "@/hooks/contacts";
import { useRouteId } from "@/hooks/navigation";

export default function EditContact(): ReactNode {
  return (
    <LoadedPage query={useContactToEdit(useRouteId())} noun="contact">
      {(saved) => (
        <Page overline={saved.person.label} title="Edit contact">
          <EditContactForm saved={saved} />
        </Page>
      )}
    </LoadedPage>
  );
}
