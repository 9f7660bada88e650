import { insertPhotos, listPhotos } from "@/db/photos";
import type { Photo } from "@/domain/photos";
import type { Services } from "@/services/services";
import { commit } from "../commit";

/** Gives an archive its own rows for some of a person's photos. The files are shared. */
export function includePhotos(
  services: Services,
  archiveId: string,
  personId: string,
  photoIds: Photo["id"][],
): Promise<void> {
  return commit(services, async ({ tx, now, newId }) => {
    const included = new Set((await listPhotos(tx, archiveId)).map((photo) => photo.fileUri));
    const wanted = (await listPhotos(tx, personId)).filter(
      ({ id, fileUri }) => photoIds.includes(id) && !included.has(fileUri),
    );
    await insertPhotos(
      tx,
      wanted.map((photo) => ({
        ...photo,
        id: newId(),
        ownerType: "archive",
        ownerId: archiveId,
        createdAt: now,
      })),
    );
  });
}
