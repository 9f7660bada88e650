import { checked } from "@/domain/failures";
import { itemLinesSchema } from "@/domain/itemLines";
import type { Services } from "@/services/services";
import { commit } from "../commit";
import { appendItems } from "../steps/appendItems";

/** Adds one item for each line, at the end. Returns their ids. */
export function addItems(services: Services, trackerId: string, typed: string): Promise<string[]> {
  return commit(services, (change) =>
    appendItems(change, trackerId, checked(itemLinesSchema, typed)),
  );
}
