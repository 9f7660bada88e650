import type { ArchiveMoment } from "./archiveMoments";
import type { Archive, FarewellReason, Writing } from "./archives";
import type { Contact } from "./contacts";
import { type Day, lastCountedDay } from "./days";
import type { Photo } from "./photos";
import { MOMENT_WARMTH } from "./reports/moments";

// A draft holds only what the user chose. The defaults are copied in when it is finished, so that
// until then they follow the reason and whatever is added to the person.

const DEFAULT_MOMENTS = 20;

export type ContactNote = Pick<Contact, "id" | "day" | "kind" | "warmth" | "note">;

/** What an archive holds, beside what its person has. */
export interface Holdings {
  photos: Photo[];
  moments: ArchiveMoment[];
  theirPhotos: Photo[];
  theirCoverFile: string | null;
  /** Newest first. */
  theirNotes: ContactNote[];
}

export interface Defaults {
  photos: Photo[];
  coverFile: string | null;
  notes: ContactNote[];
}

/** What finishing would add: the defaults that the user has said nothing about. */
export function defaultsToTake(
  { reason, draftChoices, finishedAt }: Pick<Archive, "reason" | "draftChoices" | "finishedAt">,
  holdings: Holdings,
  today: Day,
): Defaults {
  if (finishedAt !== null || reason === "had-to-leave")
    return { photos: [], coverFile: null, notes: [] };
  const isUndecided = ({ id }: { id: string }): boolean => draftChoices[id] === undefined;
  const closest = holdings.theirNotes
    .filter((note) => isClose(note) && note.day <= lastCountedDay(today))
    .slice(0, DEFAULT_MOMENTS);
  return {
    photos: photosNotHeld(holdings.theirPhotos, holdings.photos).filter(isUndecided),
    coverFile: holdings.theirCoverFile,
    notes: notesNotHeld(closest, holdings.moments).filter(isUndecided),
  };
}

/** So that among years of notes, those that are chosen by default are all in view. */
export function closestFirst(notes: ContactNote[]): ContactNote[] {
  return [...notes.filter(isClose), ...notes.filter((note) => !isClose(note))];
}

function isClose({ warmth }: ContactNote): boolean {
  return warmth === MOMENT_WARMTH;
}

export function photosNotHeld(theirs: Photo[], held: Photo[]): Photo[] {
  const files = new Set(held.map(({ fileUri }) => fileUri));
  return theirs.filter(({ fileUri }) => !files.has(fileUri));
}

export function notesNotHeld(theirs: ContactNote[], held: ArchiveMoment[]): ContactNote[] {
  const sources = new Set(held.map(({ sourceId }) => sourceId));
  return theirs.filter(({ id }) => !sources.has(id));
}

/**
 * Whether the archive is covered once it has this reason. The user's own choice comes first, and
 * only that uncovers a finished archive.
 */
export function isCoveredFor(archive: Writing, reason: FarewellReason): boolean {
  if (reason === archive.reason) return archive.isCovered;
  if (archive.finishedAt !== null && archive.isCovered) return true;
  return archive.draftChoices.covered ?? reason === "had-to-leave";
}
