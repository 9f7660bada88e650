import type { Day } from "../days";
import type { Bond } from "./bond";
import { circleNarrowed } from "./circle/circleNarrowed";
import { fewerVisits } from "./circle/fewerVisits";
import { groupQuiet } from "./circle/groupQuiet";
import type { CirclePattern } from "./circle/pattern";
import { type Attendance, tallyOf, withoutLargestGathering } from "./circle/tallies";
import { warmerKind } from "./circle/warmerKind";

/** The patterns across these people. `attendances` are of the gatherings in the two periods. */
export function circlePatterns(
  bonds: readonly Bond[],
  attendances: readonly Attendance[],
  today: Day,
): CirclePattern[] {
  const tallies = bonds.map((bond) => tallyOf(bond, today));
  // One wedding would otherwise raise the first three patterns, two months later.
  const withoutGathering = withoutLargestGathering(tallies, attendances, today);
  return [
    circleNarrowed(tallies, withoutGathering),
    groupQuiet(tallies, withoutGathering),
    fewerVisits(tallies, withoutGathering),
    warmerKind(bonds, today),
  ].filter((pattern) => pattern !== null);
}
