import { z } from "zod";
import { CONTACT_NOTE_LIMIT, type ContactKind, contactKindLabels } from "./contacts";
import { type Day, dayToText, isDateText } from "./days";
import {
  byDate,
  dayOrYear,
  formatKeyDate,
  type KeyDate,
  notTooLongAgo,
  precisionOf,
} from "./keyDates";
import { isEnding } from "./offeredDates";
import { longText } from "./text";
import { dotted } from "./wording";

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

export const momentFields = z.object({
  date: dayOrYear(isDateText),
  text: longText(CONTACT_NOTE_LIMIT).refine((text) => text !== "", "Write what you remember."),
});

/** A saved date stays valid when the clock has been set back behind it. */
export function momentSchema(
  today: Day,
  savedDate?: string,
): z.ZodType<MomentDetails, MomentDetails> {
  const date = notTooLongAgo(momentFields.shape.date).refine(
    (text) => text <= dayToText(today) || text === savedDate,
    "That is still to come. Choose an earlier day or year.",
  );
  return momentFields.extend({ date });
}

/** "February 14, 2027 · Visit" */
export function whenOf({ date, kind }: Pick<ArchiveMoment, "date" | "kind">): string {
  return dotted(formatKeyDate(date), kind && contactKindLabels[kind]);
}

export type StoryEntry = { date: string; when: string; text: string } & (
  { type: "key-date"; index: number; isRemembered: boolean } | { type: "moment"; id: string }
);

/** Key dates and moments as one story, oldest first. On one day, the key date leads. */
export function tellStory(keyDates: KeyDate[], moments: ArchiveMoment[]): StoryEntry[] {
  const dated = keyDates.map(({ date, label, isRemembered = false }, index): StoryEntry => {
    return { type: "key-date", index, isRemembered, date, when: formatKeyDate(date), text: label };
  });
  const lived = moments.map((moment): StoryEntry => {
    const { id, date, text } = moment;
    return { type: "moment", id, date, when: whenOf(moment), text };
  });
  return [...dated, ...lived].sort((a, b) => byDate(placeOf(a), placeOf(b)));
}

/** A bare year comes before its days, but "Died, 2026" has to follow that year's visits. */
function placeOf({ type, date, text }: StoryEntry): { date: string } {
  const endsItsYear = type === "key-date" && precisionOf(date) === "year" && isEnding(text);
  return { date: endsItsYear ? `${date}-13` : date };
}
