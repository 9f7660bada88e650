import { z } from "zod";
import type { TimeTogether, TrackerSnapshot } from "./archiveSnapshots";
import { type DateText, dateTextSchema } from "./days";
import type { KeyDate } from "./keyDates";
import { NAME_LIMIT } from "./people";
import type { PhotoFile } from "./photos";
import { longText, optionalLine, requiredLine } from "./text";

export const FAREWELL_REASONS = ["died", "grew-apart", "moved", "had-to-leave", "other"] as const;
export type FarewellReason = (typeof FAREWELL_REASONS)[number];

export const DRAFT_STEPS = ["title", "letter", "dates", "photos", "review"] as const;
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
  cover: PhotoFile | null;
  /** Null while it is a draft. */
  finishedAt: Date | null;
}

export interface Archive extends ListedArchive, ArchiveWords {
  keyDates: KeyDate[];
  trackerSnapshot: TrackerSnapshot;
  timeTogether: TimeTogether | null;
  draftStep: DraftStep;
  /** An edit of a finished archive that breaks a limit. It waits here until it is mended. */
  pendingWords: ArchiveWords | null;
}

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

export type WordFaults = Partial<Record<keyof ArchiveWords, string | undefined>>;

export function faultsIn(words: ArchiveWords): WordFaults {
  const issues = archiveWordsSchema.safeParse(words).error?.issues ?? [];
  return Object.fromEntries(issues.map(({ path, message }) => [String(path[0]), message]));
}

export function stepWithFault({ title, personName, letter }: WordFaults): DraftStep | null {
  if (title || personName) return "title";
  return letter ? "letter" : null;
}

/** The words as they were last typed. */
export function latestWords({
  title,
  personName,
  reason,
  letter,
  pendingWords,
}: Archive): ArchiveWords {
  return pendingWords ?? { title, personName, reason, letter };
}

/** True of a draft that was opened and left with nothing typed, chosen or added. */
export function isUntouchedDraft(archive: Archive): boolean {
  const { finishedAt, draftStep, title, letter, reason, keyDates, cover, personId, personName } =
    archive;
  const typed = title + letter + (personId === null ? personName : "");
  const hasContent = typed.trim() !== "" || keyDates.length > 0 || cover !== null;
  return finishedAt === null && draftStep === "title" && reason === "other" && !hasContent;
}

/** Adds paragraphs to the end of a letter. */
export function withParagraphs(letter: string, paragraphs: string[]): string {
  return [letter.trimEnd(), ...paragraphs].filter(Boolean).join("\n\n");
}
