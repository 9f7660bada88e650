import { findOwner, insertPhotos, updateCover } from "@/db/photos";
import { existing, isStorageFull, Refusal } from "@/domain/failures";
import { PHOTO_FOLDER, type PhotoOwner, type PickedPhoto } from "@/domain/photos";
import type { OnProgress } from "@/domain/progress";
import { counted } from "@/domain/wording";
import type { Services } from "@/services/services";
import { commit } from "../commit";
import { retriedLater } from "../retriedLater";
import { beginDraft } from "../steps/settleDrafts";
import { withPhotoFiles } from "./photoFiles";

export interface ImportOptions {
  onProgress?: OnProgress;
  asCover?: boolean;
}

/** Saves photos one at a time and returns their ids. If any fail, it says how many were saved. */
export async function importPhotos(
  services: Services,
  owner: PhotoOwner,
  picked: PickedPhoto[],
  { onProgress, asCover = false }: ImportOptions = {},
): Promise<string[]> {
  const savedIds: string[] = [];
  const shortfall = (reason: string): Refusal =>
    new Refusal(`${describeSaved(savedIds.length, picked.length)} ${reason}`);

  for (const [index, photo] of picked.entries()) {
    onProgress?.({ current: index + 1, total: picked.length });
    try {
      savedIds.push(await withPhotoFiles(() => importPhoto(services, owner, photo, asCover)));
    } catch (error) {
      if (error instanceof Refusal) throw error;
      services.errors.report(error);
      if (isStorageFull(error)) throw shortfall("Your phone’s storage is full.");
    }
  }
  if (savedIds.length === picked.length) return savedIds;
  const failed = picked.length === 1 ? "It" : picked.length - savedIds.length;
  throw shortfall(`${failed} could not be read or stored.`);
}

function describeSaved(saved: number, picked: number): string {
  return picked === 1
    ? "The photo was not saved."
    : `Saved ${saved} of ${counted(picked, "photo")}.`;
}

async function importPhoto(
  services: Services,
  owner: PhotoOwner,
  { uri, takenAt }: PickedPhoto,
  asCover: boolean,
): Promise<string> {
  const id = services.newId();
  const fileUri = `${PHOTO_FOLDER}/${id}.jpg`;
  try {
    const size = await services.photos.importImage(uri, fileUri);
    const row = { ...owner, ...size, id, fileUri, takenAt, createdAt: services.clock.now() };
    await commit(services, async (change) => {
      existing(await findOwner(change.tx, owner), owner.ownerType);
      await insertPhotos(change.tx, [row]);
      if (asCover) await updateCover(change.tx, owner, id);
      if (owner.ownerType === "archive") await beginDraft(change, owner.ownerId);
    });
    return id;
  } catch (error) {
    await retriedLater(services, services.photos.remove(fileUri));
    throw error;
  }
}
