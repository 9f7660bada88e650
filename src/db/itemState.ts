import { type SQL, sql } from "drizzle-orm";
import type { ItemState } from "@/domain/itemState";

/** `itemState` as a condition. `table` is the name that `tracker_items` has in the statement. */
export function itemIs(state: ItemState, table: "tracker_items" | "item" = "tracker_items"): SQL {
  // `done_at` is set whenever `done_on` is, and the index of a tracker's items holds it.
  const conditions: Record<ItemState, string> = {
    open: `${table}.done_at is null and ${table}.let_go_on is null`,
    done: `${table}.done_at is not null`,
    letGo: `${table}.let_go_on is not null`,
  };
  return sql.raw(`(${conditions[state]})`);
}
