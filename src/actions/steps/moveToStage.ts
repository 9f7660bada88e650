import type { Tx } from "@/db/database";
import { findPerson, insertStageChange, updatePerson } from "@/db/people";
import { existing } from "@/domain/failures";
import type { Stage } from "@/domain/people";
import type { Services } from "@/services/services";

/** The one way that a stage changes, so that every change is on record. Replan reminders after. */
export async function moveToStage(
  services: Services,
  tx: Tx,
  personId: string,
  to: Stage,
): Promise<void> {
  const { stage: from } = existing(await findPerson(tx, personId), "person");
  if (from === to) return;
  const at = services.clock.now();
  await updatePerson(tx, personId, { stage: to, updatedAt: at });
  await insertStageChange(tx, { id: services.newId(), personId, from, to, at });
}
