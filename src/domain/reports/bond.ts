import type { ContactLog, DatedContact } from "../contacts";
import type { Day, Placed } from "../days";
import type { Stage } from "../people";
import type { PersonProfile } from "../peopleList";

/** The most gaps that any rule looks at. */
export const GAPS_CONSIDERED = 10;

/** All that the reports know about one person. */
export interface Bond extends Pick<
  PersonProfile,
  | "id"
  | "name"
  | "coverPath"
  | "stage"
  | "reminderDays"
  | "birthday"
  | "createdAt"
  | "reminder"
  | "rest"
> {
  log: ContactLog;
  /** The recorded scores of the latest finished weeks, oldest first. */
  finishedWeeks: number[];
  /** When a stage change put them in the stage that they are in, if one did. */
  stageChange: Placed | null;
  suggestionDeclinedAt: Date | null;
  /** The instant at which each kind of note was last hidden. */
  hiddenNotes: Partial<Record<string, number>>;
  /** The oldest open item in their Words trackers. */
  oldestUnsaid: { trackerId: string; writtenAt: number } | null;
}

export function isAtRest({ rest }: Bond): boolean {
  return rest !== null;
}

export interface StageChange extends Placed {
  id: string;
  from: Stage;
  to: Stage;
}

/** The days between two neighbouring days that have a contact. */
export interface Gap {
  days: number;
  endedOn: Day;
}

/** Newest first. */
export function gapsOf({ contacts }: ContactLog): Gap[] {
  const gaps: Gap[] = [];
  contacts.forEach((contact, index) => {
    const earlier = contacts[index + 1];
    if (earlier && earlier.day < contact.day)
      gaps.push({ days: contact.day - earlier.day, endedOn: contact.day });
  });
  return gaps;
}

/** The lengths of the latest gaps, newest first. */
export function latestGapLengths(log: ContactLog, count: number): number[] {
  return gapsOf(log)
    .slice(0, count)
    .map((gap) => gap.days);
}

/** How many contacts were 0 to `days` - 1 days ago. */
export function contactsInLast(days: number, { contacts }: ContactLog, today: Day): number {
  return contacts.filter((contact) => today - contact.day < days).length;
}

export function totalWarmth(contacts: readonly DatedContact[]): number {
  return contacts.reduce((sum, contact) => sum + contact.warmth, 0);
}

/** Rounded to a whole number. Null for no values. */
export function median(values: readonly number[]): number | null {
  const sorted = [...values].sort((a, b) => a - b);
  const middle = (sorted.length - 1) / 2;
  return mean(sorted.slice(Math.floor(middle), Math.ceil(middle) + 1));
}

/** Rounded to a whole number. Null for no values. */
export function mean(values: readonly number[]): number | null {
  if (values.length === 0) return null;
  return Math.round(values.reduce((sum, value) => sum + value, 0) / values.length);
}
