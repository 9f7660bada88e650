import { eq, type SQL, sql } from "drizzle-orm";
import type { SQLiteColumn } from "drizzle-orm/sqlite-core";
import { builtOnce, type Select, type Values } from "./builtOnce";
import type { Tx } from "./database";
import { isAmong } from "./isAmong";

/** One person's id, or several. Where it is left out, it means everyone. */
export type Whom = string | readonly string[];

/** Narrows a statement to these people's rows. */
export function concerns(column: SQLiteColumn, whom: Whom | undefined): SQL | undefined {
  if (whom === undefined) return undefined;
  return typeof whom === "string" ? eq(column, whom) : isAmong(column, whom);
}

/** Like `builtOnce`, for a select that is run for some people or for everyone. */
export function builtForWhom<Row>(
  personId: SQLiteColumn,
  build: (tx: Tx, isConcerned?: SQL) => Select<Row>,
): (tx: Tx, whom: Whom | undefined, values: Values) => Promise<Row[]> {
  const isListed = sql`${personId} in (select value from json_each(${sql.placeholder("whom")}))`;
  const forSome = builtOnce((tx) => build(tx, isListed));
  const forEveryone = builtOnce(build);
  return (tx, whom, values) =>
    whom === undefined
      ? forEveryone(tx).all(values)
      : forSome(tx).all({ ...values, whom: JSON.stringify([whom].flat()) });
}
