import { insertPerson } from "@/db/people";
import { dayOf } from "@/domain/days";
import { checked } from "@/domain/failures";
import { type PersonInput, personSchema } from "@/domain/people";
import type { Services } from "@/services/services";
import { replanReminders } from "../reminders/replanReminders";
import { syncNotifications } from "../reminders/syncNotifications";

export async function addPerson(services: Services, input: PersonInput): Promise<{ id: string }> {
  const now = services.clock.now();
  const details = checked(personSchema(dayOf(now)), input);
  const id = services.newId();
  await services.db.write(async (tx) => {
    await insertPerson(tx, { ...details, id, createdAt: now, updatedAt: now });
    await replanReminders(services, tx, id);
  });
  await syncNotifications(services);
  return { id };
}
