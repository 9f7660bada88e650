import { dayOf } from "../../days";
import { daysAgo, formatShortDate } from "../../wording";
import type { NoteRule } from "./note";

export const drifting: NoteRule = ({ name, stage, stageChangedAt, log }, today) => {
  if (stage !== "drifting" || !stageChangedAt) return null;
  const date = formatShortDate(dayOf(stageChangedAt), today);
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
