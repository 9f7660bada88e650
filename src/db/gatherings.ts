import type { Tx } from "./database";
import { isAmong } from "./isAmong";
import { people } from "./schema";

export function countPeopleAmong(tx: Tx, personIds: readonly string[]): Promise<number> {
  return tx.$count(people, isAmong(people.id, personIds));
}
