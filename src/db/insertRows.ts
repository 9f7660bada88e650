import { getTableColumns, sql } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import type { SQLiteTable } from "drizzle-orm/sqlite-core";
import type { Tx } from "./database";

// Small enough that the screen can be drawn between two batches.
const BATCH_ROWS = 5000;

/**
 * Inserts any number of rows. A batch is bound as one JSON value:
 * SQLite takes only 32,766 separate ones, and Drizzle is slow to build a statement with that many.
 */
export async function insertRows<Table extends SQLiteTable>(
  tx: Tx,
  table: Table,
  rows: Table["$inferInsert"][],
  onConflict: "abort" | "ignore" | "replace" = "abort",
): Promise<void> {
  const columns = Object.entries(getTableColumns(table)).filter(([field]) =>
    rows.some((row) => field in row),
  );
  const names = sql.raw(columns.map(([, column]) => toSnakeCase(column.name)).join(", "));
  const cells = sql.raw(columns.map((_, index) => `value ->> ${index}`).join(", "));
  const cellsOf = (row: Record<string, unknown>): unknown[] =>
    columns.map(([field, column]) => {
      const value: unknown = row[field] === undefined ? (column.default ?? null) : row[field];
      return value === null ? null : column.mapToDriverValue(value);
    });

  for (let start = 0; start < rows.length; start += BATCH_ROWS) {
    const batch = JSON.stringify(rows.slice(start, start + BATCH_ROWS).map(cellsOf));
    await tx.run(sql`
      insert or ${sql.raw(onConflict)} into ${table} (${names})
      select ${cells} from json_each(${batch})
    `);
  }
}
