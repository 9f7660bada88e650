import { deleteTrackerRow } from "@/db/trackers";
import type { Services } from "@/services/services";
import { commit } from "../commit";

export function deleteTracker(services: Services, trackerId: string): Promise<void> {
  return commit(services, ({ tx }) => deleteTrackerRow(tx, trackerId));
}
