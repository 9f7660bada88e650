import { deleteContactRows } from "@/db/contacts";
import { findGathering } from "@/db/gatherings";
import { existing } from "@/domain/failures";
import type { Services } from "@/services/services";
import { commit } from "../commit";
import { followContactChange } from "../steps/followContactChange";

/** Deletes a contact for everyone who was there. */
export function deleteGathering(services: Services, contactId: string): Promise<void> {
  return commit(services, async (change) => {
    const { contact, others } = existing(await findGathering(change.tx, contactId), "contact");
    const ids = [contact, ...others].map(({ id }) => id);
    const personIds = [contact, ...others].map(({ personId }) => personId);
    await deleteContactRows(change.tx, ids);
    await followContactChange(change, contact.day, personIds);
  });
}
