import { findPhoto, updateCover } from "@/db/photos";
import { existing } from "@/domain/failures";
import type { Services } from "@/services/services";
import { commit } from "../commit";

/** Makes a photo the cover of the person or archive that it belongs to. */
export function chooseCover(services: Services, photoId: string): Promise<void> {
  return commit(services, async ({ tx }) =>
    updateCover(tx, existing(await findPhoto(tx, photoId), "photo"), photoId),
  );
}
