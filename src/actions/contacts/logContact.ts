import { insertContact } from "@/db/contacts";
import { type ContactDetails, contactSchema } from "@/domain/contacts";
import { instantForPickedDay } from "@/domain/days";
import { checked } from "@/domain/failures";
import type { Completion } from "@/domain/trackers";
import type { Services } from "@/services/services";
import { commit } from "../commit";
import { followContactChange } from "../steps/followContactChange";
import { tickAtContact } from "../steps/tickAtContact";

/**
 * `at` is for a contact whose time of day is known. `doneItemIds` are tracker items that were said
 * or shared during it.
 */
export function logContact(
  services: Services,
  personId: string,
  input: ContactDetails & { at?: Date },
  doneItemIds: string[] = [],
): Promise<{ id: string; completions: Completion[] }> {
  return commit(services, async (change) => {
    const { tx, now, today, newId } = change;
    const details = checked(contactSchema(today), input);
    const at = input.at ?? instantForPickedDay(details.day, now);
    const contact = { ...details, id: newId(), personId, at };
    await insertContact(tx, contact);
    await followContactChange(change, contact.day, personId);
    return { id: contact.id, completions: await tickAtContact(tx, contact, doneItemIds) };
  });
}
