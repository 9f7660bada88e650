import { and, desc, eq, getTableColumns, gte, type SQL, sql } from "drizzle-orm";
import type { ItemState } from "@/domain/itemState";
import type { ListedItem, TrackerItem, TrackerKind } from "@/domain/trackers";
import type { Tx } from "./database";
import { insertRows } from "./insertRows";
import { isAmong } from "./isAmong";
import { itemIs } from "./itemState";
import { trackerItems, trackers } from "./schema";

const NOTE_START_LENGTH = 200;

export function listItems(tx: Tx, trackerId: string): Promise<ListedItem[]> {
  const { id, text, plannedOn, doneOn, outcome, letGoOn, letGoReason } = trackerItems;
  const noteStart = sql<string>`substr(private_note, 1, ${NOTE_START_LENGTH})`;
  return tx
    .select({ id, text, plannedOn, doneOn, outcome, letGoOn, letGoReason, noteStart })
    .from(trackerItems)
    .where(eq(trackerItems.trackerId, trackerId))
    .orderBy(trackerItems.position);
}

type ItemOfKind = TrackerItem & { kind: TrackerKind; isForNextTime: boolean };

/** The items in all of a person's trackers, or only those in one state. */
export function listItemsFor(tx: Tx, personId: string, state?: ItemState): Promise<ItemOfKind[]> {
  const { kind, isForNextTime } = trackers;
  return tx
    .select({ ...getTableColumns(trackerItems), kind, isForNextTime })
    .from(trackers)
    .innerJoin(trackerItems, eq(trackerItems.trackerId, trackers.id))
    .where(and(eq(trackers.personId, personId), state && itemIs(state)))
    .orderBy(desc(isForNextTime), desc(trackers.createdAt), trackers.id, trackerItems.position);
}

export function listOpenItemsFor(tx: Tx, personId: string): Promise<ItemOfKind[]> {
  return listItemsFor(tx, personId, "open");
}

/** How many items were ticked in these contacts, and still follow their day. */
export async function countTickedIn(tx: Tx, contactIds: readonly string[]): Promise<number> {
  return await tx.$count(trackerItems, isAmong(trackerItems.contactId, contactIds));
}

export function findItem(tx: Tx, id: string): Promise<TrackerItem | undefined> {
  return tx.select().from(trackerItems).where(eq(trackerItems.id, id)).get();
}

type Changes = Partial<TrackerItem>;
type Changed = Promise<Pick<TrackerItem, "id" | "trackerId" | "letGoReason">[]>;

function updateWhere(tx: Tx, where: SQL | undefined, changes: Changes): Changed {
  const { id, trackerId, letGoReason } = trackerItems;
  return tx
    .update(trackerItems)
    .set(changes)
    .where(where)
    .returning({ id, trackerId, letGoReason });
}

/** Changes these items, or only those of them that are in one state. */
export function updateItems(tx: Tx, ids: string[], changes: Changes, state?: ItemState): Changed {
  return updateWhere(tx, and(isAmong(trackerItems.id, ids), state && itemIs(state)), changes);
}

export function updateOpenItems(tx: Tx, trackerId: string, changes: Changes): Changed {
  return updateWhere(tx, and(eq(trackerItems.trackerId, trackerId), itemIs("open")), changes);
}

export function updateTickedIn(tx: Tx, contactIds: readonly string[], changes: Changes): Changed {
  return updateWhere(tx, isAmong(trackerItems.contactId, contactIds), changes);
}

export function insertItems(tx: Tx, items: TrackerItem[]): Promise<void> {
  return insertRows(tx, trackerItems, items);
}

/** Inserts an item at its position, moving later ones down. */
export async function putItemIn(tx: Tx, item: TrackerItem): Promise<void> {
  await shiftFrom(tx, item, 1);
  await tx.insert(trackerItems).values(item);
}

/** Deletes an item, and closes the gap. */
export async function takeItemOut(tx: Tx, item: TrackerItem): Promise<void> {
  await tx.delete(trackerItems).where(eq(trackerItems.id, item.id));
  await shiftFrom(tx, item, -1);
}

async function shiftFrom(
  tx: Tx,
  { trackerId, position }: TrackerItem,
  places: number,
): Promise<void> {
  await tx
    .update(trackerItems)
    .set({ position: sql`position + ${places}` })
    .where(and(eq(trackerItems.trackerId, trackerId), gte(trackerItems.position, position)));
}
