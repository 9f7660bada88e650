import { insertTracker } from "@/db/trackers";
import { checked } from "@/domain/failures";
import { type TrackerDetails, trackerSchema } from "@/domain/trackers";
import type { Services } from "@/services/services";
import { commit } from "../commit";

export async function createTracker(
  services: Services,
  input: TrackerDetails,
): Promise<{ id: string }> {
  const details = checked(trackerSchema, input);
  const id = services.newId();
  await commit(services, ({ tx, now }) => insertTracker(tx, { ...details, id, createdAt: now }));
  return { id };
}
