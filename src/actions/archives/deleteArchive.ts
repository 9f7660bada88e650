import { deleteArchiveRow, findArchive } from "@/db/archives";
import { listPhotos } from "@/db/photos";
import { existing } from "@/domain/failures";
import type { Services } from "@/services/services";
import { scrubDatabase } from "../commit";
import { deleteWithFiles } from "../photos/photoFiles";
import { replanReminders } from "../steps/replanReminders";

/** Deletes an archive or discards a draft. The person and their stage are left alone. */
export async function deleteArchive(services: Services, archiveId: string): Promise<void> {
  await deleteWithFiles(services, async (change) => {
    const { tx } = change;
    const { personId } = existing(await findArchive(tx, archiveId), "archive");
    const photos = await listPhotos(tx, archiveId);
    await deleteArchiveRow(tx, archiveId);
    if (personId !== null) await replanReminders(change, personId);
    return photos;
  });
  await scrubDatabase(services);
}
