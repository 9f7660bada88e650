import { updatePhoto } from "@/db/photos";
import { checked } from "@/domain/failures";
import { type PhotoDetails, photoSchema } from "@/domain/photos";
import type { Services } from "@/services/services";
import { commit } from "../commit";

export function editPhoto(services: Services, photoId: string, input: PhotoDetails): Promise<void> {
  return commit(services, ({ tx }) => updatePhoto(tx, photoId, checked(photoSchema, input)));
}
