import type { Day } from "../../days";
import type { TrackerKind } from "../../trackers";
import type { Bond } from "../bond";

export type NextStep = { label: string } & (
  | { does: "reach-out" | "change-stage" | "take-space" }
  | { does: "set-interval"; days: number }
  | { does: "add-to-tracker"; kind: TrackerKind }
  | { does: "open-tracker"; trackerId: string }
);

/** A fact, its evidence and one next step. It never blames or predicts. */
export interface Finding {
  title: string;
  /** The title for the summary, which says who it is about. Null where it would cry wolf there. */
  headline: string | null;
  evidence: string;
  step: NextStep;
}

export type NoteRule = (bond: Bond, today: Day, now: Date) => Finding | null;

/** Notes about how contacts felt or were made need one contact this recent. */
export const RECENT_DAYS = 90;

/** With a phone number it calls or messages. The label is for someone who has none. */
export const REACH_OUT: NextStep = { does: "reach-out", label: "Log a contact" };
export const TAKE_SPACE: NextStep = { does: "take-space", label: "Take some space" };
export const WRITE_IT_DOWN: NextStep = {
  does: "add-to-tracker",
  kind: "words",
  label: "Note what you’d like to say",
};
export const MAKE_A_PLAN: NextStep = {
  does: "add-to-tracker",
  kind: "experiences",
  label: "Plan something together",
};
