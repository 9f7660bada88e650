import { findPerson, insertStageChange, updatePerson } from "@/db/people";
import { existing } from "@/domain/failures";
import type { Stage } from "@/domain/people";
import type { Change } from "./change";
import { replanReminders } from "./replanReminders";

/** The one way that a stage changes, so that every change is on record. */
export async function moveToStage(change: Change, personId: string, to: Stage): Promise<void> {
  const { tx, now, today, newId } = change;
  const { stage: from } = existing(await findPerson(tx, personId), "person");
  if (from === to) return;
  await updatePerson(tx, personId, { stage: to, updatedAt: now });
  await insertStageChange(tx, { id: newId(), personId, from, to, at: now, day: today });
  await replanReminders(change, personId);
}
