import {
  type Day,
  dayFromParts,
  DAYS_IN_WEEK,
  lastCountedDay,
  mondayOf,
  utcMidnight,
  yearOf,
} from "../days";
import { formatMonth, formatMonthYear, formatShortMonthDay } from "../wording";

type PeriodLength = "month" | "year";

/** Both days are included. */
export interface DayRange {
  first: Day;
  last: Day;
}

export interface Period extends DayRange {
  length: PeriodLength;
}

const MONTHS_IN: Record<PeriodLength, number> = { month: 1, year: 12 };

const monthOf = (day: Day): number => utcMidnight(day).getUTCMonth() + 1;

export function dateInMonth(day: Day): number {
  return utcMidnight(day).getUTCDate();
}

export function periodAround(day: Day, length: PeriodLength): Period {
  const month = length === "month" ? monthOf(day) : 1;
  return {
    length,
    first: dayFromParts(yearOf(day), month, 1),
    last: dayFromParts(yearOf(day), month + MONTHS_IN[length], 1) - 1,
  };
}

/** The period before. An unfinished one is compared with the same part of it. */
export function comparedRange(period: Period, today: Day): DayRange {
  const { first, last } = periodAround(period.first - 1, period.length);
  if (period.last <= today) return { first, last };
  const sameMonth = periodAround(
    dayFromParts(yearOf(today), monthOf(today) - MONTHS_IN[period.length], 1),
    "month",
  );
  return { first, last: Math.min(sameMonth.first + dateInMonth(today) - 1, sameMonth.last) };
}

export function monthsOf(year: Period): Period[] {
  return Array.from({ length: MONTHS_IN.year }, (_, index) =>
    periodAround(dayFromParts(yearOf(year.first), index + 1, 1), "month"),
  );
}

/** The four quarters of a year. A month lies within one, and is not divided. */
export function quartersOf(period: Period): DayRange[] {
  if (period.length === "month") return [period];
  const year = yearOf(period.first);
  return [1, 4, 7, 10].map((month) => ({
    first: dayFromParts(year, month, 1),
    last: dayFromParts(year, month + 3, 1) - 1,
  }));
}

/** The stored days that count for a range: tomorrow's as today's, and later ones not yet. */
export function countedPart({ first, last }: DayRange, today: Day): DayRange {
  return { first, last: last < today ? last : lastCountedDay(today) };
}

/** A month as a calendar shows it: weeks from Monday, with null for the days of other months. */
export function weeksOf({ first, last }: DayRange): (Day | null)[][] {
  const weeks = [];
  for (let monday = mondayOf(first); monday <= last; monday += DAYS_IN_WEEK) {
    weeks.push(daysOfWeek(monday).map((day) => (day >= first && day <= last ? day : null)));
  }
  return weeks;
}

export function daysOfWeek(day: Day): Day[] {
  return Array.from({ length: DAYS_IN_WEEK }, (_, index) => mondayOf(day) + index);
}

/** "December 2026", "2026" */
export function periodTitle({ length, first }: Period): string {
  return length === "month" ? formatMonthYear(first) : String(yearOf(first));
}

/** "In November", "By this time in 2026". It says so where the journal began part of the way in. */
export function comparedTitle(period: Period, today: Day, firstContactDay: Day): string {
  const { first, last } = comparedRange(period, today);
  const name = period.length === "month" ? formatMonth(first) : yearOf(first);
  const title = last === period.first - 1 ? `In ${name}` : `By this time in ${name}`;
  if (firstContactDay <= first) return title;
  return `${title}, from your first entry on ${formatShortMonthDay(firstContactDay)}`;
}
