import { updateTracker } from "@/db/trackers";
import { checked } from "@/domain/failures";
import { type TrackerDetails, trackerSchema } from "@/domain/trackers";
import type { Services } from "@/services/services";

export function editTracker(
  { db }: Services,
  trackerId: string,
  input: TrackerDetails,
): Promise<void> {
  return db.write((tx) => updateTracker(tx, trackerId, checked(trackerSchema, input)));
}
