import { OPEN } from "@/domain/trackers";
import type { Services } from "@/services/services";
import { commit } from "../commit";
import { setStanding, type StandingChange } from "../steps/setStanding";

export function letItemGo(services: Services, itemId: string): Promise<StandingChange> {
  return commit(services, ({ tx, today }) =>
    setStanding(tx, itemId, { ...OPEN, letGoOn: today }, ["open"]),
  );
}
