import type { TrackerItem } from "@/domain/trackers";
import type { Services } from "@/services/services";
import { placeItem } from "./placeItem";
import { settleCompletion } from "./settleCompletion";

export function undoDeleteItem({ db }: Services, item: TrackerItem): Promise<void> {
  return db.write(async (tx) => {
    await placeItem(tx, item, item.position);
    await settleCompletion(tx, item.trackerId);
  });
}
