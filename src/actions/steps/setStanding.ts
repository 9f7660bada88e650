import type { Tx } from "@/db/database";
import { findItem, updateItems } from "@/db/trackerItems";
import { existing } from "@/domain/failures";
import { type ItemState, itemState } from "@/domain/itemState";
import type { Completion, Standing } from "@/domain/trackers";
import { settleCompletion } from "./settleCompletion";

export interface StandingChange {
  /** For `restoreStanding`. */
  before: Standing;
  completion: Completion | null;
}

/**
 * Ticks, reopens or lets go an item, if it is in one of the states named. Its lines on how it went
 * and on why stay, so that a slip of the thumb loses no words.
 */
export async function setStanding(
  tx: Tx,
  itemId: string,
  standing: Standing,
  from: ItemState[] = ["open", "done", "letGo"],
): Promise<StandingChange> {
  const item = existing(await findItem(tx, itemId), "item");
  if (from.includes(itemState(item))) await updateItems(tx, [itemId], standing);
  return { before: item, completion: await settleCompletion(tx, item.trackerId) };
}
