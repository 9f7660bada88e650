import { updateItems, updateOpenItems } from "@/db/trackerItems";
import { checked } from "@/domain/failures";
import { letGoSchema, OPEN } from "@/domain/trackers";
import type { Services } from "@/services/services";
import { commit } from "../commit";
import { settleCompletion, settleTrackersOf } from "../steps/settleCompletion";

export interface LettingGo {
  itemIds: string[];
  /** Those that were given the shared line on why, because they had none of their own. */
  explainedIds: string[];
}

export function letOpenItemsGo(
  services: Services,
  trackerId: string,
  reason = "",
): Promise<LettingGo> {
  return commit(services, async ({ tx, today }) => {
    const why = checked(letGoSchema, { letGoReason: reason });
    const items = await updateOpenItems(tx, trackerId, { letGoOn: today });
    const explainedIds = items.filter(({ letGoReason }) => letGoReason === "").map(({ id }) => id);
    await updateItems(tx, explainedIds, why);
    await settleCompletion(tx, trackerId);
    return { itemIds: items.map(({ id }) => id), explainedIds };
  });
}

/** An item that has been ticked or deleted since is left as it is. */
export function undoLettingGo(
  services: Services,
  { itemIds, explainedIds }: LettingGo,
): Promise<void> {
  return commit(services, async ({ tx }) => {
    await updateItems(tx, explainedIds, { letGoReason: "" });
    await settleTrackersOf(tx, await updateItems(tx, itemIds, OPEN, "letGo"));
  });
}
