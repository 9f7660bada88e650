import { type ReactNode, useState } from "react";
import { logContact } from "@/actions/contacts/logContact";
import { LoadedPage } from "@/components/common/Loaded";
import { Page } from "@/components/common/Page";
import { ContactFields } from "@/components/people/ContactFields";
import { OpenItemsField } from "@/components/trackers/OpenItemsField";
import { contactSchema } from "@/domain/contacts";
import type { Person } from "@/domain/people";
import { completionMessage } from "@/domain/trackers";
import { goBack, useRouteId } from "@/hooks/navigation";
import { usePerson } from "@/hooks/people";
import { useAction } from "@/hooks/useAction";
import { useEditorForm } from "@/hooks/useEditorForm";
import { useToday } from "@/state/now";
import { showToast } from "@/state/toast";
import { Button } from "@/ui/Button";
import { ScrollBody } from "@/ui/ScrollBody";

export default function LogContact(): ReactNode {
  return (
    <LoadedPage query={usePerson(useRouteId())} noun="person">
      {(person) => <LogContactForm person={person} />}
    </LoadedPage>
  );
}

function LogContactForm({ person }: { person: Person }): ReactNode {
  const today = useToday();
  const log = useAction(logContact);
  const [doneItemIds, setDoneItemIds] = useState<string[]>([]);
  const form = useEditorForm({
    schema: contactSchema(today),
    initial: { day: today, kind: "call", warmth: 4, note: "" },
    save: (details) => log(person.id, details, doneItemIds),
    hasOtherChanges: doneItemIds.length > 0,
    onSaved: ({ completions }) => {
      if (completions.length > 0) showToast(completions.map(completionMessage).join("\n"));
      goBack();
    },
  });
  return (
    <Page overline={person.name} title="Log contact">
      <ScrollBody footer={<Button label="Save" onPress={form.submit} />}>
        <ContactFields control={form.control} />
        <OpenItemsField personId={person.id} tickedIds={doneItemIds} onChange={setDoneItemIds} />
      </ScrollBody>
    </Page>
  );
}
