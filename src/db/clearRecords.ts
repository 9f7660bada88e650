import type { Tx } from "./database";
import { archives, people, trackers } from "./schema";

/** Deletes every record but the settings. All other tables cascade from these three. */
export async function clearRecords(tx: Tx): Promise<void> {
  await tx.delete(archives);
  await tx.delete(trackers);
  await tx.delete(people);
}
