import type { PhotoOwner, PickedPhoto } from "@/domain/photos";
import type { Services } from "@/services/services";
import { discardPicked } from "./discardPicked";
import { type ImportOptions, importPhotos } from "./importPhotos";

/** The work goes on if the user leaves its screen, so it keeps the phone awake itself. */
export async function addPhotos(
  services: Services,
  owner: PhotoOwner,
  picked: PickedPhoto[],
  options?: ImportOptions,
): Promise<string[]> {
  const { device, errors } = services;
  const tag = `adding ${picked[0]?.uri}`;
  device.keepAwake(tag).catch(errors.report);
  try {
    return await importPhotos(services, owner, picked, options);
  } finally {
    device.allowSleep(tag).catch(errors.report);
    await discardPicked(services, picked);
  }
}
