export type ItemState = "open" | "done" | "letGo";

/** The two days that decide it, as an item or an archive's copy of one holds them. */
interface Closings {
  doneOn: number | string | null;
  letGoOn: number | string | null;
}

/** `db/itemState.ts` says the same in SQL. No item is ever both done and let go. */
export function itemState({ doneOn, letGoOn }: Closings): ItemState {
  if (doneOn !== null) return "done";
  return letGoOn === null ? "open" : "letGo";
}
