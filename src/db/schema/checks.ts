import { type SQL, sql } from "drizzle-orm";
import type { SQLiteColumn } from "drizzle-orm/sqlite-core";

// A CHECK cannot bind parameters, so these write their constants into the SQL.

export function isOneOf(column: SQLiteColumn, values: readonly string[]): SQL {
  return sql`${column} in (${sql.raw(values.map((value) => `'${value}'`).join(", "))})`;
}

export function isBetween(value: SQLiteColumn | SQL, min: number, max: number): SQL {
  return sql`${value} between ${sql.raw(`${min} and ${max}`)}`;
}

export function hasLength(column: SQLiteColumn, min: number, max: number): SQL {
  return isBetween(sql`length(${column})`, min, max);
}
