import type { Day } from "../../days";
import type { TrackerKind } from "../../trackers";
import type { Bond } from "../bond";

export type NextStep = { label: string } & (
  | { does: "log-contact" | "change-stage" }
  | { does: "set-interval"; days: number }
  | { does: "new-tracker"; kind: TrackerKind }
  | { does: "open-tracker"; trackerId: string }
);

/** A fact, its evidence and one next step. It never blames or predicts. */
export interface Finding {
  title: string;
  /** The title for the summary, where it must say who it is about. */
  headline: string;
  evidence: string;
  step: NextStep;
  /** True of a finding that would cry wolf in the summary. */
  ownReportOnly?: boolean;
}

export type NoteRule = (bond: Bond, today: Day, now: Date) => Finding | null;

/** Notes about how contacts felt or were made need one contact this recent. */
export const RECENT_DAYS = 90;

export const REACH_OUT: NextStep = { does: "log-contact", label: "Reach out, then log it" };
export const WRITE_IT_DOWN: NextStep = {
  does: "new-tracker",
  kind: "words",
  label: "Note what you’d like to say",
};
export const MAKE_A_PLAN: NextStep = {
  does: "new-tracker",
  kind: "experiences",
  label: "Plan something together",
};
