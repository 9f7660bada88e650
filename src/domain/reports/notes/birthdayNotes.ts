import { latestBirthday, nextBirthday } from "../../birthdays";
import { dayOf, DAYS_IN_WEEK } from "../../days";
import {
  counted,
  daysAgo,
  formatMonthDay,
  formatShortMonthDay,
  formatWeekday,
} from "../../wording";
import { type NoteRule, REACH_OUT, WRITE_IT_DOWN } from "./note";

const SOON_DAYS = 14;
const GRACE_DAYS = 3;
const NEWS_FOR_DAYS = 28;

export const birthdaySoon: NoteRule = ({ name, birthday }, today) => {
  if (birthday === null) return null;
  const day = nextBirthday(birthday, today);
  const daysAhead = day - today;
  if (daysAhead > SOON_DAYS) return null;

  const date = daysAhead < DAYS_IN_WEEK ? formatWeekday(day) : formatShortMonthDay(day);
  const when = daysAhead === 0 ? "today" : `on ${date}`;
  const wait = daysAhead === 0 ? "today" : `in ${counted(daysAhead, "day")}`;
  return {
    title: `Birthday ${when}`,
    headline: `${name} has a birthday ${when}`,
    evidence: `${formatMonthDay(day)} is ${wait}.`,
    step: daysAhead === 0 ? REACH_OUT : WRITE_IT_DOWN,
  };
};

export const missedBirthday: NoteRule = ({ name, birthday, createdAt, log }, today) => {
  if (birthday === null) return null;
  const day = latestBirthday(birthday, today);
  const knownSince = Math.min(dayOf(createdAt), log.firstDay ?? Infinity);
  if (today - day <= GRACE_DAYS || knownSince > day) return null;
  if (log.contacts.some((contact) => Math.abs(contact.day - day) <= GRACE_DAYS)) return null;

  const inTouchSince = log.contacts.some((contact) => contact.day > day);
  return {
    title: `No contact ${inTouchSince ? "around" : "since"} the last birthday`,
    headline: `No contact since ${name}’s birthday`,
    evidence: `It was on ${formatShortMonthDay(day)}, ${daysAgo(today - day)}.`,
    step: inTouchSince ? WRITE_IT_DOWN : REACH_OUT,
    ownReportOnly: inTouchSince || today - day > NEWS_FOR_DAYS,
  };
};
