import { evidenceOfFall, hasFallenAlone, peopleWithFewer } from "./falls";
import type { CirclePattern } from "./pattern";
import { type Tally, totalOf } from "./tallies";

export function fewerVisits(tallies: Tally[], withoutGathering: Tally[]): CirclePattern | null {
  if (!haveVisitsFallen(tallies) || !haveVisitsFallen(withoutGathering)) return null;
  return {
    kind: "fewer-visits",
    title: "Less time face to face",
    ...evidenceOfFall(totalOf(tallies, "visits"), "visit"),
    people: peopleWithFewer("visits", tallies),
  };
}

function haveVisitsFallen(tallies: Tally[]): boolean {
  return hasFallenAlone(totalOf(tallies, "visits"), totalOf(tallies, "contacts"));
}
