import { deleteTrackerRow } from "@/db/trackers";
import type { Services } from "@/services/services";

export function deleteTracker({ db }: Services, trackerId: string): Promise<void> {
  return db.write((tx) => deleteTrackerRow(tx, trackerId));
}
