import { insertPerson } from "@/db/people";
import type { Day } from "@/domain/days";
import { checked } from "@/domain/failures";
import { type PersonInput, personSchema } from "@/domain/people";
import type { Services } from "@/services/services";
import { commit } from "../commit";
import { recordLastInTouch } from "../steps/recordLastInTouch";
import { replanReminders } from "../steps/replanReminders";

export function addPerson(
  services: Services,
  input: PersonInput,
  lastInTouch: Day | null = null,
): Promise<{ id: string }> {
  return commit(services, async (change) => {
    const { tx, now, today, newId } = change;
    const id = newId();
    await insertPerson(tx, {
      ...checked(personSchema(today), input),
      id,
      createdAt: now,
      updatedAt: now,
    });
    if (lastInTouch === null) await replanReminders(change, id);
    else await recordLastInTouch(change, id, lastInTouch);
    return { id };
  });
}
