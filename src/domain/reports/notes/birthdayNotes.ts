import { ageTurned, type Birthday, latestBirthday, nextBirthday } from "../../birthdays";
import { type Day, dayOf, DAYS_IN_WEEK } from "../../days";
import { counted, formatMonthDay, formatShortDate } from "../../wording";
import { onDay, timeAgo } from "../phrases";
import { type NoteRule, REACH_OUT, WRITE_IT_DOWN } from "./note";

export const SOON_DAYS = 14;
const GRACE_DAYS = 3;
const NEWS_FOR_DAYS = 28;

interface ComingBirthday {
  day: Day;
  age: number | null;
}

export function comingBirthday(birthday: Birthday | null, today: Day): ComingBirthday | null {
  if (birthday === null) return null;
  const day = nextBirthday(birthday, today);
  if (day - today > SOON_DAYS) return null;
  return { day, age: ageTurned(birthday, day) };
}

export const birthdaySoon: NoteRule = ({ name, birthday }, today) => {
  const coming = comingBirthday(birthday, today);
  if (!coming) return null;

  const { day, age } = coming;
  const event = age === null ? `${name}’s birthday is` : `${name} turns ${age}`;
  return {
    title: `Birthday ${onDay(day, today)}`,
    headline: null,
    evidence: `${event} ${whenItIs(day, today)}.`,
    step: day === today ? REACH_OUT : WRITE_IT_DOWN,
  };
};

/** Adds to the title, which gives a near birthday's weekday and a later one's date. */
function whenItIs(day: Day, today: Day): string {
  if (day === today) return "today";
  const wait = day - today;
  return wait < DAYS_IN_WEEK ? `on ${formatMonthDay(day)}` : `in ${counted(wait, "day")}`;
}

export const missedBirthday: NoteRule = ({ name, birthday, createdAt, log }, today) => {
  if (birthday === null) return null;
  const day = latestBirthday(birthday, today);
  const knownSince = Math.min(dayOf(createdAt), log.firstDay ?? Infinity);
  if (today - day <= GRACE_DAYS || knownSince > day) return null;
  if (log.contacts.some((contact) => Math.abs(contact.day - day) <= GRACE_DAYS)) return null;

  const inTouchSince = log.contacts.some((contact) => contact.day > day);
  const isNews = !inTouchSince && today - day <= NEWS_FOR_DAYS;
  return {
    title: `No contact ${inTouchSince ? "around" : "since"} the last birthday`,
    headline: isNews ? `No contact since ${name}’s birthday` : null,
    evidence: `It was on ${formatShortDate(day, today)}, ${timeAgo(today - day)}.`,
    step: inTouchSince ? WRITE_IT_DOWN : REACH_OUT,
  };
};
