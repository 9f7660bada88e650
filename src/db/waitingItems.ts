import { and, eq, gte, lte, or, type SQL, sql } from "drizzle-orm";
import type { Day } from "@/domain/days";
import type { ComingItem, WaitingItem } from "@/domain/trackers";
import type { Tx } from "./database";
import { itemIs } from "./itemState";
import { notAtRest } from "./rest";
import { people, trackerItems, trackers } from "./schema";

/** Open items, the soonest first. None belongs to someone at rest. */
function listWaiting(tx: Tx, where: SQL | undefined): Promise<WaitingItem[]> {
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

/** The items whose day is today or later: at most `days` ahead, if that is given. */
export function listComingUp(tx: Tx, today: Day, days?: number): Promise<ComingItem[]> {
  const { plannedOn } = trackerItems;
  const isNear = days === undefined ? undefined : lte(plannedOn, today + days);
  return listWaiting(tx, and(gte(plannedOn, today), isNear)) as Promise<ComingItem[]>;
}

/** What to bring up with someone: their next-time questions, and any item whose day is ahead. */
export function listNextTimeItems(tx: Tx, personId: string, today: Day): Promise<WaitingItem[]> {
  const isTimely = or(eq(trackers.isForNextTime, true), gte(trackerItems.plannedOn, today));
  return listWaiting(tx, and(eq(trackers.personId, personId), isTimely));
}
