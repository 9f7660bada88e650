import { deleteArchiveNoteRow, insertArchiveNote, updateArchiveNote } from "@/db/archiveNotes";
import { type ArchiveNoteDetails, archiveNoteSchema } from "@/domain/archives";
import { checked } from "@/domain/failures";
import type { Services } from "@/services/services";

export function addArchiveNote(
  { db, clock, newId }: Services,
  archiveId: string,
  input: ArchiveNoteDetails,
): Promise<void> {
  return db.write((tx) =>
    insertArchiveNote(tx, {
      ...checked(archiveNoteSchema, input),
      id: newId(),
      archiveId,
      createdAt: clock.now(),
    }),
  );
}

export function editArchiveNote(
  { db }: Services,
  noteId: string,
  input: ArchiveNoteDetails,
): Promise<void> {
  return db.write((tx) => updateArchiveNote(tx, noteId, checked(archiveNoteSchema, input)));
}

export function deleteArchiveNote({ db }: Services, noteId: string): Promise<void> {
  return db.write((tx) => deleteArchiveNoteRow(tx, noteId));
}
