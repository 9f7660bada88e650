import { deleteContactRows, findContact } from "@/db/contacts";
import { existing } from "@/domain/failures";
import type { Services } from "@/services/services";
import { commit } from "../commit";
import { followContactChange } from "../steps/followContactChange";

export function deleteContact(services: Services, contactId: string): Promise<void> {
  return commit(services, async (change) => {
    const contact = existing(await findContact(change.tx, contactId), "contact");
    await deleteContactRows(change.tx, [contactId]);
    await followContactChange(change, contact.day, contact.personId);
  });
}
