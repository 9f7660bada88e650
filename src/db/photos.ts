import { and, eq, isNotNull, or, type SQL, sql } from "drizzle-orm";
import type { Photo, PhotoDetails, PhotoOwner } from "@/domain/photos";
import { builtOnce, type Select } from "./builtOnce";
import type { Tx } from "./database";
import { insertRows } from "./insertRows";
import { isAmong } from "./isAmong";
import { archives, people, photos } from "./schema";

const OWNER_TABLES = { person: people, archive: archives };

function selectPhotos(tx: Tx, where: SQL | undefined): Select<Photo> {
  const { id, ownerType, ownerId, fileUri, width, height, caption, takenAt } = photos;
  return tx
    .select({ id, ownerType, ownerId, fileUri, width, height, caption, takenAt })
    .from(photos)
    .where(where)
    .orderBy(sql`${photos.position} nulls last`, photos.sequence);
}

const selectOwned = builtOnce((tx) => {
  const ownerId = sql.placeholder("ownerId");
  return selectPhotos(tx, or(eq(photos.personId, ownerId), eq(photos.archiveId, ownerId)));
});

/** A person's or an archive's photos: in the user's order, and then as they were added. */
export function listPhotos(tx: Tx, ownerId: string): Promise<Photo[]> {
  return selectOwned(tx).all({ ownerId });
}

export async function findPhoto(tx: Tx, id: string): Promise<Photo | undefined> {
  const [photo] = await selectPhotos(tx, eq(photos.id, id));
  return photo;
}

/** The files that some row shows: all of them, or those among the given ones. */
export async function listFilesInUse(tx: Tx, among?: string[]): Promise<string[]> {
  const rows = await tx
    .selectDistinct({ path: photos.fileUri })
    .from(photos)
    .where(among && isAmong(photos.fileUri, among));
  return rows.map(({ path }) => path);
}

export function insertPhotos(tx: Tx, rows: (typeof photos.$inferInsert)[]): Promise<void> {
  return insertRows(tx, photos, rows);
}

export async function updatePhoto(tx: Tx, id: string, details: PhotoDetails): Promise<void> {
  await tx.update(photos).set(details).where(eq(photos.id, id));
}

/** Gives each archive's copy of a file the caption and the date that it lacks. */
export async function fillInArchiveCopies(
  tx: Tx,
  fileUri: string,
  { caption, takenAt }: PhotoDetails,
): Promise<void> {
  await tx
    .update(photos)
    .set({
      caption: sql`coalesce(nullif(${photos.caption}, ''), ${caption})`,
      takenAt: sql`coalesce(${photos.takenAt}, ${takenAt})`,
    })
    .where(and(eq(photos.fileUri, fileUri), isNotNull(photos.archiveId)));
}

/** Numbers an archive's photos as listed. One that is not listed goes to the end. */
export async function updatePositions(tx: Tx, archiveId: string, ids: string[]): Promise<void> {
  const position = sql`(
    select key from json_each(${JSON.stringify(ids)}) where value = photos.id
  )`;
  await tx.update(photos).set({ position }).where(eq(photos.archiveId, archiveId));
}

export async function deletePhotoRow(tx: Tx, id: string): Promise<void> {
  await tx.delete(photos).where(eq(photos.id, id));
}

export async function findOwner(tx: Tx, owner: PhotoOwner): Promise<{ id: string } | undefined> {
  const table = OWNER_TABLES[owner.ownerType];
  const [row] = await tx.select({ id: table.id }).from(table).where(eq(table.id, owner.ownerId));
  return row;
}

export async function updateCover(
  tx: Tx,
  owner: PhotoOwner,
  coverPhotoId: string | null,
): Promise<void> {
  const table = OWNER_TABLES[owner.ownerType];
  await tx.update(table).set({ coverPhotoId }).where(eq(table.id, owner.ownerId));
}
