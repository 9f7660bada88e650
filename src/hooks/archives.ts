import { router } from "expo-router";
import { startArchive } from "@/actions/archives/startArchive";
import { findArchiveNote, listArchiveNotes } from "@/db/archiveNotes";
import { findArchive, listArchives } from "@/db/archives";
import type { Archive, ArchiveNote, ListedArchive } from "@/domain/archives";
import { useAction } from "./useAction";
import { type JournalQuery, useJournalQuery } from "./useJournalQuery";

export function useArchives(personId?: string): JournalQuery<ListedArchive[]> {
  return useJournalQuery(["archives", personId], (tx) => listArchives(tx, personId));
}

export function useArchive(id: string): JournalQuery<Archive> {
  return useJournalQuery(["archive", id], (tx) => findArchive(tx, id));
}

export function useArchiveNotes(archiveId: string): JournalQuery<ArchiveNote[]> {
  return useJournalQuery(["archive-notes", archiveId], (tx) => listArchiveNotes(tx, archiveId));
}

export function useArchiveNote(id: string): JournalQuery<ArchiveNote> {
  return useJournalQuery(["archive-note", id], (tx) => findArchiveNote(tx, id));
}

export function useStartArchive(personId: string | null): () => Promise<void> {
  const start = useAction(startArchive);
  return async () => {
    const outcome = await start(personId);
    if (outcome.ok) router.navigate(`/archives/${outcome.value.id}/write`);
  };
}
