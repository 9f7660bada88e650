import { listFilesInUse } from "@/db/photos";
import { createQueue } from "@/db/queue";
import type { Photo } from "@/domain/photos";
import type { Services } from "@/services/services";
import { commit } from "../commit";
import type { Work } from "../commitQuietly";
import { retriedLater } from "../retriedLater";

/** A file exists for a moment before its row does. Work on files takes turns, so none is swept then. */
export const withPhotoFiles = createQueue();

/** Deletes photo rows in one transaction, and then each of their files that no other row shows. */
export async function deleteWithFiles(
  services: Services,
  deleteRows: Work<Photo[]>,
): Promise<void> {
  const paths = (await commit(services, deleteRows)).map((photo) => photo.fileUri);
  await retriedLater(
    services,
    withPhotoFiles(() => deleteUnusedFiles(services, paths)),
  );
}

/** Deletes every file that no row shows. */
export function sweepPhotoFiles(services: Services): Promise<void> {
  return withPhotoFiles(async () => deleteUnusedFiles(services, await services.photos.list()));
}

async function deleteUnusedFiles({ db, photos }: Services, paths: string[]): Promise<void> {
  const inUse = new Set(await db.read((tx) => listFilesInUse(tx, paths)));
  for (const path of paths) if (!inUse.has(path)) await photos.remove(path);
}
