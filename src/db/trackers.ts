import { desc, eq, type SQL, sql } from "drizzle-orm";
import type { Tracker, TrackerWithItems } from "@/domain/trackers";
import type { Tx } from "./database";
import { people, trackers } from "./schema";
import { listItems } from "./trackerItems";

type NewTracker = typeof trackers.$inferInsert;

const progress = {
  total: sql<number>`(select count(*) from tracker_items where tracker_id = trackers.id)`,
  done: sql<number>`(select count(done_at) from tracker_items where tracker_id = trackers.id)`,
  nextItem: sql`(
    select json_object('id', id, 'text', text) from tracker_items
    where tracker_id = trackers.id and done_at is null order by position limit 1
  )`.mapWith((json: string) => JSON.parse(json) as Tracker["nextItem"]),
};

function selectTrackers(tx: Tx, where: SQL | undefined): Promise<Tracker[]> {
  const { id, title, kind, personId, completedAt } = trackers;
  return tx
    .select({ id, title, kind, personId, completedAt, personName: people.name, ...progress })
    .from(trackers)
    .leftJoin(people, eq(people.id, personId))
    .where(where)
    .orderBy(sql`${completedAt} desc nulls first`, desc(trackers.createdAt));
}

/** One person's trackers, or all of them: those in progress first, and the newest first. */
export function listTrackers(tx: Tx, personId?: string): Promise<Tracker[]> {
  return selectTrackers(tx, personId === undefined ? undefined : eq(trackers.personId, personId));
}

export async function findTracker(tx: Tx, id: string): Promise<Tracker | undefined> {
  const [tracker] = await selectTrackers(tx, eq(trackers.id, id));
  return tracker;
}

export async function findTrackerWithItems(
  tx: Tx,
  id: string,
): Promise<TrackerWithItems | undefined> {
  const tracker = await findTracker(tx, id);
  return tracker && { ...tracker, items: await listItems(tx, id) };
}

export async function insertTracker(tx: Tx, tracker: NewTracker): Promise<void> {
  await tx.insert(trackers).values(tracker);
}

export async function updateTracker(
  tx: Tx,
  id: string,
  changes: Partial<NewTracker>,
): Promise<void> {
  await tx.update(trackers).set(changes).where(eq(trackers.id, id));
}

export async function deleteTrackerRow(tx: Tx, id: string): Promise<void> {
  await tx.delete(trackers).where(eq(trackers.id, id));
}
