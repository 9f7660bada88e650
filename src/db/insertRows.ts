import { getTableColumns } from "drizzle-orm";
import type { SQLiteInsertValue, SQLiteTable } from "drizzle-orm/sqlite-core";
import type { Tx } from "./database";

const MAX_BOUND_VALUES = 32_766;

/** Inserts any number of rows, in as few statements as SQLite allows. */
export async function insertRows<Table extends SQLiteTable>(
  tx: Tx,
  table: Table,
  rows: SQLiteInsertValue<Table>[],
): Promise<void> {
  const batchSize = Math.floor(MAX_BOUND_VALUES / Object.keys(getTableColumns(table)).length);
  for (let start = 0; start < rows.length; start += batchSize) {
    await tx.insert(table).values(rows.slice(start, start + batchSize));
  }
}
