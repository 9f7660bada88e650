import { type Day, dayOf } from "../days";
import { isUndescribed } from "../lastInTouch";
import { stageLabels } from "../people";
import { isDue } from "../reminders";
import { scoreOn } from "../score";
import { capitalized } from "../wording";
import { type Bond, type Face, faceOf, isStrained, strainToTell } from "./bond";
import { hidesAnything } from "./hiding";
import { isLongSilent } from "./notes/silenceNotes";
import { GOOD_NEWS, type SummaryNote, summaryNoteFor } from "./patternNotes";
import { howTheyFelt, timeAgo } from "./phrases";
import { type Suggestion, suggestionFor } from "./suggestions";
import { type Trend, TREND_WEEKS, trendOf } from "./trend";

/** The summary scores no day further back than this. */
export const CHANGE_OVER_DAYS = 28;

/** Where things stand with one person who is not at rest. */
export interface Standing {
  person: Face;
  status: string;
  trend: Trend;
  /** Null for someone with no contact. */
  score: number | null;
  /** Null for someone who had no score four weeks ago. */
  change: number | null;
  /** The sum of the trend: how close they have been lately. */
  closeness: number;
  /** Why they need attention, if they do. */
  concern: string | null;
  suggestion: Suggestion | null;
  note: SummaryNote | null;
  isWorthTrying: boolean;
  /** Whether "All is well" would be true of them. */
  isWell: boolean;
}

export function standingOf(bond: Bond, today: Day, now: Date): Standing {
  const { stage, log } = bond;
  const trend = trendOf(bond, TREND_WEEKS, today);
  const score = trend.at(-1) ?? null;
  const concern = concernAbout(bond, today, now);
  const suggestion = suggestionFor(bond, today);
  const note = summaryNoteFor(bond, today, now);
  const hasBadNews = note !== null && !GOOD_NEWS.includes(note.kind);
  const isSlipping = suggestion !== null && suggestion.stage !== "steady";
  return {
    person: faceOf(bond),
    status: statusOf(bond, concern),
    trend,
    score,
    change: score === null ? null : changeTo(score, bond, today),
    closeness: trend.reduce<number>((total, point) => total + (point ?? 0), 0),
    concern,
    suggestion,
    note,
    isWorthTrying: isDue(bond.reminder, now) && stage !== "distant" && !isStrained(log),
    isWell: !hasBadNews && !isSlipping && !concern && !isInDoubt(bond, today),
  };
}

/** The line beneath a name. Strain is said there, so that a high score never speaks for it. */
function statusOf({ stage, log }: Bond, concern: string | null): string {
  if (log.firstDay === null) return "No contact yet";
  const status = concern ?? stageLabels[stage];
  const strain = strainToTell(log);
  return strain ? `${status} · has felt ${howTheyFelt(strain)}` : status;
}

export function concernAbout({ stage, reminder }: Bond, today: Day, now: Date): string | null {
  const concerns = [];
  if (stage === "drifting") concerns.push("drifting");
  if (isDue(reminder, now)) concerns.push(`due ${timeAgo(today - dayOf(reminder.dueAt))}`);
  return concerns.length === 0 ? null : capitalized(concerns.join(" · "));
}

/** Reassurance is a claim too. These rule it out, even where no note is in view. */
export function isInDoubt(bond: Bond, today: Day): boolean {
  return (
    strainToTell(bond.log) !== null ||
    isLongSilent(bond, today) ||
    hidesAnything(bond.hiddenNotes, today)
  );
}

function changeTo(score: number, { log, reminderDays }: Bond, today: Day): number | null {
  const then = today - CHANGE_OVER_DAYS;
  if (log.firstDay === null || log.firstDay > then) return null;
  return score - scoreOn(then, log, reminderDays);
}

/**
 * Whether the journal knows more of them four weeks ago than a "Last in touch" given since. From
 * that alone a score can only have fallen, and a new user would be told so on their first day.
 */
export function hasPastToCompare({ createdAt, log }: Bond, today: Day): boolean {
  const then = today - CHANGE_OVER_DAYS;
  const wasAdded = dayOf(createdAt) <= then;
  return log.contacts.some(
    (contact) => contact.day <= then && (wasAdded || !isUndescribed(contact)),
  );
}
