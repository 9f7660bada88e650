import { updateTracker } from "@/db/trackers";
import { checked } from "@/domain/failures";
import { type TrackerDetails, trackerSchema } from "@/domain/trackers";
import type { Services } from "@/services/services";
import { commit } from "../commit";

export function editTracker(
  services: Services,
  trackerId: string,
  input: TrackerDetails,
): Promise<void> {
  return commit(services, ({ tx }) => updateTracker(tx, trackerId, checked(trackerSchema, input)));
}
