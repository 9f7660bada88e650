import { findPerson, updatePerson } from "@/db/people";
import { existing } from "@/domain/failures";
import type { Services } from "@/services/services";
import { commit } from "../commit";
import { replanReminders } from "../steps/replanReminders";

/** Their reminder then counts from today. */
export function endSpace(services: Services, personId: string): Promise<void> {
  return commit(services, async (change) => {
    const { tx, now, today } = change;
    if (!existing(await findPerson(tx, personId), "person").isTakingSpace) return;
    await updatePerson(tx, personId, {
      isTakingSpace: false,
      spaceEndedAt: now,
      spaceEndedOn: today,
      updatedAt: now,
    });
    await replanReminders(change, personId);
  });
}
