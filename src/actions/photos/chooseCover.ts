import { findPhoto, updateCover } from "@/db/photos";
import { existing } from "@/domain/failures";
import type { Services } from "@/services/services";

/** Makes a photo the cover of the person or archive that it belongs to. */
export function chooseCover({ db }: Services, photoId: string): Promise<void> {
  return db.write(async (tx) =>
    updateCover(tx, existing(await findPhoto(tx, photoId), "photo"), photoId),
  );
}
