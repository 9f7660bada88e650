import { lightFormat } from "date-fns/lightFormat";
import { type DateText, type Day, dayFromText, utcMidnight, yearOf } from "./days";

// Days are formatted in UTC, so that a formatter stays right when the phone changes time zone.
function dayFormatter(options: Intl.DateTimeFormatOptions): (day: Day) => string {
  const format = new Intl.DateTimeFormat(undefined, {
    ...options,
    calendar: "gregory",
    timeZone: "UTC",
  });
  return (day) => format.format(utcMidnight(day));
}

/** "December 3, 2026" */
export const formatFullDate = dayFormatter({ year: "numeric", month: "long", day: "numeric" });
/** The same, for a date that is stored as text. */
export const formatDateText = (date: DateText): string => formatFullDate(dayFromText(date));
/** "December 3" */
export const formatMonthDay = dayFormatter({ month: "long", day: "numeric" });
/** "Thursday, December 3" */
export const formatWeekdayDate = dayFormatter({ weekday: "long", month: "long", day: "numeric" });
/** "December 2026" */
export const formatMonthYear = dayFormatter({ year: "numeric", month: "long" });
/** "December" */
export const formatMonth = dayFormatter({ month: "long" });
/** "Dec" */
export const formatShortMonth = dayFormatter({ month: "short" });
/** "T" */
export const formatWeekdayLetter = dayFormatter({ weekday: "narrow" });
/** "Thursday" */
export const formatWeekday = dayFormatter({ weekday: "long" });
/** "Dec 3" */
export const formatShortMonthDay = dayFormatter({ month: "short", day: "numeric" });
const formatShortWithYear = dayFormatter({ year: "numeric", month: "short", day: "numeric" });

const DAYS_WITH_OBVIOUS_YEAR = 180;

/** "Dec 3", with the year once that is no longer obvious. */
export function formatShortDate(day: Day, today: Day): string {
  const yearIsObvious =
    yearOf(day) === yearOf(today) || Math.abs(today - day) <= DAYS_WITH_OBVIOUS_YEAR;
  return yearIsObvious ? formatShortMonthDay(day) : formatShortWithYear(day);
}

const numberFormat = new Intl.NumberFormat();

export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

const tenthsFormat = new Intl.NumberFormat(undefined, {
  minimumFractionDigits: 1,
  maximumFractionDigits: 1,
});

/** "4.3" */
export function formatTenths(value: number): string {
  return tenthsFormat.format(value);
}

/** "1 day", "3 days" */
export function counted(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** "today", "yesterday", "24 days ago" */
export function daysAgo(days: number): string {
  if (days === 0) return "today";
  return days === 1 ? "yesterday" : `${counted(days, "day")} ago`;
}

const DAYS_IN_MONTH = 365.25 / 12;

/** A length of time in the unit that people would use: "12 days", "5 months", "3 years". */
export function formatSpan(days: number): string {
  if (days < 60) return counted(days, "day");
  const months = Math.round(days / DAYS_IN_MONTH);
  return months < 24 ? counted(months, "month") : counted(Math.floor(months / 12), "year");
}

export function capitalized(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** "Call · Yesterday". An empty part is left out. */
export function dotted(...parts: (string | null | false)[]): string {
  return parts.filter(Boolean).join(" · ");
}

/** "Ana, Bo and Cy" */
export function joinedWithAnd(parts: readonly (string | number)[]): string {
  return parts.length > 1 ? `${parts.slice(0, -1).join(", ")} and ${parts.at(-1)}` : parts.join("");
}

/** A file's or folder's name. It ends in the time, because iOS refuses a name that is taken. */
export function stamped(name: string, now: Date): string {
  return `${name} ${lightFormat(now, "yyyy-MM-dd HH-mm-ss")}`;
}
