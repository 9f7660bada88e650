import { insertItems } from "@/db/trackerItems";
import { findTracker } from "@/db/trackers";
import type { Day } from "@/domain/days";
import { existing, Refusal } from "@/domain/failures";
import { findLackOfRoom } from "@/domain/itemLines";
import { countItems, OPEN } from "@/domain/trackers";
import type { Change } from "./change";
import { settleCompletion } from "./settleCompletion";

interface NewItem {
  text: string;
  isDone?: boolean;
  plannedOn?: Day | null;
}

/** Adds items at the end of a tracker, and returns their ids. */
export async function appendItems(
  { tx, now, today, newId }: Change,
  trackerId: string,
  newItems: NewItem[],
): Promise<string[]> {
  const tracker = existing(await findTracker(tx, trackerId), "tracker");
  const lackOfRoom = findLackOfRoom(tracker, newItems.length);
  if (lackOfRoom) throw new Refusal(lackOfRoom);

  const items = newItems.map(({ text, isDone, plannedOn = null }, index) => ({
    ...OPEN,
    ...(isDone && { doneAt: now, doneOn: today }),
    id: newId(),
    trackerId,
    text,
    plannedOn,
    position: countItems(tracker) + index,
    outcome: "",
    letGoReason: "",
    privateNote: "",
    createdAt: now,
  }));
  await insertItems(tx, items);
  await settleCompletion(tx, trackerId);
  return items.map(({ id }) => id);
}
