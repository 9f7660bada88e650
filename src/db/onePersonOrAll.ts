import { type Column, eq, type SQL } from "drizzle-orm";

/** Narrows a statement to one person's rows. Without an id, it covers everyone. */
export function onePersonOrAll(column: Column, personId: string | undefined): SQL | undefined {
  return personId === undefined ? undefined : eq(column, personId);
}
