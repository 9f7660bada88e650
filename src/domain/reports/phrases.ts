import { type Warmth, warmthLabels } from "../contacts";
import { type Day, DAYS_IN_WEEK } from "../days";
import { counted, daysAgo, formatShortDate, formatSpan, formatWeekday } from "../wording";
import { type Felt, meanWarmth } from "./bond";

const COUNTED_IN_DAYS_BELOW = 60;
const COUNTED_IN_WEEKS_BELOW = 91;
const DAYS_IN_YEAR = 365;

/** "yesterday", "24 days ago", "about 5 months ago" */
export function timeAgo(days: number): string {
  return days < COUNTED_IN_DAYS_BELOW ? daysAgo(days) : `${roughly(days)} ago`;
}

/** "you were in touch today", "you were last in touch 24 days ago" */
export function lastInTouch(days: number): string {
  return `${days <= 1 ? "you were" : "you were last"} in touch ${timeAgo(days)}`;
}

/** "12 days", "8 weeks", "5 months" */
export function formatStretch(days: number): string {
  if (days < 2 * DAYS_IN_WEEK) return counted(days, "day");
  if (days < COUNTED_IN_WEEKS_BELOW) return counted(Math.floor(days / DAYS_IN_WEEK), "week");
  return monthsOrYears(days);
}

/** "8 weeks", "about 5 months" */
export function formatSilence(days: number): string {
  return days < COUNTED_IN_WEEKS_BELOW ? formatStretch(days) : roughly(days);
}

function roughly(days: number): string {
  const isAYear = formatSpan(days) === formatSpan(DAYS_IN_YEAR);
  return `about ${isAYear ? "a year" : monthsOrYears(days)}`;
}

function monthsOrYears(days: number): string {
  const years = days / DAYS_IN_YEAR;
  return years < 2 ? formatSpan(days) : counted(Math.round(years), "year");
}

const NEAREST_DAYS = ["yesterday", "today", "tomorrow"];

/** "yesterday", "Monday", "Dec 3" */
export function nameOfDay(day: Day, today: Day): string {
  const isNear = Math.abs(day - today) < DAYS_IN_WEEK;
  return (
    NEAREST_DAYS[day - today + 1] ?? (isNear ? formatWeekday(day) : formatShortDate(day, today))
  );
}

/** "yesterday", "on Monday", "on Dec 3" */
export function onDay(day: Day, today: Day): string {
  const name = nameOfDay(day, today);
  return NEAREST_DAYS.includes(name) ? name : `on ${name}`;
}

export function nearestWarmth(mean: number): Warmth {
  return Math.round(mean) as Warmth;
}

/** "warm" */
export function warmthWord(mean: number): string {
  return warmthLabels[nearestWarmth(mean)].toLowerCase();
}

/** "warm", "warm or close", "cool on the whole": true of all these contacts together. */
export function howTheyFelt(contacts: readonly Felt[]): string {
  const warmths = contacts.map(({ warmth }) => warmth);
  const [coolest, warmest] = [Math.min(...warmths), Math.max(...warmths)];
  if (coolest === warmest) return warmthWord(coolest);
  if (warmest - coolest === 1) return `${warmthWord(coolest)} or ${warmthWord(warmest)}`;
  const word = warmthWord(meanWarmth(contacts));
  // A close evening and a quarrel do not add up to a neutral time.
  return word === warmthWord(3) ? "mixed" : `${word} on the whole`;
}
