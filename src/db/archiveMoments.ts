import { and, eq, sql } from "drizzle-orm";
import type { ArchiveMoment, MomentDetails } from "@/domain/archiveMoments";
import type { Tx } from "./database";
import { insertRows } from "./insertRows";
import { archiveMoments } from "./schema";

/** Oldest first. */
export function listArchiveMoments(tx: Tx, archiveId: string): Promise<ArchiveMoment[]> {
  return tx
    .select()
    .from(archiveMoments)
    .where(eq(archiveMoments.archiveId, archiveId))
    .orderBy(archiveMoments.date, sql`rowid`);
}

export function findArchiveMoment(tx: Tx, id: string): Promise<ArchiveMoment | undefined> {
  return tx.select().from(archiveMoments).where(eq(archiveMoments.id, id)).get();
}

export function insertArchiveMoments(
  tx: Tx,
  moments: (typeof archiveMoments.$inferInsert)[],
): Promise<void> {
  return insertRows(tx, archiveMoments, moments);
}

export async function updateArchiveMoment(
  tx: Tx,
  id: string,
  details: MomentDetails,
): Promise<void> {
  await tx.update(archiveMoments).set(details).where(eq(archiveMoments.id, id));
}

export async function deleteArchiveMomentRow(tx: Tx, id: string): Promise<void> {
  await tx.delete(archiveMoments).where(eq(archiveMoments.id, id));
}

export async function deleteCopyOfNote(
  tx: Tx,
  archiveId: string,
  contactId: string,
): Promise<void> {
  await tx
    .delete(archiveMoments)
    .where(and(eq(archiveMoments.archiveId, archiveId), eq(archiveMoments.sourceId, contactId)));
}
