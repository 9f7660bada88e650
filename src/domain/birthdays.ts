import { type Day, dayFromText, dayToText, isDateText } from "./days";
import { formatFullDate, formatMonthDay } from "./wording";

/** `1990-03-14`, or `--03-14` when the year is unknown. */
export type Birthday = string;

// A leap year, so that 29 February exists.
const YEAR_WHEN_UNKNOWN = "2000";

export function hasYear(birthday: Birthday): boolean {
  return !birthday.startsWith("--");
}

export function birthdayToDay(birthday: Birthday): Day {
  return dayFromText(withSomeYear(birthday));
}

export function birthdayFromDay(day: Day, yearIsKnown: boolean): Birthday {
  const text = dayToText(day);
  return yearIsKnown ? text : `--${text.slice(5)}`;
}

export function isBirthday(text: string): boolean {
  return isDateText(withSomeYear(text));
}

export function formatBirthday(birthday: Birthday): string {
  const day = birthdayToDay(birthday);
  return hasYear(birthday) ? formatFullDate(day) : formatMonthDay(day);
}

function withSomeYear(birthday: Birthday): string {
  return hasYear(birthday) ? birthday : YEAR_WHEN_UNKNOWN + birthday.slice(1);
}
