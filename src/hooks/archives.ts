import { router } from "expo-router";
import { startArchive } from "@/actions/archives/startArchive";
import { readHoldings } from "@/db/archiveHoldings";
import { findArchiveMoment, listArchiveMoments } from "@/db/archiveMoments";
import { findArchiveNote, listArchiveNotes } from "@/db/archiveNotes";
import { findArchive, listArchives, readTrackerSnapshot } from "@/db/archives";
import { findPerson } from "@/db/people";
import type { Holdings } from "@/domain/archiveDefaults";
import type { ArchiveMoment } from "@/domain/archiveMoments";
import type { Archive, ArchiveNote, ListedArchive } from "@/domain/archives";
import { type KeptItem, unsaidItems } from "@/domain/archiveSnapshots";
import type { Person } from "@/domain/people";
import { useAction } from "./useAction";
import { type JournalQuery, useJournalQuery } from "./useJournalQuery";

export function useArchives(personId?: string): JournalQuery<ListedArchive[]> {
  return useJournalQuery(["archives", personId], async (tx) =>
    (await listArchives(tx, personId)).filter(({ isBegun }) => isBegun),
  );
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

export function useArchiveMoments(archiveId: string): JournalQuery<ArchiveMoment[]> {
  return useJournalQuery(["archive-moments", archiveId], (tx) => listArchiveMoments(tx, archiveId));
}

export function useArchiveMoment(id: string): JournalQuery<ArchiveMoment> {
  return useJournalQuery(["archive-moment", id], (tx) => findArchiveMoment(tx, id));
}

export function useHoldings(archive: Archive): JournalQuery<Holdings> {
  return useJournalQuery(["holdings", archive.id, archive.personId], (tx) =>
    readHoldings(tx, archive),
  );
}

export function useArchivePerson({ personId }: Archive): JournalQuery<Person> {
  return useJournalQuery(["archive-person", personId], async (tx) =>
    personId === null ? undefined : findPerson(tx, personId),
  );
}

/** A draft has no snapshot while its person is there, so it reads their trackers. */
export function useUnsaidItems({ personId, finishedAt, trackerSnapshot }: Archive): KeptItem[] {
  const fromTrackers = useJournalQuery(["unsaid-items", personId], async (tx) =>
    personId === null || finishedAt !== null ? undefined : readTrackerSnapshot(tx, personId),
  );
  return unsaidItems(fromTrackers.data ?? trackerSnapshot);
}

export function useStartArchive(personId: string | null): () => Promise<void> {
  const start = useAction(startArchive);
  return async () => {
    const outcome = await start(personId);
    if (outcome.ok) router.navigate(`/archives/${outcome.value.id}/write`);
  };
}
