import type { ContactLog, DatedContact } from "../../contacts";
import type { Day } from "../../days";
import { formatTenths } from "../../wording";
import { contactsInLast, totalWarmth } from "../bond";
import { MAKE_A_PLAN, type NoteRule, RECENT_DAYS, WRITE_IT_DOWN } from "./note";

const COMPARED_CONTACTS = 3;
const MIN_SHIFT = 4;
const OFTEN_CONTACTS = 5;
const COOL_AVERAGE = 2;

export const cooling: NoteRule = ({ name, log }, today) => {
  const shift = warmthShift(log, today);
  if (!shift || shift.change > -MIN_SHIFT) return null;
  return {
    title: "Recent contacts felt cooler",
    headline: `Contacts with ${name} felt cooler`,
    evidence: `Warmth averaged ${average(shift.latest)}, down from ${average(shift.before)}.`,
    step: WRITE_IT_DOWN,
  };
};

export const warming: NoteRule = ({ name, log }, today) => {
  const shift = warmthShift(log, today);
  if (!shift || shift.change < MIN_SHIFT) return null;
  return {
    title: "Recent contacts felt warmer",
    headline: `Contacts with ${name} felt warmer`,
    evidence: `Warmth averaged ${average(shift.latest)}, up from ${average(shift.before)}.`,
    step: MAKE_A_PLAN,
  };
};

export const oftenButCool: NoteRule = ({ name, log }, today) => {
  const count = contactsInLast(RECENT_DAYS, log, today);
  const latest = log.contacts.slice(0, OFTEN_CONTACTS);
  if (count < OFTEN_CONTACTS || totalWarmth(latest) > COOL_AVERAGE * OFTEN_CONTACTS) return null;
  return {
    title: "Often in touch, but it rarely feels warm",
    headline: `Often in touch with ${name}, but it rarely feels warm`,
    evidence: `${count} contacts in ${RECENT_DAYS} days. The latest ${OFTEN_CONTACTS} averaged a warmth of ${average(latest)}.`,
    step: WRITE_IT_DOWN,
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

function average(contacts: DatedContact[]): string {
  return formatTenths(totalWarmth(contacts) / contacts.length);
}
