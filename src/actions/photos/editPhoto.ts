import { updatePhoto } from "@/db/photos";
import { checked } from "@/domain/failures";
import { type PhotoDetails, photoSchema } from "@/domain/photos";
import type { Services } from "@/services/services";

export function editPhoto({ db }: Services, photoId: string, input: PhotoDetails): Promise<void> {
  return db.write((tx) => updatePhoto(tx, photoId, checked(photoSchema, input)));
}
