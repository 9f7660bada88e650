import { and, desc, eq, getTableColumns, isNull, sql } from "drizzle-orm";
import type { Archive, ListedArchive, Writing } from "@/domain/archives";
import { freezeTrackers, type TrackerSnapshot } from "@/domain/archiveSnapshots";
import type { Tx } from "./database";
import { archives } from "./schema";
import { listItemsFor } from "./trackerItems";
import { listTrackers } from "./trackers";
import { builtForWhom } from "./whom";

type NewArchive = typeof archives.$inferInsert;

const cover = sql`(
  select json_object('id', id, 'fileUri', file_uri, 'width', width, 'height', height) from photos
  where archive_id = archives.id and id = coalesce(archives.cover_photo_id, id)
  order by position nulls last, sequence limit 1
)`.mapWith((json: string) => JSON.parse(json) as Archive["cover"]);

const { id, personId, personName, reason, title, isCovered, isBegun, finishedAt } = archives;
const listed = { id, personId, personName, reason, title, isCovered, isBegun, finishedAt, cover };

const selectListed = builtForWhom(personId, (tx, isConcerned) =>
  tx
    .select(listed)
    .from(archives)
    .where(isConcerned)
    .orderBy(sql`${finishedAt} desc nulls first`, desc(archives.createdAt)),
);

/** One person's archives, or all of them: drafts first, then the newest first. */
export function listArchives(tx: Tx, ofPerson?: string): Promise<ListedArchive[]> {
  return selectListed(tx, ofPerson, {});
}

export function findArchive(tx: Tx, archiveId: string): Promise<Archive | undefined> {
  return tx
    .select({ ...getTableColumns(archives), cover })
    .from(archives)
    .where(eq(id, archiveId))
    .get();
}

/** What saving a keystroke needs. It leaves out the snapshot, which can be large. */
export function findWriting(tx: Tx, archiveId: string): Promise<Writing | undefined> {
  const { letter, draftChoices } = archives;
  return tx
    .select({ title, personName, reason, letter, isCovered, draftChoices, finishedAt })
    .from(archives)
    .where(eq(id, archiveId))
    .get();
}

export async function isArchiveBegun(tx: Tx, archiveId: string): Promise<boolean> {
  return (await tx.$count(archives, and(eq(id, archiveId), eq(isBegun, true)))) > 0;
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

/** Makes the archive's copy of a photo its cover, unless the user has chosen one. */
export async function adoptCover(tx: Tx, archiveId: string, fileUri: string): Promise<void> {
  const copy = sql`(select id from photos where archive_id = ${archiveId} and file_uri = ${fileUri})`;
  await tx
    .update(archives)
    .set({ coverPhotoId: copy })
    .where(and(eq(id, archiveId), isNull(archives.coverPhotoId)));
}

/** A person's trackers as an archive would keep them today. */
export async function readTrackerSnapshot(tx: Tx, ofPerson: string): Promise<TrackerSnapshot> {
  return freezeTrackers(await listTrackers(tx, ofPerson), await listItemsFor(tx, ofPerson));
}
