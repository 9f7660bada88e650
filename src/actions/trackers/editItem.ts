import { findItem, updateItems } from "@/db/trackerItems";
import { instantForPickedDay } from "@/domain/days";
import { checked, existing } from "@/domain/failures";
import { type ItemDetails, itemSchema } from "@/domain/trackers";
import type { Services } from "@/services/services";
import { commit } from "../commit";
import { settleCompletion } from "../steps/settleCompletion";

export function editItem(services: Services, itemId: string, input: ItemDetails): Promise<void> {
  return commit(services, async ({ tx, now, today }) => {
    const item = existing(await findItem(tx, itemId), "item");
    const { doneOn, ...words } = checked(itemSchema(today, item.doneOn), input);
    await updateItems(tx, [itemId], words);
    if (doneOn === item.doneOn) return;
    const doneAt = doneOn === null ? null : instantForPickedDay(doneOn, now);
    await updateItems(tx, [itemId], { doneOn, doneAt, contactId: null });
    await settleCompletion(tx, item.trackerId);
  });
}
