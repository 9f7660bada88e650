import { updatePositions } from "@/db/photos";
import type { Services } from "@/services/services";
import { commit } from "../commit";

/** Sets the order in which an archive shows, plays and prints its photos. */
export function orderPhotos(
  services: Services,
  archiveId: string,
  photoIds: string[],
): Promise<void> {
  return commit(services, ({ tx }) => updatePositions(tx, archiveId, photoIds));
}
