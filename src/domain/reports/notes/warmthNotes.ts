import type { ContactLog, DatedContact } from "../../contacts";
import type { Day } from "../../days";
import { contactsInLast, isStrained, totalWarmth } from "../bond";
import { howTheyFelt } from "../phrases";
import { MAKE_A_PLAN, type NoteRule, RECENT_DAYS, TAKE_SPACE, WRITE_IT_DOWN } from "./note";

const COMPARED_CONTACTS = 3;
const MIN_SHIFT = 4;
const OFTEN_CONTACTS = 5;
/** After a silence this long, "often" is told in the past tense. */
const STILL_OFTEN_DAYS = 28;

export const cooling: NoteRule = ({ name, log }, today) => {
  const shift = warmthShift(log, today);
  if (!shift || shift.change > -MIN_SHIFT) return null;
  return {
    title: "Recent contacts felt cooler",
    headline: `It has felt cooler with ${name}`,
    evidence: describeShift(shift),
    step: WRITE_IT_DOWN,
  };
};

export const warming: NoteRule = ({ name, log }, today) => {
  const shift = warmthShift(log, today);
  if (!shift || shift.change < MIN_SHIFT) return null;
  return {
    title: "Recent contacts felt warmer",
    headline: `It has felt warmer with ${name}`,
    evidence: describeShift(shift),
    step: MAKE_A_PLAN,
  };
};

export const oftenButCool: NoteRule = ({ name, log }, today) => {
  const count = contactsInLast(RECENT_DAYS, log, today);
  if (count < OFTEN_CONTACTS || !isStrained(log)) return null;

  const goesOn = contactsInLast(STILL_OFTEN_DAYS, log, today) > 0;
  const [often, feeling] = goesOn
    ? ["Often", "lately it rarely feels warm"]
    : ["You were often", "the last few times had little warmth"];
  const latest = log.contacts.slice(0, OFTEN_CONTACTS);
  return {
    title: `${often} in touch, but ${feeling}`,
    headline: `${often} in touch with ${name}, but ${feeling}`,
    evidence: `${count} contacts in the last ${RECENT_DAYS} days. The latest ${OFTEN_CONTACTS} felt ${howTheyFelt(latest)}.`,
    step: TAKE_SPACE,
  };
};

interface WarmthShift {
  latest: DatedContact[];
  before: DatedContact[];
  change: number;
}

function warmthShift(log: ContactLog, today: Day): WarmthShift | null {
  const latest = log.contacts.slice(0, COMPARED_CONTACTS);
  const before = log.contacts.slice(COMPARED_CONTACTS, 2 * COMPARED_CONTACTS);
  if (before.length < COMPARED_CONTACTS || contactsInLast(RECENT_DAYS, log, today) === 0)
    return null;
  return { latest, before, change: totalWarmth(latest) - totalWarmth(before) };
}

function describeShift({ latest, before }: WarmthShift): string {
  return `The last three felt ${howTheyFelt(latest)}. The three before felt ${howTheyFelt(before)}.`;
}
