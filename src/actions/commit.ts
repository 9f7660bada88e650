import type { Database } from "@/db/database";
import { noteChangeSinceBackup } from "@/db/deviceState";
import type { Services } from "@/services/services";
import { commitQuietly, type Work } from "./commitQuietly";
import { syncNotifications } from "./notifications/syncNotifications";
import { retriedLater } from "./retriedLater";

// After this, a slow scheduler finishes behind the user's back and the saved form can close.
const SCHEDULER_WAIT_MS = 50;

const changedSinceScrub = new WeakSet<Database>();

/**
 * The one way to change the journal: a transaction, then its follow-up. Text that it replaced
 * leaves the log, and the phone's notifications are made to match.
 */
export async function commit<Result>(services: Services, work: Work<Result>): Promise<Result> {
  const result = await commitQuietly(services, async (change) => {
    await noteChangeSinceBackup(change.tx, change.now);
    return work(change);
  });
  changedSinceScrub.add(services.db);
  await retriedLater(services, services.db.purgeLog());
  await waitAtMost(SCHEDULER_WAIT_MS, syncNotifications(services));
  return result;
}

/** Follows the deletion of a person, an archive or everything, so that no trace of it is left. */
export async function scrubDatabase(services: Services): Promise<void> {
  changedSinceScrub.delete(services.db);
  await retriedLater(services, services.db.vacuum());
  await retriedLater(services, services.db.purgeLog());
}

/** Any edit can leave a stray copy of the old text, but scrubbing is too slow to follow each. */
export async function scrubIfChanged(services: Services): Promise<void> {
  if (changedSinceScrub.has(services.db)) await scrubDatabase(services);
}

function waitAtMost(milliseconds: number, work: Promise<void>): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, milliseconds);
    void work.then(() => {
      clearTimeout(timer);
      resolve();
    });
  });
}
