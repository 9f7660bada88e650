import { and, eq, gte, lte, or, type SQL, sql } from "drizzle-orm";
import type { Day } from "@/domain/days";
import type { ComingItem, WaitingItem } from "@/domain/trackers";
import { builtOnce, type Select } from "./builtOnce";
import type { Tx } from "./database";
import { itemIs } from "./itemState";
import { notAtRest } from "./rest";
import { people, trackerItems, trackers } from "./schema";

/** Open items, the soonest first. None belongs to someone at rest. */
function selectWaiting(tx: Tx, where: SQL | undefined): Select<WaitingItem> {
  const { id, text, plannedOn } = trackerItems;
  const { title: trackerTitle, kind, personId } = trackers;
  return tx
    .select({ id, text, plannedOn, trackerTitle, kind, personId, personName: people.name })
    .from(trackerItems)
    .innerJoin(trackers, eq(trackers.id, trackerItems.trackerId))
    .leftJoin(people, eq(people.id, personId))
    .where(and(where, itemIs("open"), notAtRest))
    .orderBy(sql`${plannedOn} nulls last`, trackers.createdAt, trackers.id, trackerItems.position);
}

const isAhead = gte(trackerItems.plannedOn, sql.placeholder("today"));

const selectComingUp = builtOnce((tx) =>
  selectWaiting(tx, and(isAhead, lte(trackerItems.plannedOn, sql.placeholder("lastDay")))),
);

/** The items whose day is today or later: all of them, or those up to a day. */
export function listComingUp(
  tx: Tx,
  today: Day,
  lastDay: Day = Number.MAX_SAFE_INTEGER,
): Promise<ComingItem[]> {
  return selectComingUp(tx).all({ today, lastDay }) as Promise<ComingItem[]>;
}

const selectForNextTime = builtOnce((tx) => {
  const isTimely = or(eq(trackers.isForNextTime, true), isAhead);
  return selectWaiting(tx, and(eq(trackers.personId, sql.placeholder("personId")), isTimely));
});

/** What to bring up with someone: their next-time questions, and any item whose day is ahead. */
export function listNextTimeItems(tx: Tx, personId: string, today: Day): Promise<WaitingItem[]> {
  return selectForNextTime(tx).all({ personId, today });
}
