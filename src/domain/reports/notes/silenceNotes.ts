import type { ContactLog } from "../../contacts";
import type { Day } from "../../days";
import { counted, formatShortDate } from "../../wording";
import { sum } from "../arithmetic";
import { type Bond, GAPS_CONSIDERED, latestGapLengths } from "../bond";
import { formatSilence } from "../phrases";
import { type NoteRule, REACH_OUT } from "./note";

const MIN_CONTACT_DAYS = 8;
const MIN_HISTORY_DAYS = 56;
const MIN_SILENCE_DAYS = 28;
const MIN_SILENCE_INTERVALS = 2;

export const longestQuiet: NoteRule = ({ name, log }, today) => {
  const record = recordSilence(log, today);
  if (!record) return null;

  const { silence, longestBefore, since } = record;
  return {
    title: "Your longest quiet spell lately",
    headline: `A long quiet spell with ${name}`,
    evidence: `${counted(silence, "day")} so far. Before that, the longest since ${formatShortDate(since, today)} was ${counted(longestBefore, "day")}.`,
    step: REACH_OUT,
  };
};

export const longSilence: NoteRule = (bond, today) => {
  const latest = bond.log.contacts[0];
  if (!latest || !isLongSilent(bond, today) || recordSilence(bond.log, today)) return null;

  return {
    title: `No contact for ${formatSilence(today - latest.day)}`,
    headline: null,
    evidence: `The last contact that you logged was on ${formatShortDate(latest.day, today)}.`,
    step: REACH_OUT,
  };
};

export function isLongSilent({ log, reminderDays }: Bond, today: Day): boolean {
  const silence = today - (log.contacts[0]?.day ?? today);
  return silence >= MIN_SILENCE_DAYS && silence >= MIN_SILENCE_INTERVALS * reminderDays;
}

interface RecordSilence {
  silence: number;
  longestBefore: number;
  /** Where the gaps that it is compared with begin. */
  since: Day;
}

function recordSilence(log: ContactLog, today: Day): RecordSilence | null {
  const latest = log.contacts[0];
  if (!latest || log.firstDay === null || today - log.firstDay < MIN_HISTORY_DAYS) return null;
  const silence = today - latest.day;
  if (silence < MIN_SILENCE_DAYS) return null;
  const gaps = latestGapLengths(log, GAPS_CONSIDERED);
  const longestBefore = Math.max(...gaps);
  if (gaps.length + 1 < MIN_CONTACT_DAYS || silence <= longestBefore) return null;
  return { silence, longestBefore, since: latest.day - sum(gaps) };
}
