import { type ReactNode, useState } from "react";
import { Controller } from "react-hook-form";
import { logContact } from "@/actions/contacts/logContact";
import type { ContactKind } from "@/domain/contacts";
import { loggedMessage } from "@/domain/contactWording";
import { type ContactEntry, contactEntrySchema, stillInJournal } from "@/domain/gatherings";
import { NOTHING_TO_ASK } from "@/domain/nextTime";
import type { FindablePerson } from "@/domain/search/names";
import { completionMessage } from "@/domain/trackers";
import { type Outcome, useAction } from "@/hooks/useAction";
import { useEditorForm } from "@/hooks/useEditorForm";
import { useToday } from "@/state/now";
import { showToast } from "@/state/toast";
import { Button } from "@/ui/Button";
import { ScrollBody } from "@/ui/ScrollBody";
import { NextTimeField } from "../trackers/NextTimeField";
import { OpenItemsField } from "../trackers/OpenItemsField";
import { ContactFields } from "./ContactFields";

interface Props {
  personId: string;
  company: FindablePerson[];
  initialKind: ContactKind;
}

export function LogContactForm({ personId, company, initialKind }: Props): ReactNode {
  const today = useToday();
  const log = useAction(logContact);
  const [doneItemIds, setDoneItemIds] = useState<string[]>([]);
  const { control, submit } = useEditorForm({
    schema: contactEntrySchema(today),
    initial: {
      companionIds: [],
      day: today,
      kind: initialKind,
      warmth: 4,
      note: "",
      nextTime: NOTHING_TO_ASK,
    },
    save,
    hasOtherChanges: doneItemIds.length > 0,
  });

  async function save(entry: ContactEntry): Promise<Outcome<unknown>> {
    const personIds = [personId, ...stillInJournal(entry.companionIds, company)];
    const outcome = await log(personIds, entry, doneItemIds);
    if (outcome.ok) {
      const completed = outcome.value.completions.map(completionMessage);
      showToast([loggedMessage(entry.kind, personIds.length), ...completed].join("\n"));
    }
    return outcome;
  }

  return (
    <ScrollBody footer={<Button label="Save" onPress={submit} />}>
      <ContactFields control={control} company={company} />
      <Controller
        control={control}
        name="nextTime"
        render={({ field: { value, onChange }, fieldState }) => (
          <NextTimeField value={value} error={fieldState.error?.message} onChange={onChange} />
        )}
      />
      <OpenItemsField personId={personId} tickedIds={doneItemIds} onChange={setDoneItemIds} />
    </ScrollBody>
  );
}
