import { findItem, updateItems } from "@/db/trackerItems";
import { existing } from "@/domain/failures";
import type { Completion } from "@/domain/trackers";
import type { Services } from "@/services/services";
import { commit } from "../commit";
import { settleCompletion } from "../steps/settleCompletion";

/** Unticking keeps the line about how it went, so that a slip of the thumb loses no words. */
export function tickItem(
  services: Services,
  itemId: string,
  isDone: boolean,
): Promise<Completion | null> {
  return commit(services, async ({ tx, now, today }) => {
    const item = existing(await findItem(tx, itemId), "item");
    const ticked = { doneAt: item.doneAt ?? now, doneOn: item.doneOn ?? today };
    await updateItems(
      tx,
      [itemId],
      isDone ? ticked : { doneAt: null, doneOn: null, contactId: null },
    );
    return settleCompletion(tx, item.trackerId);
  });
}
