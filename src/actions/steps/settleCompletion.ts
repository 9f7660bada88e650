import type { Tx } from "@/db/database";
import { checkCompletion, updateTracker } from "@/db/trackers";
import { existing } from "@/domain/failures";
import type { Completion } from "@/domain/trackers";

/** Completes or reopens a tracker to match its items. Returns it if it has just become complete. */
export async function settleCompletion(tx: Tx, trackerId: string): Promise<Completion | null> {
  const { storedAt, dueAt, ...tracker } = existing(await checkCompletion(tx, trackerId), "tracker");
  if (dueAt?.getTime() === storedAt?.getTime()) return null;
  await updateTracker(tx, trackerId, { completedAt: dueAt });
  return storedAt ? null : tracker;
}

/** Does that for each tracker that one of these items is in. */
export async function settleTrackersOf(
  tx: Tx,
  items: { trackerId: string }[],
): Promise<Completion[]> {
  const completions = [];
  for (const trackerId of new Set(items.map((item) => item.trackerId))) {
    completions.push(await settleCompletion(tx, trackerId));
  }
  return completions.filter((completion) => completion !== null);
}
