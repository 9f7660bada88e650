import { deleteContactRows, updateContacts } from "@/db/contacts";
import { findGathering } from "@/db/gatherings";
import type { Contact } from "@/domain/contacts";
import { instantForPickedDay } from "@/domain/days";
import { checked, existing } from "@/domain/failures";
import { type ContactEdit, contactEditSchema, editOf } from "@/domain/gatherings";
import { idsOf } from "@/domain/ids";
import type { Services } from "@/services/services";
import { commit } from "../commit";
import { followContactChange } from "../steps/followContactChange";
import { addContacts } from "../steps/recordContact";
import { moveTicksWithContacts } from "../steps/tickAtContact";

/** The day, kind, note and people change for everyone who was there, and the warmth for each. */
export function editContact(
  services: Services,
  contactId: string,
  input: Partial<ContactEdit>,
): Promise<void> {
  return commit(services, async (change) => {
    const { tx, now, today, newId } = change;
    const gathering = existing(await findGathering(tx, contactId), "contact");
    const { contact, others } = gathering;
    const edit = checked(contactEditSchema(today, contact.day), { ...editOf(gathering), ...input });
    const { day, kind, note, warmth, companionIds, companionWarmths } = edit;
    const at = day === contact.day ? contact.at : instantForPickedDay(day, now);
    const gatheringId = companionIds.length === 0 ? null : (contact.gatheringId ?? newId());
    const shared = { day, at, kind, note, gatheringId };

    const edited = (one: Pick<Contact, "id" | "personId" | "warmth">): Contact => ({
      ...one,
      ...shared,
      warmth: companionWarmths[one.personId] ?? one.warmth,
    });
    const stays = ({ personId }: Contact): boolean => companionIds.includes(personId);
    const earlierPeople = [contact, ...others].map(({ personId }) => personId);
    const newPeople = [...new Set(companionIds)].filter((id) => !earlierPeople.includes(id));
    const kept = [{ ...contact, warmth }, ...others.filter(stays)].map(edited);
    const added = newPeople.map((personId) => edited({ id: newId(), personId, warmth }));
    const removed = others.filter((other) => !stays(other));

    await updateContacts(tx, kept);
    await addContacts(tx, added);
    await deleteContactRows(tx, idsOf(removed));
    await moveTicksWithContacts(tx, idsOf(kept), { at, day });
    await followContactChange(change, Math.min(contact.day, day), [...earlierPeople, ...newPeople]);
  });
}
