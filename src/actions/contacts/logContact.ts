import type { Whom } from "@/db/whom";
import type { Completion } from "@/domain/trackers";
import type { Services } from "@/services/services";
import { commit } from "../commit";
import { type NewContact, recordContact } from "../steps/recordContact";
import { tickAtContact } from "../steps/tickAtContact";

/**
 * Several people make it a gathering. `doneItemIds` are the first person's tracker items that were
 * said or shared during it.
 */
export function logContact(
  services: Services,
  whom: Whom,
  input: NewContact,
  doneItemIds: string[] = [],
): Promise<{ id: string; completions: Completion[] }> {
  return commit(services, async (change) => {
    const contact = await recordContact(change, whom, input);
    return { id: contact.id, completions: await tickAtContact(change.tx, contact, doneItemIds) };
  });
}
