import { findPerson, updatePerson } from "@/db/people";
import { existing } from "@/domain/failures";
import type { Services } from "@/services/services";
import { commit } from "../commit";
import { replanReminders } from "../steps/replanReminders";

/** Puts someone at rest until the user ends it. Their stage stays as it is. */
export function takeSpace(services: Services, personId: string): Promise<void> {
  return commit(services, async (change) => {
    const { tx, now } = change;
    existing(await findPerson(tx, personId), "person");
    await updatePerson(tx, personId, { isTakingSpace: true, updatedAt: now });
    await replanReminders(change, personId);
  });
}
