import { type ArchiveMoment, type StoryEntry, tellStory } from "./archiveMoments";
import type { Archive, ArchiveNote } from "./archives";
import { groupSnapshot, type SnapshotGroup, wasLeftOpen } from "./archiveSnapshots";
import { dedicationOf } from "./farewellWording";
import type { Photo } from "./photos";
import { endingOf } from "./snapshotWording";
import { stamped } from "./wording";

export const PDF_PHOTO_LIMIT = 100;

export interface ItemGroup {
  heading: string;
  /** An item's private note has no place here, so it cannot be printed. */
  items: { text: string; trackerTitle: string; ending: string }[];
}

/** Each part that a PDF can hold. It is empty if the archive has none, or it is left out. */
export interface KeepsakeParts {
  cover: Photo[];
  /** Its paragraphs. */
  letter: string[];
  story: StoryEntry[];
  done: ItemGroup[];
  unfinished: ItemGroup[];
  photos: Photo[];
  notes: ArchiveNote[];
}

export type PartName = keyof KeepsakeParts;
export type PartChoice = Record<PartName, boolean>;

/** The copy may be for the family, so what the user wrote for themselves waits to be chosen. */
export const DEFAULT_CHOICE: PartChoice = {
  cover: true,
  letter: true,
  story: true,
  done: false,
  unfinished: false,
  photos: true,
  notes: false,
};

/** An archive as it goes on paper. */
export interface Keepsake extends KeepsakeParts {
  title: string;
  dedication: string;
  isCovered: boolean;
}

export function keepsakeOf(
  archive: Archive,
  { moments, photos, notes }: { moments: ArchiveMoment[]; photos: Photo[]; notes: ArchiveNote[] },
): Keepsake {
  const groups = groupSnapshot(archive.trackerSnapshot, archive.reason);
  const isDone = ({ items }: SnapshotGroup): boolean => items[0]?.doneOn !== null;
  const inWords = ({ heading, items }: SnapshotGroup): ItemGroup => ({
    // "Still with you" would speak to whoever is handed the pages.
    heading: items.some(wasLeftOpen) ? "What stayed unfinished" : heading,
    items: items.map((item) => ({
      text: item.text,
      trackerTitle: item.trackerTitle,
      ending: endingOf(item, archive.reason),
    })),
  });

  return {
    title: archive.title,
    dedication: dedicationOf(archive),
    isCovered: archive.isCovered,
    cover: photos.filter(({ id }) => id === archive.cover?.id),
    letter: paragraphsOf(archive.letter),
    story: tellStory(archive.keyDates, moments),
    done: groups.filter(isDone).map(inWords),
    unfinished: groups.filter((group) => !isDone(group)).map(inWords),
    photos,
    notes,
  };
}

export function paragraphsOf(text: string): string[] {
  return text.split(/\n\s*\n/).filter(Boolean);
}

export function withChosenParts(keepsake: Keepsake, choice: PartChoice): Keepsake {
  const chosen = { ...keepsake, photos: keepsake.photos.slice(0, PDF_PHOTO_LIMIT) };
  for (const part of Object.keys(choice) as PartName[]) if (!choice[part]) chosen[part] = [];
  return chosen;
}

// A file's name holds 255 bytes, and a character takes up to four.
const TITLE_IN_NAME = 50;

export function pdfFileName(
  { title, isCovered }: Pick<Keepsake, "title" | "isCovered">,
  now: Date,
): string {
  const words = isCovered ? "" : title.replace(/[^\p{L}\p{M}\p{N}’]+/gu, " ");
  const name = Array.from(words.trim()).slice(0, TITLE_IN_NAME).join("").trim() || "Keepsake";
  return `${stamped(name, now)}.pdf`;
}
