import type { Tx } from "@/db/database";
import { listOpenItemsFor, updateItems } from "@/db/trackerItems";
import type { Contact } from "@/domain/contacts";
import type { Completion } from "@/domain/trackers";
import { settleCompletion } from "./settleCompletion";

/** Marks some of a person's open items as done at the time of a contact. */
export async function tickAtContact(
  tx: Tx,
  { id: contactId, personId, at, day }: Contact,
  itemIds: string[],
): Promise<Completion[]> {
  if (itemIds.length === 0) return [];
  const items = (await listOpenItemsFor(tx, personId)).filter(({ id }) => itemIds.includes(id));
  await updateItems(
    tx,
    items.map(({ id }) => id),
    { doneAt: at, doneOn: day, contactId },
  );

  const completions = [];
  for (const trackerId of new Set(items.map((item) => item.trackerId))) {
    completions.push(await settleCompletion(tx, trackerId));
  }
  return completions.filter((completion) => completion !== null);
}
