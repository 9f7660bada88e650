import { type ContactKind, type Warmth, WARMTHS } from "../contacts";
import type { Day } from "../days";
import type { Photo } from "../photos";
import type { Face } from "../reports/bond";
import type { Moment } from "../reports/moments";
import { isLongGap } from "../reports/notes/backInTouch";
import { warmthWord } from "../reports/phrases";
import { compareNames } from "../text";
import { counted } from "../wording";
import type { DayRange, Period } from "./periods";

export const MOMENTS_SHOWN = 4;
const PEOPLE_SHOWN = 3;
const MIN_CONTACTS_FOR_WARMEST = 3;
/** A mean below this does not round to Warm, and "warmest" would flatter it. */
const MIN_WARMEST_MEAN = 3.5;

export interface Company extends Face {
  contacts: number;
  meanWarmth: number;
}

export interface Reunion extends Face {
  day: Day;
  gapDays: number;
  reminderDays: number;
}

export interface Totals {
  days: number;
  people: number;
  said: number;
  shared: number;
}

/** The warmth of each day that has a contact. */
export type DayWarmths = Partial<Record<Day, Warmth>>;

export interface LookBack {
  period: Period;
  /** Of the whole journal. It is today while there is none. */
  firstContactDay: Day;
  dayWarmths: DayWarmths;
  totals: Totals;
  /** Null where the journal had not begun. */
  totalsBefore: Totals | null;
  mostOften: Company[];
  warmest: Company[];
  foundAgain: Reunion[];
  moments: Moment[];
  photos: Photo[];
}

/** A contact in the list of one day. A gathering is one entry. */
export interface DayEntry {
  id: string;
  kind: ContactKind;
  warmth: Warmth;
  note: string;
  names: string[];
}

/** Those met more than once. With a single contact each, nobody was met "most often". */
export function mostOftenOf(company: Company[]): Company[] {
  return company
    .filter(({ contacts }) => contacts > 1)
    .sort((a, b) => b.contacts - a.contacts || compareNames(a.name, b.name))
    .slice(0, PEOPLE_SHOWN);
}

export function warmestOf(company: Company[]): Company[] {
  return company
    .filter(
      ({ contacts, meanWarmth }) =>
        contacts >= MIN_CONTACTS_FOR_WARMEST && meanWarmth >= MIN_WARMEST_MEAN,
    )
    .sort(
      (a, b) =>
        b.meanWarmth - a.meanWarmth || b.contacts - a.contacts || compareNames(a.name, b.name),
    )
    .slice(0, PEOPLE_SHOWN);
}

/** Takes each person's longest gap, and gives the longest of those that count. */
export function foundAgainOf(longestGaps: Reunion[]): Reunion[] {
  return longestGaps
    .filter(({ gapDays, reminderDays }) => isLongGap(gapDays, reminderDays))
    .sort((a, b) => b.gapDays - a.gapDays || compareNames(a.name, b.name))
    .slice(0, PEOPLE_SHOWN);
}

/** The latest of each quarter before any second one, so that a year is not all December. */
export function spreadMoments(byQuarter: Moment[][]): Moment[] {
  return byQuarter
    .flatMap((moments) => moments.map((moment, rank) => ({ moment, rank })))
    .sort((a, b) => a.rank - b.rank || b.moment.day - a.moment.day)
    .slice(0, MOMENTS_SHOWN)
    .map(({ moment }) => moment)
    .sort((a, b) => b.day - a.day);
}

/** What a count of done items is a count of: "things said", "thing shared". */
export function thingsLabel({ said, shared }: Totals): string {
  const noun = said + shared === 1 ? "thing" : "things";
  if (said > 0 === shared > 0) return `${noun} said or shared`;
  return said > 0 ? `${noun} said` : `${noun} shared`;
}

/** "14 days, 10 people, 1 thing said" */
export function describeTotals(totals: Totals): string {
  const things = totals.said + totals.shared;
  const inTouch =
    totals.days === 0
      ? "no contact logged"
      : `${counted(totals.days, "day")}, ${counted(totals.people, "person", "people")}`;
  return things === 0 ? inTouch : `${inTouch}, ${things} ${thingsLabel(totals)}`;
}

/** What a screen reader says in place of a month's colours. */
export function describeDays({ first, last }: DayRange, dayWarmths: DayWarmths): string {
  const warmths = Array.from(
    { length: last - first + 1 },
    (_, index) => dayWarmths[first + index],
  ).filter((warmth) => warmth !== undefined);
  const [only, second] = warmths;
  if (!only) return "no contact logged";
  if (!second) return `1 day in touch, ${warmthWord(only)}`;
  const counts = WARMTHS.flatMap((warmth) => {
    const days = warmths.filter((one) => one === warmth).length;
    return days === 0 ? [] : `${days} ${warmthWord(warmth)}`;
  });
  return `${counted(warmths.length, "day")} in touch: ${counts.join(", ")}`;
}
