import { fillInArchiveCopies, findPhoto, updatePhoto } from "@/db/photos";
import { checked, existing } from "@/domain/failures";
import { type PhotoDetails, photoSchema } from "@/domain/photos";
import type { Services } from "@/services/services";
import { commit } from "../commit";

/** What is written on a person's photo also reaches an archive's copy that has nothing there. */
export function editPhoto(services: Services, photoId: string, input: PhotoDetails): Promise<void> {
  return commit(services, async ({ tx }) => {
    const details = checked(photoSchema, input);
    const { ownerType, fileUri } = existing(await findPhoto(tx, photoId), "photo");
    await updatePhoto(tx, photoId, details);
    if (ownerType === "person") await fillInArchiveCopies(tx, fileUri, details);
  });
}
