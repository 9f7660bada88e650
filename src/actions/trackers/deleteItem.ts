import { findItem, takeItemOut } from "@/db/trackerItems";
import { existing } from "@/domain/failures";
import type { Completion, TrackerItem } from "@/domain/trackers";
import type { Services } from "@/services/services";
import { commit } from "../commit";
import { settleCompletion } from "../steps/settleCompletion";

interface Deletion {
  /** For `undoDeleteItem`. */
  item: TrackerItem;
  completion: Completion | null;
}

export function deleteItem(services: Services, itemId: string): Promise<Deletion> {
  return commit(services, async ({ tx }) => {
    const item = existing(await findItem(tx, itemId), "item");
    await takeItemOut(tx, item);
    return { item, completion: await settleCompletion(tx, item.trackerId) };
  });
}
