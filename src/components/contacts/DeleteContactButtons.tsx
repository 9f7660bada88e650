import type { ReactNode } from "react";
import { deleteContact } from "@/actions/contacts/deleteContact";
import { deleteGathering } from "@/actions/contacts/deleteGathering";
import { deletionConsequence } from "@/domain/contactWording";
import type { ContactToEdit } from "@/domain/gatherings";
import { useAction } from "@/hooks/useAction";
import { useConfirmedDelete } from "@/hooks/useConfirmedDelete";
import { Button } from "@/ui/Button";

const LOOK = { emphasis: "danger", icon: "trash-outline" } as const;

interface Props {
  saved: ContactToEdit;
  onDone: () => void;
}

/** A gathering is deleted for one person or for everyone. */
export function DeleteContactButtons({ saved, onDone }: Props): ReactNode {
  const { contact, others, person, ticks } = saved;
  const isAlone = others.length === 0;
  const removeOne = useAction(deleteContact);
  const removeAll = useAction(deleteGathering);
  const deleteForOne = useConfirmedDelete({
    // The system's question would stay above the app lock, so it names nobody.
    noun: isAlone ? "contact" : "contact for one person",
    consequence: deletionConsequence(isAlone ? "alone" : "one", ticks.own),
    action: () => removeOne(contact.id),
    onDone,
  });
  const deleteForAll = useConfirmedDelete({
    noun: "contact for everyone",
    consequence: deletionConsequence("everyone", ticks.all),
    action: () => removeAll(contact.id),
    onDone,
  });

  if (isAlone) return <Button {...LOOK} label="Delete contact" onPress={deleteForOne} />;
  return (
    <>
      <Button {...LOOK} label={`Delete for ${person.label} only`} onPress={deleteForOne} />
      <Button {...LOOK} label="Delete for everyone" onPress={deleteForAll} />
    </>
  );
}
