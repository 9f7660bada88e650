import { updateItems, updateOpenItems } from "@/db/trackerItems";
import { checked } from "@/domain/failures";
import { idsOf } from "@/domain/ids";
import { letGoSchema, OPEN, type TrackerItem } from "@/domain/trackers";
import type { Services } from "@/services/services";
import { commit } from "../commit";
import { settleCompletion, settleTrackersOf } from "../steps/settleCompletion";

/** The items that were let go, each with the line on why that it had before. */
export type LettingGo = Pick<TrackerItem, "id" | "letGoReason">[];

/** With no reason, an item that was let go once before gets its old line back. */
export function letOpenItemsGo(
  services: Services,
  trackerId: string,
  reason = "",
): Promise<LettingGo> {
  return commit(services, async ({ tx, today }) => {
    const why = checked(letGoSchema, { letGoReason: reason });
    const items = await updateOpenItems(tx, trackerId, { letGoOn: today });
    if (why.letGoReason !== "") await updateItems(tx, idsOf(items), why);
    await settleCompletion(tx, trackerId);
    return items;
  });
}

/** An item that has been ticked or deleted since is left as it is. */
export function undoLettingGo(services: Services, items: LettingGo): Promise<void> {
  return commit(services, async ({ tx }) => {
    for (const letGoReason of new Set(items.map((item) => item.letGoReason))) {
      const ids = idsOf(items.filter((item) => item.letGoReason === letGoReason));
      await settleTrackersOf(tx, await updateItems(tx, ids, { ...OPEN, letGoReason }, "letGo"));
    }
  });
}
