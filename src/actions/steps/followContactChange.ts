import { updateContactSpan } from "@/db/contacts";
import type { Tx } from "@/db/database";
import { deleteWeeksFrom } from "@/db/scores";
import { dayOf, mondayOf } from "@/domain/days";
import type { Services } from "@/services/services";
import { replanReminders } from "../reminders/replanReminders";
import { rescore } from "../scores/rescore";

/** Makes a person's last contact, score, history and reminder follow from the contacts they have. */
export async function followContactChange(
  services: Services,
  tx: Tx,
  personId: string,
  earliestTouched: Date,
): Promise<void> {
  const since = dayOf(earliestTouched);
  const today = dayOf(services.clock.now());
  await updateContactSpan(tx, personId);
  if (since < mondayOf(today)) await deleteWeeksFrom(tx, personId, since);
  await rescore(tx, since, today, personId);
  await replanReminders(services, tx, personId);
}
