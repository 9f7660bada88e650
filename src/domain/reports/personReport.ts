import { CONTACT_KINDS, type ContactLog, type KindCount, type Warmth } from "../contacts";
import { type Day, dayOf } from "../days";
import { HISTORY_WEEKS, latestWeeksStart } from "../history";
import {
  FREQUENCY_WINDOW_DAYS,
  scoreOn,
  type ScoreParts,
  scorePartsOn,
  WARMTH_SAMPLE_SIZE,
} from "../score";
import type { TrackerKind } from "../trackers";
import { median } from "./arithmetic";
import {
  type Bond,
  contactsInLast,
  type Face,
  faceOf,
  GAPS_CONSIDERED,
  isAtRest,
  latestGapLengths,
  meanWarmth,
  type StageChange,
} from "./bond";
import { type ChartWeek, chartWeeks } from "./chartWeeks";
import { openingSentence } from "./opening";
import { notesFor, type PatternNote } from "./patternNotes";
import { howTheyFelt } from "./phrases";
import { rhythmOf } from "./rhythm";
import { concernAbout, isInDoubt } from "./standing";
import { type Suggestion, suggestionFor } from "./suggestions";

/** A person's report judges no day further back than this. */
export const REPORT_DAYS = 366;
const RECENT_WARMTHS = 10;

/** What a note's next step needs to know. */
export interface StepTargets {
  phone: string;
  /** The tracker of each kind that they already have. */
  trackerIds: Partial<Record<TrackerKind, string>>;
}

export interface KindFeeling extends KindCount {
  meanWarmth: number;
  felt: string;
}

export interface PersonReport {
  person: Face & StepTargets & Pick<Bond, "stage" | "rest" | "reminderDays" | "createdAt">;
  opening: string | null;
  score: number;
  parts: ScoreParts;
  /** What the three parts were worked out from. Null for someone with no contact. */
  basis: { daysSinceContact: number; recentContacts: number; warmthsCounted: number } | null;
  firstContactDay: Day | null;
  weeks: ChartWeek[];
  notes: PatternNote[];
  hiddenNoteCount: number;
  /** Whether "Nothing stands out" would be true. */
  isUneventful: boolean;
  suggestion: Suggestion | null;
  usualGap: number | null;
  /** Over the weeks of the chart, the commonest first. */
  kinds: KindFeeling[];
  /** Oldest first. */
  recentWarmths: Warmth[];
  /** Newest first. */
  stageChanges: StageChange[];
}

export function reportOn(
  bond: Bond & StepTargets,
  stageChanges: StageChange[],
  now: Date,
): PersonReport {
  const { stage, rest, reminderDays, createdAt, phone, trackerIds, log } = bond;
  const today = dayOf(now);
  const latest = log.contacts[0];
  const notes = notesFor(bond, now);
  const suggestion = suggestionFor(bond, today);
  const rhythm = rhythmOf(log, today);
  const hasNews =
    notes.length > 0 ||
    suggestion !== null ||
    concernAbout(bond, today, now) !== null ||
    rhythm?.hasEnded === true;
  return {
    person: { ...faceOf(bond), stage, rest, reminderDays, createdAt, phone, trackerIds },
    opening: openingSentence(log, today),
    score: scoreOn(today, log, reminderDays),
    parts: scorePartsOn(today, log, reminderDays),
    basis: latest
      ? {
          daysSinceContact: today - latest.day,
          recentContacts: contactsInLast(FREQUENCY_WINDOW_DAYS, log, today),
          warmthsCounted: Math.min(WARMTH_SAMPLE_SIZE, log.contacts.length),
        }
      : null,
    firstContactDay: log.firstDay,
    weeks: chartWeeks(bond, stageChanges, today),
    notes,
    hiddenNoteCount: notesFor({ ...bond, hiddenNotes: {} }, now).length - notes.length,
    isUneventful: latest !== undefined && !hasNews && !isAtRest(bond) && !isInDoubt(bond, today),
    suggestion,
    usualGap: rhythm?.usualGap ?? median(latestGapLengths(log, GAPS_CONSIDERED)),
    kinds: feelingsByKind(log, latestWeeksStart(HISTORY_WEEKS, today)),
    recentWarmths: log.contacts
      .slice(0, RECENT_WARMTHS)
      .map(({ warmth }) => warmth)
      .reverse(),
    stageChanges,
  };
}

function feelingsByKind(log: ContactLog, since: Day): KindFeeling[] {
  return CONTACT_KINDS.flatMap((kind) => {
    const ofKind = log.contacts.filter((contact) => contact.kind === kind && contact.day >= since);
    if (ofKind.length === 0) return [];
    return {
      kind,
      count: ofKind.length,
      meanWarmth: meanWarmth(ofKind),
      felt: howTheyFelt(ofKind),
    };
  }).sort((a, b) => b.count - a.count);
}
