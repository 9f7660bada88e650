import { insertPerson } from "@/db/people";
import { checked } from "@/domain/failures";
import { type PersonInput, personSchema } from "@/domain/people";
import type { Services } from "@/services/services";
import { commit } from "../commit";
import { replanReminders } from "../steps/replanReminders";

export function addPerson(services: Services, input: PersonInput): Promise<{ id: string }> {
  return commit(services, async (change) => {
    const { tx, now, today, newId } = change;
    const id = newId();
    await insertPerson(tx, {
      ...checked(personSchema(today), input),
      id,
      createdAt: now,
      updatedAt: now,
    });
    await replanReminders(change, id);
    return { id };
  });
}
