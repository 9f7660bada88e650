import { REMINDER_DAYS } from "../../people";
import { joinedWithAnd } from "../../wording";
import { median } from "../arithmetic";
import { latestGapLengths } from "../bond";
import { areEven, describePace, hasEnded } from "../rhythm";
import type { NoteRule } from "./note";

const COMPARED_GAPS = 4;
const OVERRUN = 1.5;

const NAMED_INTERVALS: Partial<Record<number, string>> = {
  7: "weekly",
  14: "every 2 weeks",
  30: "monthly",
};

export const intervalTooShort: NoteRule = ({ name, log, reminderDays }, today) => {
  const gaps = latestGapLengths(log, COMPARED_GAPS);
  const overruns = gaps.filter((gap) => gap > OVERRUN * reminderDays);
  const usual = overruns.length === COMPARED_GAPS ? median(gaps) : null;
  const latest = log.contacts[0];
  if (!latest || usual === null || reminderDays >= REMINDER_DAYS.max) return null;

  const days = Math.min(usual, REMINDER_DAYS.max);
  const interval = NAMED_INTERVALS[reminderDays] ?? `every ${reminderDays} days`;
  const verb = hasEnded(usual, today - latest.day) ? "were" : "are";
  const lengths = gaps.every((gap) => gap === usual)
    ? `all ${usual}`
    : joinedWithAnd([...gaps].reverse());
  return {
    title: areEven(gaps, usual)
      ? `You ${verb} in touch ${describePace(usual)}, but the reminder is ${interval}`
      : `The reminder is ${interval}, but your own pace has been slower`,
    headline: `The reminder for ${name} runs ahead of your pace`,
    evidence: `The last ${COMPARED_GAPS} gaps between contacts were ${lengths} days.`,
    step: { does: "set-interval", days, label: `Remind me every ${days} days` },
  };
};
