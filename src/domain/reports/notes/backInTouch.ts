import type { ContactKind } from "../../contacts";
import { formatShortDate, formatSpan } from "../../wording";
import { contactsInLast, latestGaps } from "../bond";
import { onDay } from "../phrases";
import { MAKE_A_PLAN, type NoteRule } from "./note";

const NEWS_FOR_DAYS = 28;
const MIN_GAP_DAYS = 60;
const MIN_GAP_INTERVALS = 2;

const howItBegan: Record<ContactKind, string> = {
  call: "A call",
  message: "A message",
  visit: "A visit",
  letter: "A letter",
  other: "In touch",
};

/** Whether a contact that ends a gap of so many days counts as finding each other again. */
export function isLongGap(days: number, reminderDays: number): boolean {
  return days >= MIN_GAP_DAYS && days >= MIN_GAP_INTERVALS * reminderDays;
}

export const backInTouch: NoteRule = ({ name, log, reminderDays }, today) => {
  const gap = latestGaps(log, contactsInLast(NEWS_FOR_DAYS, log, today)).find(
    ({ days, endedBy }) => isLongGap(days, reminderDays) && today - endedBy.day < NEWS_FOR_DAYS,
  );
  if (!gap) return null;

  const { day, kind } = gap.endedBy;
  return {
    title: `Back in touch after ${formatSpan(gap.days)}`,
    headline: `Back in touch with ${name}`,
    evidence: `${howItBegan[kind]} ${onDay(day, today)}, the first contact since ${formatShortDate(day - gap.days, today)}.`,
    step: MAKE_A_PLAN,
  };
};
