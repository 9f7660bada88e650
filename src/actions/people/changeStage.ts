import type { Stage } from "@/domain/people";
import type { Services } from "@/services/services";
import { commit } from "../commit";
import { moveToStage } from "../steps/moveToStage";

export function changeStage(services: Services, personId: string, stage: Stage): Promise<void> {
  return commit(services, (change) => moveToStage(change, personId, stage));
}
