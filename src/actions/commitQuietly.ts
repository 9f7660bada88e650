import { dayOf } from "@/domain/days";
import type { Services } from "@/services/services";
import type { Change } from "./steps/change";

export type Work<Result> = (change: Change) => Promise<Result>;

/**
 * One transaction with no follow-up. It is for the app's own bookkeeping, and for saving each
 * keystroke of an editor that ends with a `commit`.
 */
export function commitQuietly<Result>(
  { db, clock, newId }: Services,
  work: Work<Result>,
): Promise<Result> {
  const now = clock.now();
  return db.write((tx) => work({ tx, now, today: dayOf(now), newId }));
}
