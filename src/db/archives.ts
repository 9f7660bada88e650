import { desc, eq, sql } from "drizzle-orm";
import type { Archive, ListedArchive } from "@/domain/archives";
import type { Tx } from "./database";
import { archives } from "./schema";
import { concerns } from "./whom";

type NewArchive = typeof archives.$inferInsert;

const cover = sql`(
  select json_object('id', id, 'fileUri', file_uri) from photos
  where archive_id = archives.id and id = coalesce(archives.cover_photo_id, id)
  order by sequence limit 1
)`.mapWith((json: string) => JSON.parse(json) as Archive["cover"]);

const { id, personId, personName, reason, title, finishedAt } = archives;
const listed = { id, personId, personName, reason, title, finishedAt, cover };

/** One person's archives, or all of them: drafts first, then the newest first. */
export function listArchives(tx: Tx, ofPerson?: string): Promise<ListedArchive[]> {
  return tx
    .select(listed)
    .from(archives)
    .where(concerns(personId, ofPerson))
    .orderBy(sql`${finishedAt} desc nulls first`, desc(archives.createdAt));
}

export function findArchive(tx: Tx, archiveId: string): Promise<Archive | undefined> {
  const { letter, keyDates, trackerSnapshot, timeTogether, draftStep, pendingWords } = archives;
  return tx
    .select({ ...listed, letter, keyDates, trackerSnapshot, timeTogether, draftStep, pendingWords })
    .from(archives)
    .where(eq(id, archiveId))
    .get();
}

export async function insertArchive(tx: Tx, archive: NewArchive): Promise<void> {
  await tx.insert(archives).values(archive);
}

export async function updateArchive(
  tx: Tx,
  archiveId: string,
  changes: Partial<NewArchive>,
): Promise<void> {
  await tx.update(archives).set(changes).where(eq(id, archiveId));
}

export async function deleteArchiveRow(tx: Tx, archiveId: string): Promise<void> {
  await tx.delete(archives).where(eq(id, archiveId));
}
