import type { Tx } from "@/db/database";
import { findPerson } from "@/db/people";
import { findTracker, updateTracker } from "@/db/trackers";
import { existing } from "@/domain/failures";
import { type Completion, isComplete } from "@/domain/trackers";

/** Completes or reopens a tracker to match its items. Returns it if it has just become complete. */
export async function settleCompletion(
  tx: Tx,
  trackerId: string,
  at: Date,
): Promise<Completion | null> {
  const tracker = existing(await findTracker(tx, trackerId), "tracker");
  const wasComplete = tracker.completedAt !== null;
  if (isComplete(tracker) === wasComplete) return null;

  await updateTracker(tx, trackerId, { completedAt: wasComplete ? null : at });
  if (wasComplete) return null;
  const person = tracker.personId === null ? null : await findPerson(tx, tracker.personId);
  return { title: tracker.title, kind: tracker.kind, inFarewell: person?.stage === "farewell" };
}
