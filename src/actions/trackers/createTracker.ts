import { insertTracker } from "@/db/trackers";
import { checked } from "@/domain/failures";
import { type TrackerDetails, trackerSchema } from "@/domain/trackers";
import type { Services } from "@/services/services";

export async function createTracker(
  services: Services,
  input: TrackerDetails,
): Promise<{ id: string }> {
  const details = checked(trackerSchema, input);
  const id = services.newId();
  await services.db.write((tx) =>
    insertTracker(tx, { ...details, id, createdAt: services.clock.now() }),
  );
  return { id };
}
