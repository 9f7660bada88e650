import { eq } from "drizzle-orm";
import type { ArchiveNote, ArchiveNoteDetails } from "@/domain/archives";
import type { Tx } from "./database";
import { archiveNotes } from "./schema";

export function listArchiveNotes(tx: Tx, archiveId: string): Promise<ArchiveNote[]> {
  return tx
    .select()
    .from(archiveNotes)
    .where(eq(archiveNotes.archiveId, archiveId))
    .orderBy(archiveNotes.date, archiveNotes.createdAt);
}

export function findArchiveNote(tx: Tx, id: string): Promise<ArchiveNote | undefined> {
  return tx.select().from(archiveNotes).where(eq(archiveNotes.id, id)).get();
}

export async function insertArchiveNote(
  tx: Tx,
  note: typeof archiveNotes.$inferInsert,
): Promise<void> {
  await tx.insert(archiveNotes).values(note);
}

export async function updateArchiveNote(
  tx: Tx,
  id: string,
  details: ArchiveNoteDetails,
): Promise<void> {
  await tx.update(archiveNotes).set(details).where(eq(archiveNotes.id, id));
}

export async function deleteArchiveNoteRow(tx: Tx, id: string): Promise<void> {
  await tx.delete(archiveNotes).where(eq(archiveNotes.id, id));
}
