import { deletePhotoRow, findPhoto } from "@/db/photos";
import { existing } from "@/domain/failures";
import type { Services } from "@/services/services";
import { deleteWithFiles } from "./photoFiles";

export function removePhoto(services: Services, photoId: string): Promise<void> {
  return deleteWithFiles(services, async ({ tx }) => {
    const photo = existing(await findPhoto(tx, photoId), "photo");
    await deletePhotoRow(tx, photoId);
    return [photo];
  });
}
