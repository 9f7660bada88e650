import { REMINDER_DAYS } from "../../people";
import { latestGapLengths, median } from "../bond";
import type { NoteRule } from "./note";

const COMPARED_GAPS = 4;
const OVERRUN = 1.5;

const NAMED_RHYTHMS = [
  { min: 7, max: 8, name: "weekly" },
  { min: 13, max: 15, name: "every two weeks" },
  { min: 27, max: 33, name: "monthly" },
  { min: 56, max: 65, name: "every two months" },
  { min: 85, max: 97, name: "every three months" },
  { min: 350, max: 380, name: "yearly" },
];

export const intervalTooShort: NoteRule = ({ name, log, reminderDays }) => {
  const gaps = latestGapLengths(log, COMPARED_GAPS);
  const overruns = gaps.filter((gap) => gap > OVERRUN * reminderDays);
  const usual = overruns.length === COMPARED_GAPS ? median(gaps) : null;
  if (usual === null || reminderDays >= REMINDER_DAYS.max) return null;

  const days = Math.min(usual, REMINDER_DAYS.max);
  const mismatch = `about ${howOften(usual)}, but the reminder is ${howOften(reminderDays)}`;
  return {
    title: `You talk ${mismatch}`,
    headline: `You and ${name} talk ${mismatch}`,
    evidence: `The last ${COMPARED_GAPS} gaps were ${gaps.join(", ")} days.`,
    step: { does: "set-interval", days, label: `Remind me every ${days} days` },
  };
};

function howOften(days: number): string {
  return (
    NAMED_RHYTHMS.find(({ min, max }) => days >= min && days <= max)?.name ?? `every ${days} days`
  );
}
