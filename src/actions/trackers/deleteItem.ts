import { findItem, takeItemOut } from "@/db/trackerItems";
import { existing } from "@/domain/failures";
import type { TrackerItem } from "@/domain/trackers";
import type { Services } from "@/services/services";
import { commit } from "../commit";
import { settleCompletion } from "../steps/settleCompletion";

/** Returns the item, for `undoDeleteItem`. */
export function deleteItem(services: Services, itemId: string): Promise<{ item: TrackerItem }> {
  return commit(services, async ({ tx }) => {
    const item = existing(await findItem(tx, itemId), "item");
    await takeItemOut(tx, item);
    await settleCompletion(tx, item.trackerId);
    return { item };
  });
}
