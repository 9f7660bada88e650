import { type Day, dayFromParts, dayFromText, dayToText, isDateText, yearOf } from "./days";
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

/** The first birthday on or after today. */
export function nextBirthday(birthday: Birthday, today: Day): Day {
  const thisYears = birthdayIn(yearOf(today), birthday);
  return thisYears >= today ? thisYears : birthdayIn(yearOf(today) + 1, birthday);
}

/** The last birthday on or before today. */
export function latestBirthday(birthday: Birthday, today: Day): Day {
  const thisYears = birthdayIn(yearOf(today), birthday);
  return thisYears <= today ? thisYears : birthdayIn(yearOf(today) - 1, birthday);
}

/** The age turned in this day's year. Null when the year of birth is unknown, or is not yet past. */
export function ageTurned(birthday: Birthday, day: Day): number | null {
  const age = yearOf(day) - yearOf(birthdayToDay(birthday));
  return hasYear(birthday) && age > 0 ? age : null;
}

/** 29 February is observed on the 28th in other years. */
function birthdayIn(year: number, birthday: Birthday): Day {
  const month = Number(birthday.slice(-5, -3));
  const lastOfMonth = dayFromParts(year, month + 1, 1) - 1;
  return Math.min(dayFromParts(year, month, Number(birthday.slice(-2))), lastOfMonth);
}

function withSomeYear(birthday: Birthday): string {
  return hasYear(birthday) ? birthday : YEAR_WHEN_UNKNOWN + birthday.slice(1);
}
