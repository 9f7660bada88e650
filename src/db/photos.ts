import { eq, or, type SQL } from "drizzle-orm";
import type { Photo, PhotoDetails, PhotoOwner } from "@/domain/photos";
import type { Tx } from "./database";
import { insertRows } from "./insertRows";
import { isAmong } from "./isAmong";
import { archives, people, photos } from "./schema";

function selectPhotos(tx: Tx, where: SQL | undefined): Promise<Photo[]> {
  const { id, ownerType, ownerId, fileUri, width, height, caption, takenAt } = photos;
  return tx
    .select({ id, ownerType, ownerId, fileUri, width, height, caption, takenAt })
    .from(photos)
    .where(where)
    .orderBy(photos.sequence);
}

/** A person's or an archive's photos, in the order that they were added. */
export function listPhotos(tx: Tx, ownerId: string): Promise<Photo[]> {
  return selectPhotos(tx, or(eq(photos.personId, ownerId), eq(photos.archiveId, ownerId)));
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

export async function deletePhotoRow(tx: Tx, id: string): Promise<void> {
  await tx.delete(photos).where(eq(photos.id, id));
}

export async function updateCover(
  tx: Tx,
  owner: PhotoOwner,
  coverPhotoId: string | null,
): Promise<void> {
  const table = owner.ownerType === "person" ? people : archives;
  await tx.update(table).set({ coverPhotoId }).where(eq(table.id, owner.ownerId));
}
