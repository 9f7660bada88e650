import { deleteArchiveNoteRow, insertArchiveNote, updateArchiveNote } from "@/db/archiveNotes";
import { type ArchiveNoteDetails, archiveNoteSchema } from "@/domain/archives";
import { checked } from "@/domain/failures";
import type { Services } from "@/services/services";
import { commit } from "../commit";

export function addArchiveNote(
  services: Services,
  archiveId: string,
  input: ArchiveNoteDetails,
): Promise<void> {
  return commit(services, ({ tx, now, newId }) =>
    insertArchiveNote(tx, {
      ...checked(archiveNoteSchema, input),
      id: newId(),
      archiveId,
      createdAt: now,
    }),
  );
}

export function editArchiveNote(
  services: Services,
  noteId: string,
  input: ArchiveNoteDetails,
): Promise<void> {
  return commit(services, ({ tx }) =>
    updateArchiveNote(tx, noteId, checked(archiveNoteSchema, input)),
  );
}

export function deleteArchiveNote(services: Services, noteId: string): Promise<void> {
  return commit(services, ({ tx }) => deleteArchiveNoteRow(tx, noteId));
}
