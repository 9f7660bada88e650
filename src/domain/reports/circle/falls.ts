import { counted } from "../../wording";
import { faceOf } from "../bond";
import type { CirclePattern } from "./pattern";
import type { Counts, Tally } from "./tallies";

const MIN_PART_BEFORE = 12;
const MAX_PART_PERCENT = 40;
const MIN_REST_BEFORE = 8;
const HELD_UP_PERCENT = 75;

/** True when as much is being logged as before, so that a fall is not just less logging. */
export function hasHeldUp({ before, now }: Counts): boolean {
  return 100 * now >= HELD_UP_PERCENT * before;
}

/** Whether one part of all contacts has fallen away while the rest held up. */
export function hasFallenAlone(part: Counts, all: Counts): boolean {
  const rest = { before: all.before - part.before, now: all.now - part.now };
  return (
    part.before >= MIN_PART_BEFORE &&
    100 * part.now <= MAX_PART_PERCENT * part.before &&
    rest.before >= MIN_REST_BEFORE &&
    hasHeldUp(rest)
  );
}

/** "6 people in the last 8 weeks, and 13 in the 8 weeks before." */
function describeFall({ before, now }: Counts, singular: string, plural = `${singular}s`): string {
  const lately = now === 0 ? `No ${plural}` : counted(now, singular, plural);
  return `${lately} in the last 8 weeks, and ${before} in the 8 weeks before.`;
}

export function evidenceOfFall(
  counts: Counts,
  singular: string,
  plural?: string,
): Pick<CirclePattern, "evidence" | "measure" | "figures"> {
  return {
    evidence: describeFall(counts, singular, plural),
    measure: "count",
    figures: [
      { label: "Before", value: counts.before },
      { label: "Lately", value: counts.now },
    ],
  };
}

export function peopleWithFewer(
  what: "contacts" | "visits",
  tallies: readonly Tally[],
): CirclePattern["people"] {
  const fallOf = (tally: Tally): number => tally[what].before - tally[what].now;
  return tallies
    .filter((tally) => fallOf(tally) > 0)
    .sort((a, b) => fallOf(b) - fallOf(a))
    .map((tally) => ({
      person: faceOf(tally.bond),
      detail: describeFall(tally[what], what === "visits" ? "visit" : "contact"),
    }));
}
