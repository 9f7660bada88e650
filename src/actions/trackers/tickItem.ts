import { findItem, updateItems } from "@/db/trackerItems";
import { existing } from "@/domain/failures";
import type { Completion } from "@/domain/trackers";
import type { Services } from "@/services/services";
import { settleCompletion } from "./settleCompletion";

/** Unticking keeps the line about how it went, so that a slip of the thumb loses no words. */
export function tickItem(
  { db, clock }: Services,
  itemId: string,
  isDone: boolean,
): Promise<Completion | null> {
  const now = clock.now();
  return db.write(async (tx) => {
    const item = existing(await findItem(tx, itemId), "item");
    await updateItems(tx, [itemId], { doneAt: isDone ? (item.doneAt ?? now) : null });
    return settleCompletion(tx, item.trackerId);
  });
}
