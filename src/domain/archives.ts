import { z } from "zod";
import type { TimeTogether, TrackerSnapshot } from "./archiveSnapshots";
import { type DateText, dateTextSchema } from "./days";
import { faultOf } from "./failures";
import type { KeyDate } from "./keyDates";
import { NAME_LIMIT } from "./people";
import type { SizedPhoto } from "./photos";
import { longText, optionalLine, requiredLine } from "./text";

export const FAREWELL_REASONS = ["died", "grew-apart", "moved", "had-to-leave", "other"] as const;
export type FarewellReason = (typeof FAREWELL_REASONS)[number];

export const DRAFT_STEPS = ["title", "letter", "dates", "moments", "photos", "review"] as const;
export type DraftStep = (typeof DRAFT_STEPS)[number];

export const ARCHIVE_TITLE_LIMIT = 80;
export const LETTER_LIMIT = 10_000;
export const ARCHIVE_NOTE_LIMIT = 2000;

/** What the user types into an archive. It is saved on every change. */
export interface ArchiveWords {
  title: string;
  personName: string;
  reason: FarewellReason;
  letter: string;
}

export interface ListedArchive extends Omit<ArchiveWords, "letter"> {
  id: string;
  personId: string | null;
  /** The chosen cover, or else the first photo. */
  cover: SizedPhoto | null;
  /** A covered archive shows no name, title or photo until it is opened. */
  isCovered: boolean;
  /** False for a draft in which nothing has been written or chosen yet. */
  isBegun: boolean;
  /** Null while it is a draft. */
  finishedAt: Date | null;
}

export interface Archive extends ListedArchive, ArchiveWords {
  /** Null until a cover has been chosen. */
  coverPhotoId: string | null;
  keyDates: KeyDate[];
  trackerSnapshot: TrackerSnapshot;
  timeTogether: TimeTogether | null;
  draftStep: DraftStep;
  /** What the user has said about a photo or a contact's note, by its id, and about covering. */
  draftChoices: Record<string, boolean>;
  /** An edit of a finished archive. It waits here until the user is done with it. */
  pendingWords: ArchiveWords | null;
}

export type Writing = ArchiveWords & Pick<Archive, "isCovered" | "draftChoices" | "finishedAt">;

export interface ArchiveNoteDetails {
  date: DateText;
  text: string;
}

export interface ArchiveNote extends ArchiveNoteDetails {
  id: string;
  archiveId: string;
}

export const archiveWordsSchema = z.object({
  title: requiredLine(ARCHIVE_TITLE_LIMIT, "Give the archive a title."),
  personName: optionalLine(NAME_LIMIT),
  reason: z.enum(FAREWELL_REASONS),
  letter: longText(LETTER_LIMIT),
});

export const archiveNoteSchema = z.object({
  date: dateTextSchema,
  text: longText(ARCHIVE_NOTE_LIMIT).refine((text) => text !== "", "Write a few words first."),
});

/** Why this text could not be saved in a finished archive, if it could not. */
export function faultIn(part: keyof ArchiveWords, text: string): string | undefined {
  return faultOf(archiveWordsSchema.shape[part], text);
}

export function stepWithFault({ title, personName, letter }: ArchiveWords): DraftStep | null {
  if (faultIn("title", title) || faultIn("personName", personName)) return "title";
  return faultIn("letter", letter) ? "letter" : null;
}

function wordsOf({ title, personName, reason, letter }: ArchiveWords): ArchiveWords {
  return { title, personName, reason, letter };
}

/** The words as they were last typed. */
export function latestWords(archive: Archive): ArchiveWords {
  return archive.pendingWords ?? wordsOf(archive);
}

/** Where the editor opens: on a fault, else on what a waiting edit changed, else on the letter. */
export function stepOfEdit(archive: Archive): DraftStep {
  const changed = archive.pendingWords?.letter === archive.letter ? "title" : "letter";
  return stepWithFault(latestWords(archive)) ?? changed;
}

export function areSameWords(a: ArchiveWords, b: ArchiveWords): boolean {
  return (
    a.title === b.title &&
    a.personName === b.personName &&
    a.reason === b.reason &&
    a.letter === b.letter
  );
}

/** True where the text stands on a line of its own, not merely within a sentence. */
export function hasParagraph(letter: string, text: string): boolean {
  return `\n${letter}\n`.includes(`\n${text}\n`);
}

/** Puts paragraphs into a letter at the cursor, which then stands after them. */
export function withParagraphs(
  letter: string,
  cursor: number,
  paragraphs: string[],
): { letter: string; cursor: number } {
  const joined = (parts: string[]): string => parts.filter(Boolean).join("\n\n");
  const head = joined([letter.slice(0, cursor).trimEnd(), ...paragraphs]);
  return { letter: joined([head, letter.slice(cursor).trimStart()]), cursor: head.length };
}
