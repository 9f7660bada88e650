import { eq, type SQL } from "drizzle-orm";
import type { SQLiteColumn } from "drizzle-orm/sqlite-core";
import { isAmong } from "./isAmong";

/** One person's id, or several. Where it is left out, it means everyone. */
export type Whom = string | readonly string[];

/** Narrows a statement to these people's rows. */
export function concerns(column: SQLiteColumn, whom: Whom | undefined): SQL | undefined {
  if (whom === undefined) return undefined;
  return typeof whom === "string" ? eq(column, whom) : isAmong(column, whom);
}
