import { type Day, DAYS_IN_WEEK } from "../days";
import { type Bond, contactsInLast, type Face, faceOf, isAtRest } from "./bond";

export interface Week {
  /** Everyone who was reached, at rest or not. */
  reached: number;
  /** Those who may be pictured, the latest first. */
  faces: Face[];
}

export function lastSevenDays(bonds: readonly Bond[], today: Day): Week {
  const reached = bonds.filter(({ log }) => contactsInLast(DAYS_IN_WEEK, log, today) > 0);
  const lastDayOf = ({ log }: Bond): Day => log.contacts[0]?.day ?? 0;
  return {
    reached: reached.length,
    faces: reached
      .filter((bond) => !isAtRest(bond))
      .sort((a, b) => lastDayOf(b) - lastDayOf(a))
      .map(faceOf),
  };
}
