import { OPEN } from "@/domain/trackers";
import type { Services } from "@/services/services";
import { commit } from "../commit";
import { setStanding, type StandingChange } from "../steps/setStanding";

/** Marks an item as done now, or reopens one that is done or let go. */
export function tickItem(
  services: Services,
  itemId: string,
  isDone: boolean,
): Promise<StandingChange> {
  return commit(services, ({ tx, now, today }) =>
    isDone
      ? setStanding(tx, itemId, { ...OPEN, doneAt: now, doneOn: today }, ["open", "letGo"])
      : setStanding(tx, itemId, OPEN),
  );
}
