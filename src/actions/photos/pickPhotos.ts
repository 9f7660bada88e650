import { updateDeviceState } from "@/db/deviceState";
import { Refusal } from "@/domain/failures";
import type { PhotoOwner, PickedPhoto } from "@/domain/photos";
import type { Services } from "@/services/services";

/** Opens the phone's library: for an owner's photos, or with null for one photo that a form holds. */
export async function pickPhotos(
  { db, photoLibrary }: Services,
  owner: PhotoOwner | null,
): Promise<PickedPhoto[] | "denied"> {
  if (!(await photoLibrary.requestAccess())) return "denied";
  await db.write((tx) => updateDeviceState(tx, { pickingFor: owner }));
  try {
    return await photoLibrary.pick(owner ? "several" : "one");
  } catch (cause) {
    throw new Refusal(
      "No photos were added, because one could not be opened. If it is only in the cloud, download it first.",
      { cause },
    );
  }
}
