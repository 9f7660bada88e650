import { formatShortMonthDay, formatSpan } from "../../wording";
import { gapsOf } from "../bond";
import { MAKE_A_PLAN, type NoteRule } from "./note";

const NEWS_FOR_DAYS = 28;
const MIN_GAP_DAYS = 60;
const MIN_GAP_INTERVALS = 2;

/** Whether a contact that ends a gap of so many days counts as finding each other again. */
export function isLongGap(days: number, reminderDays: number): boolean {
  return days >= MIN_GAP_DAYS && days >= MIN_GAP_INTERVALS * reminderDays;
}

export const backInTouch: NoteRule = ({ name, log, reminderDays }, today) => {
  const gap = gapsOf(log).find(
    ({ days, endedOn }) => isLongGap(days, reminderDays) && today - endedOn < NEWS_FOR_DAYS,
  );
  if (!gap) return null;

  return {
    title: `Back in touch after ${formatSpan(gap.days)}`,
    headline: `Back in touch with ${name}`,
    evidence: `You talked on ${formatShortMonthDay(gap.endedOn)}, after ${formatSpan(gap.days)} without contact.`,
    step: MAKE_A_PLAN,
  };
};
