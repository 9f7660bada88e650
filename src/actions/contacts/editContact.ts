import { findContact, updateContacts } from "@/db/contacts";
import { type ContactDetails, contactSchema } from "@/domain/contacts";
import { instantForPickedDay } from "@/domain/days";
import { checked, existing } from "@/domain/failures";
import type { Services } from "@/services/services";
import { commit } from "../commit";
import { followContactChange } from "../steps/followContactChange";

export function editContact(
  services: Services,
  contactId: string,
  input: ContactDetails,
): Promise<void> {
  return commit(services, async (change) => {
    const { tx, now, today } = change;
    const saved = existing(await findContact(tx, contactId), "contact");
    const details = checked(contactSchema(today, saved.day), input);
    const at = details.day === saved.day ? saved.at : instantForPickedDay(details.day, now);
    await updateContacts(tx, [{ ...saved, ...details, at }]);
    await followContactChange(change, Math.min(saved.day, details.day), saved.personId);
  });
}
