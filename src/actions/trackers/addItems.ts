import { appendItems } from "@/db/trackerItems";
import { findTracker } from "@/db/trackers";
import { checked, existing } from "@/domain/failures";
import { itemLinesSchema } from "@/domain/itemLines";
import type { Services } from "@/services/services";
import { settleCompletion } from "./settleCompletion";

/** Adds one item for each line, at the end. Returns their ids. */
export function addItems(
  { db, clock, newId }: Services,
  trackerId: string,
  typed: string,
): Promise<string[]> {
  const createdAt = clock.now();
  return db.write(async (tx) => {
    const { total } = existing(await findTracker(tx, trackerId), "tracker");
    const items = checked(itemLinesSchema, typed).map((text, line) => ({
      id: newId(),
      trackerId,
      text,
      position: total + line,
      doneAt: null,
      outcome: "",
      createdAt,
    }));
    await appendItems(tx, items);
    await settleCompletion(tx, trackerId);
    return items.map(({ id }) => id);
  });
}
