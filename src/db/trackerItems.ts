import { and, desc, eq, getTableColumns, gte, isNull, sql } from "drizzle-orm";
import type { TrackerItem, TrackerKind } from "@/domain/trackers";
import type { Tx } from "./database";
import { insertRows } from "./insertRows";
import { isAmong } from "./isAmong";
import { trackerItems, trackers } from "./schema";

export function listItems(tx: Tx, trackerId: string): Promise<TrackerItem[]> {
  return tx
    .select()
    .from(trackerItems)
    .where(eq(trackerItems.trackerId, trackerId))
    .orderBy(trackerItems.position);
}

type ItemOfKind = TrackerItem & { kind: TrackerKind };

/** The items in all of a person's trackers. */
export function listItemsFor(tx: Tx, personId: string): Promise<ItemOfKind[]> {
  return tx
    .select({ ...getTableColumns(trackerItems), kind: trackers.kind })
    .from(trackers)
    .innerJoin(trackerItems, eq(trackerItems.trackerId, trackers.id))
    .where(eq(trackers.personId, personId))
    .orderBy(desc(trackers.createdAt), trackers.id, trackerItems.position);
}

export async function listOpenItemsFor(tx: Tx, personId: string): Promise<ItemOfKind[]> {
  return (await listItemsFor(tx, personId)).filter((item) => item.doneAt === null);
}

export async function countOpenItems(tx: Tx): Promise<number> {
  return await tx.$count(trackerItems, isNull(trackerItems.doneAt));
}

export function findItem(tx: Tx, id: string): Promise<TrackerItem | undefined> {
  return tx.select().from(trackerItems).where(eq(trackerItems.id, id)).get();
}

export async function updateItems(
  tx: Tx,
  ids: string[],
  changes: Partial<TrackerItem>,
): Promise<void> {
  await tx.update(trackerItems).set(changes).where(isAmong(trackerItems.id, ids));
}

export function appendItems(tx: Tx, items: TrackerItem[]): Promise<void> {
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
