import { z } from "zod";
import { formatBirthday, hasYear, isBirthday, nextBirthday } from "./birthdays";
import { type Day, isDateText, yearOf } from "./days";
import { readWholeNumber, requiredLine } from "./text";
import { counted } from "./wording";

const LABEL_LIMIT = 80;
// A farewell can be written before the move that it is for.
const YEARS_AHEAD = 10;
// Persian and Islamic years lie below this, and would be sorted centuries away.
const FIRST_YEAR = 1500;

export interface KeyDate {
  label: string;
  /** `1978-06-10`, only a year (`1978`), or a day that has none (`--06-10`). */
  date: string;
  /** True once the user has asked to be reminded of the day each year. */
  isRemembered?: boolean | undefined;
}

/** A day as `isDay` knows one, or a year in any script's digits. */
export function dayOrYear(isDay: (text: string) => boolean): z.ZodType<string, string> {
  return z
    .string()
    .transform((typed) => (isDay(typed) ? typed : String(readWholeNumber(typed))))
    .refine((date) => isYearOnly(date) || isDay(date), {
      error: "Choose a date, or enter a year with four digits.",
      abort: true,
    });
}

/** All that a stored key date has to be. Older journals can hold any year. */
export const keyDateFields = z.object({
  label: requiredLine(LABEL_LIMIT, "Say what happened."),
  date: dayOrYear(isBirthday),
  isRemembered: z.boolean().optional(),
});

/** For a date that is entered now. */
export function notTooLongAgo(date: z.ZodType<string, string>): z.ZodType<string, string> {
  return date.refine(
    (text) => (yearIn(text) ?? FIRST_YEAR) >= FIRST_YEAR,
    "That is too long ago. Enter the Gregorian year, such as 1978.",
  );
}

export function keyDateSchema(today: Day): z.ZodType<KeyDate, KeyDate> {
  const lastYear = yearOf(today) + YEARS_AHEAD;
  const date = notTooLongAgo(keyDateFields.shape.date).refine(
    (text) => (yearIn(text) ?? 0) <= lastYear,
    `That is too far ahead. Choose a year up to ${lastYear}.`,
  );
  return keyDateFields
    .extend({ date })
    .transform(({ isRemembered, ...keyDate }) =>
      isRemembered && !isYearOnly(keyDate.date) ? { ...keyDate, isRemembered } : keyDate,
    );
}

export type Precision = "date" | "year" | "yearless";

export function precisionOf(date: string): Precision {
  if (isYearOnly(date)) return "year";
  return hasYear(date) ? "date" : "yearless";
}

/** The part of a full date that is wanted. Anything less than a full date gives null. */
export function narrowedTo(precision: Precision, date: string): string | null {
  if (!isDateText(date)) return null;
  return { date, year: date.slice(0, 4), yearless: `--${date.slice(5)}` }[precision];
}

function isYearOnly(date: string): boolean {
  return /^\d{4}$/.test(date);
}

function yearIn(date: string): number | null {
  return hasYear(date) ? Number(date.slice(0, 4)) : null;
}

export function formatKeyDate(date: string): string {
  return isYearOnly(date) ? date : formatBirthday(date);
}

/** "One year today", or null on any day but the date's own. */
export function anniversaryOf(date: string, today: Day): string | null {
  if (isYearOnly(date) || nextBirthday(date, today) !== today) return null;
  const years = yearOf(today) - (yearIn(date) ?? yearOf(today));
  if (years < 0) return null;
  if (years === 0) return "Today";
  return years === 1 ? "One year today" : `${counted(years, "year")} today`;
}

export interface KeyDateChange {
  remove?: KeyDate | undefined;
  add?: KeyDate | undefined;
}

/** In order, and none twice. */
export function withKeyDateChange(
  keyDates: readonly KeyDate[],
  { remove, add }: KeyDateChange,
): KeyDate[] {
  const kept = keyDates.filter((one) => !isSame(one, remove) && !isSame(one, add));
  return kept.concat(add ?? []).sort(byDate);
}

/** Oldest first. As text, a bare year sorts just before that year's dates. */
export function byDate(a: { date: string }, b: { date: string }): number {
  return Number(a.date > b.date) - Number(a.date < b.date);
}

function isSame(a: KeyDate, b: KeyDate | undefined): boolean {
  return a.label === b?.label && a.date === b.date;
}
