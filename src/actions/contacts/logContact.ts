import type { Whom } from "@/db/whom";
import type { NextTime } from "@/domain/nextTime";
import type { Completion } from "@/domain/trackers";
import type { Services } from "@/services/services";
import { commit } from "../commit";
import { askNextTime } from "../steps/askNextTime";
import { type NewContact, recordContact } from "../steps/recordContact";
import { tickAtContact } from "../steps/tickAtContact";

/**
 * Several people make it a gathering. The question for next time is for the first of them, and
 * `doneItemIds` are that person's tracker items that were said or shared during it.
 */
export function logContact(
  services: Services,
  whom: Whom,
  input: NewContact & { nextTime?: NextTime },
  doneItemIds: string[] = [],
): Promise<{ id: string; completions: Completion[] }> {
  return commit(services, async (change) => {
    const contact = await recordContact(change, whom, input);
    if (input.nextTime) await askNextTime(change, contact.personId, input.nextTime);
    return { id: contact.id, completions: await tickAtContact(change.tx, contact, doneItemIds) };
  });
}
