import { appendItems } from "@/db/trackerItems";
import { findTracker } from "@/db/trackers";
import { checked, existing } from "@/domain/failures";
import { itemLinesSchema } from "@/domain/itemLines";
import type { Services } from "@/services/services";
import { commit } from "../commit";
import { settleCompletion } from "../steps/settleCompletion";

/** Adds one item for each line, at the end. Returns their ids. */
export function addItems(services: Services, trackerId: string, typed: string): Promise<string[]> {
  return commit(services, async ({ tx, now, newId }) => {
    const { total } = existing(await findTracker(tx, trackerId), "tracker");
    const items = checked(itemLinesSchema, typed).map((text, line) => ({
      id: newId(),
      trackerId,
      text,
      position: total + line,
      doneAt: null,
      doneOn: null,
      contactId: null,
      outcome: "",
      createdAt: now,
    }));
    await appendItems(tx, items);
    await settleCompletion(tx, trackerId);
    return items.map(({ id }) => id);
  });
}
