import { type Relationship, RELATIONSHIPS } from "../../people";
import { evidenceOfFall, hasFallenAlone, peopleWithFewer } from "./falls";
import type { CirclePattern } from "./pattern";
import { type Tally, totalOf } from "./tallies";

const GROUP_NAMES: Record<Relationship, { one: string; several: string }> = {
  family: { one: "family", several: "family" },
  friend: { one: "a friend", several: "friends" },
  partner: { one: "your partner", several: "partners" },
  mentor: { one: "your mentor", several: "mentors" },
  colleague: { one: "a colleague", several: "colleagues" },
  other: { one: "someone in your wider circle", several: "your wider circle" },
};

export function groupQuiet(tallies: Tally[], withoutGathering: Tally[]): CirclePattern | null {
  const [quietest] = RELATIONSHIPS.filter(
    (type) => isQuiet(type, tallies) && isQuiet(type, withoutGathering),
  )
    .map((type) => ({ type, counts: totalOf(membersOf(type, tallies), "contacts") }))
    .sort((a, b) => a.counts.now / a.counts.before - b.counts.now / b.counts.before);
  if (!quietest) return null;

  const members = membersOf(quietest.type, tallies);
  const { one, several } = GROUP_NAMES[quietest.type];
  return {
    kind: "group-quiet",
    title: `Less time with ${members.length === 1 ? one : several} lately`,
    ...evidenceOfFall(quietest.counts, "contact"),
    people: peopleWithFewer("contacts", members),
  };
}

function isQuiet(type: Relationship, tallies: Tally[]): boolean {
  return hasFallenAlone(
    totalOf(membersOf(type, tallies), "contacts"),
    totalOf(tallies, "contacts"),
  );
}

function membersOf(type: Relationship, tallies: Tally[]): Tally[] {
  return tallies.filter(({ bond }) => bond.type === type);
}
