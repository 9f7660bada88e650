import { findItem, takeItemOut } from "@/db/trackerItems";
import { existing } from "@/domain/failures";
import type { Services } from "@/services/services";
import { placeItem } from "./placeItem";

export function moveItem({ db }: Services, itemId: string, position: number): Promise<void> {
  return db.write(async (tx) => {
    const item = existing(await findItem(tx, itemId), "item");
    await takeItemOut(tx, item);
    await placeItem(tx, item, position);
  });
}
