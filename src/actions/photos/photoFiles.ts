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
    withPhotoFiles(async () => removeEach(services, await unusedAmong(services, paths))),
  );
}

/** Deletes every file that no row shows, but never on the word of a damaged database. */
export function sweepPhotoFiles(services: Services): Promise<void> {
  return withPhotoFiles(async () => {
    const strays = await unusedAmong(services, await services.photos.list());
    if (strays.length === 0) return;
    await services.db.check();
    await removeEach(services, strays);
  });
}

async function unusedAmong({ db }: Services, paths: string[]): Promise<string[]> {
  const inUse = new Set(await db.read((tx) => listFilesInUse(tx, paths)));
  return paths.filter((path) => !inUse.has(path));
}

/** A file that refuses to go does not keep the others. */
async function removeEach({ photos }: Services, paths: string[]): Promise<void> {
  const failures: unknown[] = [];
  for (const path of paths) await photos.remove(path).catch((error) => failures.push(error));
  if (failures.length > 0) throw failures[0];
}
