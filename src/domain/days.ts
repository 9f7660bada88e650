import { z } from "zod";

/**
 * A calendar day, numbered from 1 January 1970. It has no time and no zone, so the days between
 * two of them are a subtraction, whatever the clocks did in between.
 */
export type Day = number;

/** A calendar day as it is stored: `2027-03-14`. */
export type DateText = string;

export const DAYS_IN_WEEK = 7;

// Only ever applied to midnights in UTC, where every day is equally long.
const MS_IN_UTC_DAY = 86_400_000;
const A_MONDAY: Day = 4;

/** The month counts from 1. A date past the end of its month runs into the next one. */
export function dayFromParts(year: number, month: number, date: number): Day {
  return Date.UTC(year, month - 1, date) / MS_IN_UTC_DAY;
}

/** The day on which an instant falls in the phone's time zone. */
export function dayOf(instant: Date): Day {
  return dayFromParts(instant.getFullYear(), instant.getMonth() + 1, instant.getDate());
}

/** When something happened: the day on which the user placed it, and the instant within the day. */
export interface Placed {
  day: Day;
  at: Date;
}

/**
 * A stored day can lie ahead, after a flight or a wrong clock. Tomorrow counts as today, and
 * anything later counts for nothing yet.
 */
export function lastCountedDay(today: Day): Day {
  return today + 1;
}

/** How many days ago a stored day counts as, or null while it counts for nothing. */
export function daysSince(day: Day, today: Day): number | null {
  return day > lastCountedDay(today) ? null : Math.max(0, today - day);
}

/** Whether a stored day counts as 0 to `days` - 1 days ago. */
export function isInLastDays(days: number, day: Day, today: Day): boolean {
  return (daysSince(day, today) ?? Infinity) < days;
}

export function utcMidnight(day: Day): Date {
  return new Date(day * MS_IN_UTC_DAY);
}

/** The instant at which the phone's clock shows this time on this day. */
export function instantOn(day: Day, hours: number, minutes = 0): Date {
  const date = utcMidnight(day);
  return new Date(date.getUTCFullYear(), date.getUTCMonth(), date.getUTCDate(), hours, minutes);
}

export function noonOn(day: Day): Date {
  return instantOn(day, 12);
}

/** The instant to store for a day that the user picked: now for today, noon for any other. */
export function instantForPickedDay(day: Day, now: Date): Date {
  return day === dayOf(now) ? now : noonOn(day);
}

export function yearOf(day: Day): number {
  return utcMidnight(day).getUTCFullYear();
}

/** The Monday that starts this day's week. */
export function mondayOf(day: Day): Day {
  return A_MONDAY + Math.floor((day - A_MONDAY) / DAYS_IN_WEEK) * DAYS_IN_WEEK;
}

export function dayToText(day: Day): DateText {
  return utcMidnight(day).toISOString().slice(0, 10);
}

export function dayFromText(text: DateText): Day {
  return Date.parse(`${text}T00:00:00Z`) / MS_IN_UTC_DAY;
}

export function isDateText(text: string): boolean {
  const day = dayFromText(text);
  return Number.isInteger(day) && dayToText(day) === text;
}

export const dateTextSchema = z.string().refine(isDateText, "Choose a real date.");

/** A day up to today. A saved one stays valid when the clock has been set back behind it. */
export function pastDaySchema(today: Day, saved: Day | null = null): z.ZodType<Day, Day> {
  return z
    .int("Choose a date.")
    .refine((day) => day <= today || day === saved, "Choose today or an earlier day.");
}
