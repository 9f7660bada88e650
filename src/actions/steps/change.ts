import type { Tx } from "@/db/database";
import type { Day } from "@/domain/days";

/** All that work inside a transaction gets. It has no `db`, where a second call would wait for ever. */
export interface Change {
  tx: Tx;
  now: Date;
  today: Day;
  newId: () => string;
}
