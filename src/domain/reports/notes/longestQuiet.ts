import { counted } from "../../wording";
import { GAPS_CONSIDERED, latestGapLengths } from "../bond";
import { type NoteRule, REACH_OUT } from "./note";

const MIN_CONTACT_DAYS = 8;
const MIN_HISTORY_DAYS = 56;
const MIN_SILENCE_DAYS = 28;

export const longestQuiet: NoteRule = ({ name, log }, today) => {
  const latest = log.contacts[0];
  if (!latest || log.firstDay === null || today - log.firstDay < MIN_HISTORY_DAYS) return null;
  const silence = today - latest.day;
  if (silence < MIN_SILENCE_DAYS) return null;
  const gaps = latestGapLengths(log, GAPS_CONSIDERED);
  const longestBefore = Math.max(...gaps);
  if (gaps.length + 1 < MIN_CONTACT_DAYS || silence <= longestBefore) return null;

  return {
    title: "Your longest quiet spell lately",
    headline: `A long quiet spell with ${name}`,
    evidence: `${counted(silence, "day")}. Before, never more than ${longestBefore}.`,
    step: REACH_OUT,
  };
};
