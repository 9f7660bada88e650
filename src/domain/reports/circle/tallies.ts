import type { DatedContact } from "../../contacts";
import type { Day } from "../../days";
import type { Bond } from "../bond";
import { PERIOD_DAYS } from "./pattern";

export interface Counts {
  before: number;
  now: number;
}

/** One person's contacts in the two periods. */
export interface Tally {
  bond: Bond;
  contacts: Counts;
  visits: Counts;
}

/** One person's part in a gathering. */
export interface Attendance extends Pick<DatedContact, "day" | "kind"> {
  gatheringId: string;
  personId: string;
}

export function tallyOf(bond: Bond, today: Day): Tally {
  const tally = { bond, contacts: { before: 0, now: 0 }, visits: { before: 0, now: 0 } };
  for (const contact of bond.log.contacts) {
    if (today - contact.day >= 2 * PERIOD_DAYS) break;
    add(1, contact, tally, today);
  }
  return tally;
}

/**
 * The tallies as if the largest gathering had not been. Of two as large the earlier goes, since
 * only an early one can make the present look quiet.
 */
export function withoutLargestGathering(
  tallies: readonly Tally[],
  attendances: readonly Attendance[],
  today: Day,
): Tally[] {
  const counted = new Set(tallies.map(({ bond }) => bond.id));
  const gatherings = new Map<string, Map<string, Attendance>>();
  for (const attendance of [...attendances].sort((a, b) => a.day - b.day)) {
    if (!counted.has(attendance.personId)) continue;
    const guests = gatherings.get(attendance.gatheringId) ?? new Map<string, Attendance>();
    gatherings.set(attendance.gatheringId, guests.set(attendance.personId, attendance));
  }
  const [largest] = [...gatherings.values()].sort((a, b) => b.size - a.size);

  return tallies.map((tally) => {
    const attendance = largest?.get(tally.bond.id);
    if (!attendance) return tally;
    const rest = tallyOf(tally.bond, today);
    add(-1, attendance, rest, today);
    return rest;
  });
}

function add(
  amount: number,
  { day, kind }: Pick<DatedContact, "day" | "kind">,
  tally: Tally,
  today: Day,
): void {
  const period = today - day < PERIOD_DAYS ? "now" : "before";
  tally.contacts[period] += amount;
  if (kind === "visit") tally.visits[period] += amount;
}

export function totalOf(tallies: readonly Tally[], what: "contacts" | "visits"): Counts {
  const total = { before: 0, now: 0 };
  for (const tally of tallies) {
    total.before += tally[what].before;
    total.now += tally[what].now;
  }
  return total;
}
