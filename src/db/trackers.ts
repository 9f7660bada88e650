import { and, count, desc, eq, inArray, type SQL, sql } from "drizzle-orm";
import type { ItemState } from "@/domain/itemState";
import type {
  Completion,
  Tracker,
  TrackerCount,
  TrackerKind,
  TrackerStatus,
  TrackerWithItems,
} from "@/domain/trackers";
import { builtOnce, type Select } from "./builtOnce";
import type { Tx } from "./database";
import { itemIs } from "./itemState";
import type { Page } from "./page";
import { atRest, notAtRest } from "./rest";
import { people, trackers } from "./schema";
import { listItems } from "./trackerItems";

type NewTracker = typeof trackers.$inferInsert;

const itsPerson = eq(people.id, trackers.personId);
const itsItems = sql`from tracker_items where tracker_id = trackers.id`;
const hasOpenItem = sql`exists (select 1 ${itsItems} and ${itemIs("open")})`;
const countOf = (state: ItemState): SQL<number> =>
  sql`(select count(*) ${itsItems} and ${itemIs(state)})`;

const status = sql<TrackerStatus>`(case
  when trackers.completed_at is not null then 'complete'
  when exists (select 1 ${itsItems}) and not ${hasOpenItem} then 'closed'
  else 'inProgress'
end)`;

/**
 * In progress, complete, closed, and then those of people at rest. In each, the user's own come
 * before those that the app made, and the newest first.
 */
const ORDER = [
  atRest,
  sql`case ${status} when 'inProgress' then 1 when 'complete' then 2 else 3 end`,
  trackers.isForNextTime,
  desc(trackers.completedAt),
  desc(trackers.createdAt),
  trackers.id,
];

const completionColumns = {
  title: trackers.title,
  kind: trackers.kind,
  isForNextTime: trackers.isForNextTime,
  isAtRest: sql`${atRest}`.mapWith(Boolean),
  letGo: countOf("letGo"),
};

const trackerColumns = {
  ...completionColumns,
  id: trackers.id,
  personId: trackers.personId,
  personName: people.name,
  status,
  done: countOf("done"),
  total: sql<number>`${countOf("done")} + ${countOf("open")}`,
  lastDoneOn: sql<number | null>`(select max(done_on) ${itsItems})`,
  nextItem: sql`(
    select json_object('id', id, 'text', text, 'plannedOn', planned_on)
    ${itsItems} and ${itemIs("open")} order by position limit 1
  )`.mapWith((json: string) => JSON.parse(json) as Tracker["nextItem"]),
};

function selectTrackers(tx: Tx, where: SQL): Select<Tracker> {
  return tx
    .select(trackerColumns)
    .from(trackers)
    .leftJoin(people, itsPerson)
    .where(where)
    .orderBy(...ORDER);
}

const selectTheirs = builtOnce((tx) =>
  selectTrackers(tx, eq(trackers.personId, sql.placeholder("personId"))),
);

export function listTrackers(tx: Tx, personId: string): Promise<Tracker[]> {
  return selectTheirs(tx).all({ personId });
}

/** The page is chosen first, so that progress is counted only for the trackers on it. */
export function listTrackerPage(tx: Tx, page: Page, kind?: TrackerKind): Promise<Tracker[]> {
  const ids = tx
    .select({ id: trackers.id })
    .from(trackers)
    .leftJoin(people, itsPerson)
    .where(kind && eq(trackers.kind, kind))
    .orderBy(...ORDER)
    .limit(page.limit)
    .offset(page.offset);
  return selectTrackers(tx, inArray(trackers.id, ids));
}

/** The trackers of people at rest count in no figure. */
export function countTrackers(tx: Tx): Promise<TrackerCount[]> {
  return tx
    .select({
      kind: trackers.kind,
      status,
      trackers: count(),
      openItems: sql<number>`sum(${countOf("open")})`,
    })
    .from(trackers)
    .leftJoin(people, itsPerson)
    .where(notAtRest)
    .groupBy(trackers.kind, status);
}

export async function hasTrackers(tx: Tx): Promise<boolean> {
  return (await tx.select({ id: trackers.id }).from(trackers).limit(1)).length > 0;
}

export async function findTracker(tx: Tx, id: string): Promise<Tracker | undefined> {
  const [tracker] = await selectTrackers(tx, eq(trackers.id, id));
  return tracker;
}

export async function findNextTimeTrackerId(tx: Tx, personId: string): Promise<string | undefined> {
  const tracker = await tx
    .select({ id: trackers.id })
    .from(trackers)
    .where(and(eq(trackers.personId, personId), eq(trackers.isForNextTime, true)))
    .get();
  return tracker?.id;
}

export async function findTrackerWithItems(
  tx: Tx,
  id: string,
): Promise<TrackerWithItems | undefined> {
  const tracker = await findTracker(tx, id);
  return tracker && { ...tracker, items: await listItems(tx, id) };
}

interface CompletionCheck extends Completion {
  storedAt: Date | null;
  /** When its items say that it became complete: at its latest tick, once none is open. */
  dueAt: Date | null;
}

const completesAt = sql`case when not ${hasOpenItem} then (select max(done_at) ${itsItems}) end`;

const selectCompletion = builtOnce((tx) =>
  tx
    .select({
      ...completionColumns,
      storedAt: trackers.completedAt,
      dueAt: completesAt.mapWith(trackers.completedAt),
    })
    .from(trackers)
    .leftJoin(people, itsPerson)
    .where(eq(trackers.id, sql.placeholder("id"))),
);

export function checkCompletion(tx: Tx, id: string): Promise<CompletionCheck | undefined> {
  return selectCompletion(tx).get({ id });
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
