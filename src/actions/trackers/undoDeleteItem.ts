import type { TrackerItem } from "@/domain/trackers";
import type { Services } from "@/services/services";
import { commit } from "../commit";
import { placeItem } from "../steps/placeItem";
import { settleCompletion } from "../steps/settleCompletion";
import { refreshStanding } from "../steps/tickAtContact";

export function undoDeleteItem(services: Services, item: TrackerItem): Promise<void> {
  return commit(services, async ({ tx }) => {
    await placeItem(tx, { ...item, ...(await refreshStanding(tx, item)) }, item.position);
    await settleCompletion(tx, item.trackerId);
  });
}
