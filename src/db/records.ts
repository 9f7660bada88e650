import { getTableColumns, sql } from "drizzle-orm";
import type { SQLiteTable } from "drizzle-orm/sqlite-core";
import { LIST_NAMES, type ListName, RECORDS, type Records } from "@/domain/backup/format";
import type { Tx } from "./database";
import { insertRows } from "./insertRows";
import * as schema from "./schema";

export const TABLES = { ...schema, contacts: schema.interactions } satisfies Record<
  ListName,
  SQLiteTable
>;

export type Rows = { [Name in ListName]: (typeof TABLES)[Name]["$inferInsert"][] };

/** Every record, in the order that it was written, with the fields that a backup holds. */
export async function readRecords(tx: Tx): Promise<Records> {
  const lists = [];
  for (const name of LIST_NAMES) {
    const table: SQLiteTable = TABLES[name];
    const columns = Object.entries(getTableColumns(table)).filter(
      ([field]) => field in RECORDS[name].shape,
    );
    lists.push([
      name,
      await tx
        .select(Object.fromEntries(columns))
        .from(table)
        .orderBy(sql`rowid`),
    ]);
  }
  return Object.fromEntries(lists) as Records;
}

export async function insertRecords(tx: Tx, rows: Rows): Promise<void> {
  // A person and their cover photo refer to each other, so no order of tables would do.
  await tx.run(sql`pragma defer_foreign_keys = on`);
  for (const name of LIST_NAMES) await insertRows<SQLiteTable>(tx, TABLES[name], rows[name]);
}

/** Deletes every record but the settings. All other tables cascade from these. */
export async function clearRecords(tx: Tx): Promise<void> {
  await tx.delete(schema.hiddenPatterns);
  await tx.delete(schema.archives);
  await tx.delete(schema.trackers);
  await tx.delete(schema.people);
}
