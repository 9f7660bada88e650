import type { Standing } from "@/domain/trackers";
import type { Services } from "@/services/services";
import { commit } from "../commit";
import { setStanding, type StandingChange } from "../steps/setStanding";
import { refreshStanding } from "../steps/tickAtContact";

/** Undoes a tick, an untick, a letting go or a reopening. */
export function restoreStanding(
  services: Services,
  itemId: string,
  earlier: Standing,
): Promise<StandingChange> {
  return commit(services, async ({ tx }) =>
    setStanding(tx, itemId, await refreshStanding(tx, earlier)),
  );
}
