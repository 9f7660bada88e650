import type { Day } from "../days";
import { scoreOn } from "../score";
import type { Bond } from "./bond";

export const TREND_WEEKS = 12;

/** One score a week, oldest first. A week before the first contact has none. */
export type Trend = (number | null)[];

/** The finished weeks as recorded, then today's score. */
export function trendOf(
  { log, reminderDays, finishedWeeks }: Bond,
  weeks: number,
  today: Day,
): Trend {
  const blank: Trend = Array<null>(weeks).fill(null);
  if (log.firstDay === null) return blank;
  return blank.concat(finishedWeeks, scoreOn(today, log, reminderDays)).slice(-weeks);
}

/** What a screen reader says in place of the line. */
export function describeTrend(trend: Trend): string {
  const scores = trend.filter((score) => score !== null);
  const [lowest, highest] = [Math.min(...scores), Math.max(...scores)];
  if (scores.length === 0) return "No weekly scores yet.";
  if (scores.length === 1) return `One weekly score so far: ${highest}.`;
  if (lowest === highest) return `The score has stayed at ${highest} for ${scores.length} weeks.`;
  return `Over ${scores.length} weeks the score went from ${scores[0]} to ${scores.at(-1)}. Lowest ${lowest}, highest ${highest}.`;
}
