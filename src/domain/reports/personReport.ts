import { CONTACT_KINDS, type KindCount, type Warmth } from "../contacts";
import { type Day, dayOf, mondayOf } from "../days";
import { HISTORY_WEEKS, latestMondays } from "../history";
import type { Stage } from "../people";
import {
  FREQUENCY_WINDOW_DAYS,
  scoreOn,
  type ScoreParts,
  scorePartsOn,
  WARMTH_SAMPLE_SIZE,
} from "../score";
import {
  type Bond,
  contactsInLast,
  GAPS_CONSIDERED,
  latestGapLengths,
  median,
  type StageChange,
} from "./bond";
import { notesFor, type PatternNote } from "./patternNotes";
import { type Suggestion, suggestionFor } from "./suggestions";
import { trendOf } from "./trend";

/** A person's report judges no day further back than this. */
export const REPORT_DAYS = 366;
const RECENT_WARMTHS = 10;

export interface ChartWeek {
  monday: Day;
  score: number | null;
  contacts: number;
  /** The last stage that they were moved to in this week. */
  movedTo: Stage | null;
}

export interface PersonReport {
  person: Pick<Bond, "id" | "name" | "stage" | "reminderDays" | "createdAt">;
  score: number;
  parts: ScoreParts;
  /** What the three parts were worked out from. Null for someone with no contact. */
  basis: { daysSinceContact: number; recentContacts: number; warmthsCounted: number } | null;
  weeks: ChartWeek[];
  notes: PatternNote[];
  suggestion: Suggestion | null;
  usualGap: number | null;
  /** Over the last year, the commonest first. */
  kindCounts: KindCount[];
  /** Oldest first. */
  recentWarmths: Warmth[];
  /** Newest first. */
  stageChanges: StageChange[];
}

export function reportOn(bond: Bond, stageChanges: StageChange[], now: Date): PersonReport {
  const { id, name, stage, reminderDays, createdAt, log } = bond;
  const today = dayOf(now);
  const latest = log.contacts[0];
  const thisYear = log.contacts.filter((contact) => today - contact.day < REPORT_DAYS);
  return {
    person: { id, name, stage, reminderDays, createdAt },
    score: scoreOn(today, log, reminderDays),
    parts: scorePartsOn(today, log, reminderDays),
    basis: latest
      ? {
          daysSinceContact: today - latest.day,
          recentContacts: contactsInLast(FREQUENCY_WINDOW_DAYS, log, today),
          warmthsCounted: Math.min(WARMTH_SAMPLE_SIZE, log.contacts.length),
        }
      : null,
    weeks: chartWeeks(bond, stageChanges, today),
    notes: notesFor(bond, now),
    suggestion: suggestionFor(bond, today),
    usualGap: median(latestGapLengths(log, GAPS_CONSIDERED)),
    kindCounts: CONTACT_KINDS.map((kind) => ({
      kind,
      count: thisYear.filter((contact) => contact.kind === kind).length,
    }))
      .filter(({ count }) => count > 0)
      .sort((a, b) => b.count - a.count),
    recentWarmths: log.contacts
      .slice(0, RECENT_WARMTHS)
      .map(({ warmth }) => warmth)
      .reverse(),
    stageChanges,
  };
}

function chartWeeks(bond: Bond, stageChanges: StageChange[], today: Day): ChartWeek[] {
  const trend = trendOf(bond, HISTORY_WEEKS, today);
  return latestMondays(HISTORY_WEEKS, today).map((monday, week) => ({
    monday,
    score: trend[week] ?? null,
    contacts: bond.log.contacts.filter((contact) => mondayOf(contact.day) === monday).length,
    movedTo: stageChanges.find((change) => mondayOf(change.day) === monday)?.to ?? null,
  }));
}
