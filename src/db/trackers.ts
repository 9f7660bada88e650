import { count, desc, eq, inArray, type SQL, sql } from "drizzle-orm";
import type { Tracker, TrackerCount, TrackerKind, TrackerWithItems } from "@/domain/trackers";
import type { Tx } from "./database";
import type { Page } from "./page";
import { people, trackers } from "./schema";
import { listItems } from "./trackerItems";

type NewTracker = typeof trackers.$inferInsert;

/** Those in progress first, and the newest first. */
const ORDER = [
  sql`${trackers.completedAt} desc nulls first`,
  desc(trackers.createdAt),
  trackers.id,
];

const progress = {
  total: sql<number>`(select count(*) from tracker_items where tracker_id = trackers.id)`,
  done: sql<number>`(select count(done_at) from tracker_items where tracker_id = trackers.id)`,
  lastDoneAt: sql`(select max(done_at) from tracker_items where tracker_id = trackers.id)`.mapWith(
    trackers.completedAt,
  ),
  lastDoneOn: sql<
    number | null
  >`(select max(done_on) from tracker_items where tracker_id = trackers.id)`,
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
    .orderBy(...ORDER);
}

export function listTrackers(tx: Tx, personId: string): Promise<Tracker[]> {
  return selectTrackers(tx, eq(trackers.personId, personId));
}

/** The page is chosen first, so that progress is counted only for the trackers on it. */
export function listTrackerPage(tx: Tx, page: Page, kind?: TrackerKind): Promise<Tracker[]> {
  const ids = tx
    .select({ id: trackers.id })
    .from(trackers)
    .where(kind && eq(trackers.kind, kind))
    .orderBy(...ORDER)
    .limit(page.limit)
    .offset(page.offset);
  return selectTrackers(tx, inArray(trackers.id, ids));
}

/** A kind with no trackers is left out. */
export function countTrackers(tx: Tx): Promise<TrackerCount[]> {
  const complete = count(trackers.completedAt);
  return tx
    .select({ kind: trackers.kind, complete, inProgress: sql<number>`count(*) - ${complete}` })
    .from(trackers)
    .groupBy(trackers.kind);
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
