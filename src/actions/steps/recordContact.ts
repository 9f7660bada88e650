import { insertContacts } from "@/db/contacts";
import type { Tx } from "@/db/database";
import { countPeopleAmong } from "@/db/gatherings";
import type { Whom } from "@/db/whom";
import { type Contact, type ContactDetails, contactSchema } from "@/domain/contacts";
import { instantForPickedDay } from "@/domain/days";
import { checked, existing, Refusal } from "@/domain/failures";
import type { Change } from "./change";
import { followContactChange } from "./followContactChange";

/** `at` is for a contact whose time of day is known. */
export type NewContact = ContactDetails & { at?: Date };

/** Records a contact with one person, or a gathering of several. Returns the first person's. */
export async function recordContact(
  change: Change,
  whom: Whom,
  input: NewContact,
): Promise<Contact> {
  const { tx, now, today, newId } = change;
  const details = checked(contactSchema(today), input);
  const personIds = [...new Set([whom].flat())];
  const shared = {
    ...details,
    at: input.at ?? instantForPickedDay(details.day, now),
    gatheringId: personIds.length > 1 ? newId() : null,
  };
  const contacts = personIds.map((personId) => ({ ...shared, id: newId(), personId }));
  await addContacts(tx, contacts);
  await followContactChange(change, details.day, whom);
  return existing(contacts[0], "person");
}

/** Adds one contact for each person, or refuses because someone has been deleted meanwhile. */
export async function addContacts(tx: Tx, contacts: Contact[]): Promise<void> {
  const personIds = contacts.map(({ personId }) => personId);
  if ((await countPeopleAmong(tx, personIds)) < personIds.length) {
    throw new Refusal("Someone in this contact is no longer in your journal.");
  }
  await insertContacts(tx, contacts);
}
