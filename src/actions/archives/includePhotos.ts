import { listPhotos } from "@/db/photos";
import { photosNotHeld } from "@/domain/archiveDefaults";
import type { Photo } from "@/domain/photos";
import type { Services } from "@/services/services";
import { commit } from "../commit";
import { copyPhotos } from "../steps/copyIntoArchive";
import { noteChoice } from "../steps/settleDrafts";

/** Puts some of a person's photos into an archive, and returns all that it then holds. */
export function includePhotos(
  services: Services,
  archiveId: string,
  personId: string,
  photoIds: Photo["id"][],
): Promise<Photo[]> {
  return commit(services, async (change) => {
    const { tx } = change;
    await noteChoice(change, archiveId, photoIds, true);
    const wanted = (await listPhotos(tx, personId)).filter(({ id }) => photoIds.includes(id));
    await copyPhotos(change, archiveId, photosNotHeld(wanted, await listPhotos(tx, archiveId)));
    return listPhotos(tx, archiveId);
  });
}
