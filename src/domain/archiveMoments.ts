import { type ContactKind, contactKindLabels } from "./contacts";
import { byDate, formatKeyDate, type KeyDate } from "./keyDates";

export interface MomentDetails {
  /** `1994-06-10`, or only a year. */
  date: string;
  text: string;
}

export interface ArchiveMoment extends MomentDetails {
  id: string;
  archiveId: string;
  /** Null for a memory that was written in the archive. */
  kind: ContactKind | null;
  /** The contact whose note it was copied from. */
  sourceId: string | null;
}

/** "February 14, 2027 · Visit" */
export function whenOf({ date, kind }: Pick<ArchiveMoment, "date" | "kind">): string {
  return [formatKeyDate(date), kind && contactKindLabels[kind]].filter(Boolean).join(" · ");
}

export type StoryEntry = { date: string; when: string; text: string } & (
  { type: "key-date"; index: number } | { type: "moment"; id: string }
);

/** Key dates and moments as one story, oldest first. On one day, the key date leads. */
export function tellStory(keyDates: KeyDate[], moments: ArchiveMoment[]): StoryEntry[] {
  const dated = keyDates.map(({ date, label }, index): StoryEntry => {
    return { type: "key-date", index, date, when: formatKeyDate(date), text: label };
  });
  const lived = moments.map((moment): StoryEntry => {
    const { id, date, text } = moment;
    return { type: "moment", id, date, when: whenOf(moment), text };
  });
  return [...dated, ...lived].sort(byDate);
}
