import { z } from "zod";
import { formatBirthday, isBirthday } from "./birthdays";
import { type Day, dayToText } from "./days";
import type { Person } from "./people";
import { readWholeNumber, requiredLine } from "./text";

const LABEL_LIMIT = 80;

export interface KeyDate {
  label: string;
  /** `1978-06-10`, only a year (`1978`), or a birthday that has none (`--06-10`). */
  date: string;
  /** True once the user has asked to be reminded of the day each year. */
  isRemembered?: boolean | undefined;
}

export const keyDateSchema: z.ZodType<KeyDate, KeyDate> = z.object({
  label: requiredLine(LABEL_LIMIT, "Say what happened."),
  date: z
    .string()
    .transform((typed) => (isBirthday(typed) ? typed : String(readWholeNumber(typed))))
    .refine(
      (date) => isYearOnly(date) || isBirthday(date),
      "Choose a date, or enter a year with four digits.",
    ),
  isRemembered: z.boolean().optional(),
});

export function isYearOnly(date: string): boolean {
  return /^\d{4}$/.test(date);
}

export function formatKeyDate(date: string): string {
  return isYearOnly(date) ? date : formatBirthday(date);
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

/** The dates that the journal knows about a person and the archive does not have yet. */
export function offeredKeyDates(person: Person, chosen: readonly KeyDate[]): KeyDate[] {
  const dateOf = (day: Day | null): string | null => (day === null ? null : dayToText(day));
  return [
    { label: "Birthday", date: person.birthday },
    { label: "First contact", date: dateOf(person.firstContactDay) },
    { label: "Last contact", date: dateOf(person.lastContactDay) },
  ].flatMap(({ label, date }) =>
    date === null || chosen.some((one) => one.date === date) ? [] : { label, date },
  );
}

function isSame(a: KeyDate, b: KeyDate | undefined): boolean {
  return a.label === b?.label && a.date === b.date;
}
