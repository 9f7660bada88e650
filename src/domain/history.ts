import type { ContactLog } from "./contacts";
import { type Day, DAYS_IN_WEEK, mondayOf } from "./days";
import { scoreOn } from "./score";

export const HISTORY_WEEKS = 52;

export interface WeekScore {
  monday: Day;
  score: number;
}

/** The Monday of the oldest week that the history holds. */
export function historyStart(today: Day): Day {
  return mondayOf(today) - HISTORY_WEEKS * DAYS_IN_WEEK;
}

/** The first day whose score is needed to bring the weeks from `since` and today up to date. */
export function firstDayToScore(since: Day, today: Day): Day {
  return Math.min(today, sundayOf(Math.max(since, historyStart(today))));
}

/** The Sunday score of each finished week from the week of `since` on, oldest first. */
export function finishedWeekScores(
  log: ContactLog,
  reminderDays: number,
  since: Day,
  today: Day,
): WeekScore[] {
  if (log.firstDay === null) return [];
  const firstMonday = mondayOf(Math.max(since, log.firstDay, historyStart(today)));
  const weeks: WeekScore[] = [];
  for (let monday = firstMonday; sundayOf(monday) < today; monday += DAYS_IN_WEEK) {
    weeks.push({ monday, score: scoreOn(sundayOf(monday), log, reminderDays) });
  }
  return weeks;
}

/** The Monday on which the latest weeks begin, this week being the last of them. */
export function latestWeeksStart(weeks: number, today: Day): Day {
  return mondayOf(today) - (weeks - 1) * DAYS_IN_WEEK;
}

/** The Mondays of the latest weeks, oldest first and ending with this week's. */
export function latestMondays(weeks: number, today: Day): Day[] {
  const oldest = latestWeeksStart(weeks, today);
  return Array.from({ length: weeks }, (_, week) => oldest + week * DAYS_IN_WEEK);
}

function sundayOf(day: Day): Day {
  return mondayOf(day) + DAYS_IN_WEEK - 1;
}
