import { findPerson, updatePerson } from "@/db/people";
import { deleteStageChange, findSuggestion, listStageChanges } from "@/db/reports";
import { existing, Refusal } from "@/domain/failures";
import type { Stage } from "@/domain/people";
import type { Services } from "@/services/services";
import { commit } from "../commit";
import { moveToStage } from "../steps/moveToStage";

/** Returns the stage change's id, for `undoConfirm`. */
export function confirmSuggestion(
  services: Services,
  personId: string,
  stage: Stage,
): Promise<string> {
  return commit(services, async (change) => {
    const { tx, today } = change;
    const suggestion = await findSuggestion(tx, personId, today);
    if (suggestion?.stage !== stage) throw new Refusal("This move is no longer suggested.");
    await moveToStage(change, personId, stage);
    const [move] = await listStageChanges(tx, personId);
    return existing(move, "move").id;
  });
}

/** Takes the move off the record, so that it leaves no mark on the chart and holds nothing back. */
export function undoConfirm(services: Services, personId: string, moveId: string): Promise<void> {
  return commit(services, async ({ tx, now }) => {
    existing(await findPerson(tx, personId), "person");
    const [move] = await listStageChanges(tx, personId);
    if (move?.id !== moveId)
      throw new Refusal("The stage has changed again since, so it stays as it is.");
    await deleteStageChange(tx, moveId);
    await updatePerson(tx, personId, { stage: move.from, updatedAt: now });
  });
}
