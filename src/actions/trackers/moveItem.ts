import { findItem, takeItemOut } from "@/db/trackerItems";
import { existing } from "@/domain/failures";
import type { Services } from "@/services/services";
import { commit } from "../commit";
import { placeItem } from "../steps/placeItem";

export function moveItem(services: Services, itemId: string, position: number): Promise<void> {
  return commit(services, async ({ tx }) => {
    const item = existing(await findItem(tx, itemId), "item");
    await takeItemOut(tx, item);
    await placeItem(tx, item, position);
  });
}
