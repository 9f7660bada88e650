import { capitalized, formatShortDate } from "../../wording";
import { lastInTouch } from "../phrases";
import type { NoteRule } from "./note";

export const drifting: NoteRule = ({ name, stage, stageChange, log }, today) => {
  if (stage !== "drifting" || !stageChange) return null;
  const date = formatShortDate(stageChange.day, today);
  const latest = log.contacts[0];
  return {
    title: `Moved to drifting on ${date}`,
    headline: `${name} moved to drifting on ${date}`,
    evidence: latest
      ? `${capitalized(lastInTouch(today - latest.day))}.`
      : "No contact is logged yet.",
    step: { does: "change-stage", label: "Review the stage" },
  };
};
