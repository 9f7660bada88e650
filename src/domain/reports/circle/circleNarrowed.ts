import { evidenceOfFall, hasHeldUp, peopleWithFewer } from "./falls";
import type { CirclePattern } from "./pattern";
import { type Counts, type Tally, totalOf } from "./tallies";

const MIN_PEOPLE_BEFORE = 8;
const MAX_PEOPLE_PERCENT = 60;

export function circleNarrowed(tallies: Tally[], withoutGathering: Tally[]): CirclePattern | null {
  if (!hasNarrowed(tallies) || !hasNarrowed(withoutGathering)) return null;
  const outOfTouch = tallies.filter(({ contacts }) => contacts.now === 0);
  return {
    kind: "circle-narrowed",
    title: "Your circle has narrowed",
    ...evidenceOfFall(peopleReached(tallies), "person", "people"),
    people: peopleWithFewer("contacts", outOfTouch),
  };
}

function hasNarrowed(tallies: Tally[]): boolean {
  const { before, now } = peopleReached(tallies);
  return (
    before >= MIN_PEOPLE_BEFORE &&
    100 * now <= MAX_PEOPLE_PERCENT * before &&
    hasHeldUp(totalOf(tallies, "contacts"))
  );
}

function peopleReached(tallies: Tally[]): Counts {
  return {
    before: tallies.filter(({ contacts }) => contacts.before > 0).length,
    now: tallies.filter(({ contacts }) => contacts.now > 0).length,
  };
}
