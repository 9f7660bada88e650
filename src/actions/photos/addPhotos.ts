import type { PhotoOwner, PickedPhoto } from "@/domain/photos";
import type { Services } from "@/services/services";
import { discardPicked } from "./discardPicked";
import { type ImportOptions, importPhotos } from "./importPhotos";

export async function addPhotos(
  services: Services,
  owner: PhotoOwner,
  picked: PickedPhoto[],
  options?: ImportOptions,
): Promise<string[]> {
  try {
    return await importPhotos(services, owner, picked, options);
  } finally {
    await discardPicked(services, picked);
  }
}
