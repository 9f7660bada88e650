import type { Face } from "../bond";

/** "Now" is the last period of this length, and "before" the one before it. */
export const PERIOD_DAYS = 56;

export type CircleKind = "circle-narrowed" | "group-quiet" | "fewer-visits" | "warmer-kind";

/** Something that shows only across everyone. */
export interface CirclePattern {
  kind: CircleKind;
  title: string;
  evidence: string;
  /** What the two figures are: counts of something, or mean warmths. */
  measure: "count" | "warmth";
  figures: { label: string; value: number }[];
  /** Those behind it, the largest share first. */
  people: { person: Face; detail: string }[];
}
