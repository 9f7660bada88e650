import type { Tx } from "@/db/database";
import { findPerson } from "@/db/people";
import { findTracker, updateTracker } from "@/db/trackers";
import { existing } from "@/domain/failures";
import { type Completion, isComplete } from "@/domain/trackers";

/** Completes or reopens a tracker to match its items. Returns it if it has just become complete. */
export async function settleCompletion(tx: Tx, trackerId: string): Promise<Completion | null> {
  const tracker = existing(await findTracker(tx, trackerId), "tracker");
  const completedAt = isComplete(tracker) ? tracker.lastDoneAt : null;
  if (completedAt?.getTime() === tracker.completedAt?.getTime()) return null;

  await updateTracker(tx, trackerId, { completedAt });
  if (tracker.completedAt) return null;
  const person = tracker.personId === null ? null : await findPerson(tx, tracker.personId);
  return { title: tracker.title, kind: tracker.kind, inFarewell: person?.stage === "farewell" };
}
