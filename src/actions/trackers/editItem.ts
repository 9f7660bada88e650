import { findItem, updateItems } from "@/db/trackerItems";
import { dayOf } from "@/domain/days";
import { checked, existing } from "@/domain/failures";
import { type ItemDetails, itemSchema } from "@/domain/trackers";
import type { Services } from "@/services/services";
import { settleCompletion } from "./settleCompletion";

export function editItem(
  { db, clock }: Services,
  itemId: string,
  input: ItemDetails,
): Promise<void> {
  const now = clock.now();
  return db.write(async (tx) => {
    const item = existing(await findItem(tx, itemId), "item");
    await updateItems(tx, [itemId], checked(itemSchema(dayOf(now), item.doneAt), input));
    await settleCompletion(tx, item.trackerId);
  });
}
