import { findTracker, updateTracker } from "@/db/trackers";
import { checked, existing } from "@/domain/failures";
import { type TrackerDetails, trackerSchema } from "@/domain/trackers";
import type { Services } from "@/services/services";
import { commit } from "../commit";

/** A next-time tracker that gets another person or kind becomes an ordinary one. */
export function editTracker(
  services: Services,
  trackerId: string,
  input: TrackerDetails,
): Promise<void> {
  return commit(services, async ({ tx }) => {
    const details = checked(trackerSchema, input);
    const saved = existing(await findTracker(tx, trackerId), "tracker");
    const isForNextTime =
      saved.isForNextTime && details.personId === saved.personId && details.kind === saved.kind;
    await updateTracker(tx, trackerId, { ...details, isForNextTime });
  });
}
