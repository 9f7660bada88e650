import { deletePhotoRow, findPhoto, listPhotos } from "@/db/photos";
import { existing } from "@/domain/failures";
import type { Services } from "@/services/services";
import { commit } from "../commit";
import { noteChoice } from "../steps/settleDrafts";

/** Keeps one of a person's photos out of an archive. Its file stays, since they still show it. */
export function leaveOutPhoto(
  services: Services,
  archiveId: string,
  photoId: string,
): Promise<void> {
  return commit(services, async (change) => {
    const { tx } = change;
    const { fileUri } = existing(await findPhoto(tx, photoId), "photo");
    await noteChoice(change, archiveId, [photoId], false);
    const copy = (await listPhotos(tx, archiveId)).find((photo) => photo.fileUri === fileUri);
    if (copy) await deletePhotoRow(tx, copy.id);
  });
}
