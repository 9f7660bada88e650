import type { Tx } from "@/db/database";
import { putItemIn } from "@/db/trackerItems";
import { findTracker } from "@/db/trackers";
import { existing } from "@/domain/failures";
import { countItems, type TrackerItem } from "@/domain/trackers";

/** Puts an item into its tracker at a position, or at the nearest one that exists. */
export async function placeItem(tx: Tx, item: TrackerItem, position: number): Promise<void> {
  const end = countItems(existing(await findTracker(tx, item.trackerId), "tracker"));
  await putItemIn(tx, { ...item, position: Math.max(0, Math.min(position, end)) });
}
