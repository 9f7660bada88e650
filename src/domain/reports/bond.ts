import type { ContactLog, DatedContact } from "../contacts";
import { type Day, dayOf, type Placed } from "../days";
import type { Stage } from "../people";
import type { PersonProfile } from "../peopleList";
import { countAfter, WARMTH_SAMPLE_SIZE } from "../score";

/** The most gaps that any rule looks at. */
export const GAPS_CONSIDERED = 10;
export const LAST_FEW = 3;
const STRAINED_UP_TO = 2;

/** Enough of a person to name and picture them. */
export type Face = Pick<PersonProfile, "id" | "name" | "coverPath">;

/** The instant at which each kind of note or pattern was last hidden. */
export type HiddenAt = Partial<Record<string, number>>;

/** All that the reports know about one person. */
export interface Bond
  extends
    Face,
    Pick<
      PersonProfile,
      "type" | "stage" | "reminderDays" | "birthday" | "createdAt" | "reminder" | "rest"
    > {
  log: ContactLog;
  /** The recorded scores of the latest finished weeks, oldest first. */
  finishedWeeks: number[];
  /** When a stage change put them in the stage that they are in, if one did. */
  stageChange: Placed | null;
  suggestionDeclinedAt: Date | null;
  hiddenNotes: HiddenAt;
  /** The oldest open item in their Words trackers, leaving out what is to be asked next time. */
  oldestUnsaid: { trackerId: string; text: string; writtenAt: number } | null;
}

export function faceOf({ id, name, coverPath }: Face): Face {
  return { id, name, coverPath };
}

export function isAtRest({ rest }: Bond): boolean {
  return rest !== null;
}

export interface StageChange extends Placed {
  id: string;
  from: Stage;
  to: Stage;
}

export function placedAt(at: Date): Placed {
  return { day: dayOf(at), at };
}

export function isSince(contact: DatedContact, { day, at }: Placed): boolean {
  return contact.day === day ? contact.time > at.getTime() : contact.day > day;
}

/** The days between two neighbouring days that have a contact. */
interface Gap {
  days: number;
  endedBy: DatedContact;
}

/** Newest first. */
export function latestGaps({ contacts }: ContactLog, count: number): Gap[] {
  const gaps: Gap[] = [];
  let later: DatedContact | undefined;
  for (const contact of contacts) {
    if (gaps.length === count) break;
    if (later && contact.day < later.day)
      gaps.push({ days: later.day - contact.day, endedBy: later });
    later = contact;
  }
  return gaps;
}

/** Newest first. */
export function latestGapLengths(log: ContactLog, count: number): number[] {
  return latestGaps(log, count).map((gap) => gap.days);
}

/** How many contacts were 0 to `days` - 1 days ago. */
export function contactsInLast(days: number, log: ContactLog, today: Day): number {
  return countAfter(today - days, log);
}

export type Felt = Pick<DatedContact, "warmth">;

export function totalWarmth(contacts: readonly Felt[]): number {
  return contacts.reduce((total, contact) => total + contact.warmth, 0);
}

export function meanWarmth(contacts: readonly Felt[]): number {
  return totalWarmth(contacts) / contacts.length;
}

/** Whether the latest contacts felt cool or worse, on the whole. Nobody is urged towards that. */
export function isStrained({ contacts }: ContactLog, latest = WARMTH_SAMPLE_SIZE): boolean {
  return contacts.length > 0 && meanWarmth(contacts.slice(0, latest)) <= STRAINED_UP_TO;
}

/**
 * The latest contacts, if they felt strained enough to say so. The last few suffice, so that one
 * good evening before them does not hide it.
 */
export function strainToTell(log: ContactLog): DatedContact[] | null {
  const count = [WARMTH_SAMPLE_SIZE, LAST_FEW].find((latest) => isStrained(log, latest));
  return count === undefined ? null : log.contacts.slice(0, count);
}
