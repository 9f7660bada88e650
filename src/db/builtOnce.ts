import type { Tx } from "./database";

export interface Preparable<Query> {
  prepare: () => Query;
}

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
