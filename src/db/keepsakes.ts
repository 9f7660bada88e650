import { type Keepsake, keepsakeOf } from "@/domain/keepsake";
import { listArchiveMoments } from "./archiveMoments";
import { listArchiveNotes } from "./archiveNotes";
import { findArchive } from "./archives";
import type { Tx } from "./database";
import { listPhotos } from "./photos";

export async function findKeepsake(tx: Tx, archiveId: string): Promise<Keepsake | undefined> {
  const archive = await findArchive(tx, archiveId);
  return (
    archive &&
    keepsakeOf(archive, {
      moments: await listArchiveMoments(tx, archiveId),
      photos: await listPhotos(tx, archiveId),
      notes: await listArchiveNotes(tx, archiveId),
    })
  );
}
