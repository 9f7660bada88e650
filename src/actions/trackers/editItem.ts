import { findItem, updateItems } from "@/db/trackerItems";
import { instantForPickedDay } from "@/domain/days";
import { checked, existing } from "@/domain/failures";
import { type ItemDetails, itemSchema, OPEN } from "@/domain/trackers";
import type { Services } from "@/services/services";
import { commit } from "../commit";
import { setStanding } from "../steps/setStanding";

/** Given a day of its own, a done item stops following the contact in which it was ticked. */
export function editItem(
  services: Services,
  itemId: string,
  changes: Partial<ItemDetails>,
): Promise<void> {
  return commit(services, async ({ tx, now, today }) => {
    const item = existing(await findItem(tx, itemId), "item");
    const { doneOn, ...details } = checked(itemSchema(today, item), { ...item, ...changes });
    await updateItems(tx, [itemId], details);
    if (doneOn === item.doneOn) return;
    const doneAt = doneOn === null ? null : instantForPickedDay(doneOn, now);
    await setStanding(tx, itemId, { ...OPEN, doneOn, doneAt });
  });
}
