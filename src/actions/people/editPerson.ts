import { updatePerson } from "@/db/people";
import { dayOf } from "@/domain/days";
import { checked } from "@/domain/failures";
import { type PersonInput, personSchema } from "@/domain/people";
import type { Services } from "@/services/services";
import { replanReminders } from "../reminders/replanReminders";
import { syncNotifications } from "../reminders/syncNotifications";
import { rescore } from "../scores/rescore";
import { moveToStage } from "./moveToStage";

export async function editPerson(
  services: Services,
  personId: string,
  input: PersonInput,
): Promise<void> {
  const now = services.clock.now();
  const today = dayOf(now);
  const { stage, ...details } = checked(personSchema(today), input);
  await services.db.write(async (tx) => {
    await moveToStage(services, tx, personId, stage);
    await updatePerson(tx, personId, { ...details, updatedAt: now });
    // A new interval changes today's score, and leaves the recorded weeks alone.
    await rescore(tx, today, today, personId);
    await replanReminders(services, tx, personId);
  });
  await syncNotifications(services);
}
