import { daysAgo, formatShortDate } from "../../wording";
import type { NoteRule } from "./note";

export const drifting: NoteRule = ({ name, stage, stageChange, log }, today) => {
  if (stage !== "drifting" || !stageChange) return null;
  const date = formatShortDate(stageChange.day, today);
  const latest = log.contacts[0];
  return {
    title: `Moved to drifting on ${date}`,
    headline: `${name} moved to drifting on ${date}`,
    evidence: latest
      ? `Your last contact was ${daysAgo(today - latest.day)}.`
      : "No contact is logged yet.",
    step: { does: "change-stage", label: "Review the stage" },
  };
};
