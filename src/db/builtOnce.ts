import type { Tx } from "./database";

interface Preparable<Query> {
  prepare: () => Query;
}

export type Values = Record<string, string | number>;

/** A select, to be awaited as it is or built once. */
export type Select<Row> = Promise<Row[]> & Preparable<{ all: (values: Values) => Promise<Row[]> }>;

/**
 * Drizzle takes longer to build a query than SQLite takes to run it. So one that runs with every
 * action is built once, with a `sql.placeholder` for each value.
 */
export function builtOnce<Query>(build: (tx: Tx) => Preparable<Query>): (tx: Tx) => Query {
  const built = new WeakMap<Tx, Query>();
  return (tx) => {
    const query = built.get(tx) ?? build(tx).prepare();
    built.set(tx, query);
    return query;
  };
}
