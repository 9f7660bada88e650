import { Refusal } from "@/domain/failures";
import type { PickedPhoto } from "@/domain/photos";
import type { Services } from "@/services/services";

export function requestPhotoAccess({ photoLibrary }: Services): Promise<boolean> {
  return photoLibrary.requestAccess();
}

/** Opens the phone's library. */
export async function pickPhotos(
  { photoLibrary }: Services,
  howMany: "one" | "several",
): Promise<PickedPhoto[]> {
  try {
    return await photoLibrary.pick(howMany);
  } catch (cause) {
    throw new Refusal(
      "No photos were added, because one could not be opened. If it is only in the cloud, download it first.",
      { cause },
    );
  }
}
