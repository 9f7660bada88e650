import { findArchive, updateArchive } from "@/db/archives";
import { itemAt, type ItemPlace, wasLeftOpen, withClosing } from "@/domain/archiveSnapshots";
import { type Closing, closingSchema } from "@/domain/closings";
import { checked, existing, Refusal } from "@/domain/failures";
import type { Services } from "@/services/services";
import { commit } from "../commit";

/** Closes an item in an archive's snapshot, or with null opens it again. Its tracker is left alone. */
export function closeItem(
  services: Services,
  archiveId: string,
  place: ItemPlace,
  input: Closing | null,
): Promise<void> {
  return commit(services, async ({ tx, today }) => {
    const { trackerSnapshot } = existing(await findArchive(tx, archiveId), "archive");
    const item = existing(itemAt(trackerSnapshot, place), "item");
    if (!wasLeftOpen(item)) throw new Refusal("This was settled before the farewell.");
    const closing = input ? checked(closingSchema(today, item.closing), input) : undefined;
    await updateArchive(tx, archiveId, {
      trackerSnapshot: withClosing(trackerSnapshot, place, closing),
    });
  });
}
