import type { ContactLog } from "../contacts";
import { type Day, DAYS_IN_WEEK } from "../days";
import { formatSpan } from "../wording";
import { median, sum } from "./arithmetic";
import { GAPS_CONSIDERED, latestGapLengths } from "./bond";

const MIN_GAPS = 3;
/** In an even rhythm no gap is over this many times the usual one, or that much shorter. */
const MAX_SWING = 2;
const ENDED_AFTER_GAPS = 1.5;
/** A few days either way mean nothing, however short the usual gap. */
const SLACK_DAYS = 2;

const NAMED_PACES = [
  { min: 1, max: 1, name: "every day or so" },
  { min: 2, max: 2, name: "about every other day" },
  { min: 3, max: 4, name: "about twice a week" },
  { min: 6, max: 8, name: "about weekly" },
  { min: 26, max: 34, name: "about monthly" },
  { min: 350, max: 380, name: "about yearly" },
];
const PACE_IN_WEEKS = { min: 13, max: 59 };

export interface Rhythm {
  usualGap: number;
  /** The first day of the stretch that it is true of. */
  since: Day;
  hasEnded: boolean;
}

/** The longest even stretch that leads up to the last contact, if there is one. */
export function rhythmOf(log: ContactLog, today: Day): Rhythm | null {
  const latest = log.contacts[0];
  if (!latest) return null;
  for (const gaps = latestGapLengths(log, GAPS_CONSIDERED); gaps.length >= MIN_GAPS; gaps.pop()) {
    const usualGap = median(gaps);
    if (usualGap === null || !areEven(gaps, usualGap)) continue;
    const since = latest.day - sum(gaps);
    return { usualGap, since, hasEnded: hasEnded(usualGap, today - latest.day) };
  }
  return null;
}

export function areEven(gaps: readonly number[], usualGap: number): boolean {
  return (
    Math.max(...gaps) <= usualGap * MAX_SWING + SLACK_DAYS &&
    Math.min(...gaps) >= usualGap / MAX_SWING - SLACK_DAYS
  );
}

/** Whether a habit must be told in the past tense. */
export function hasEnded(usualGap: number, silence: number): boolean {
  return silence > usualGap * ENDED_AFTER_GAPS + SLACK_DAYS;
}

/** "about weekly", "about every 3 weeks" */
export function describePace(days: number): string {
  const named = NAMED_PACES.find(({ min, max }) => days >= min && days <= max);
  if (named) return named.name;
  const isInWeeks = days >= PACE_IN_WEEKS.min && days <= PACE_IN_WEEKS.max;
  return `about every ${isInWeeks ? `${Math.round(days / DAYS_IN_WEEK)} weeks` : formatSpan(days)}`;
}
