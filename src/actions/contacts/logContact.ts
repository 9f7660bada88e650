import { insertContact } from "@/db/contacts";
import { type ContactDetails, contactSchema } from "@/domain/contacts";
import { dayOf } from "@/domain/days";
import { checked } from "@/domain/failures";
import type { Completion } from "@/domain/trackers";
import type { Services } from "@/services/services";
import { syncNotifications } from "../reminders/syncNotifications";
import { tickAtContact } from "../trackers/tickAtContact";
import { followContactChange } from "./followContactChange";

/** `doneItemIds` are tracker items that were said or shared during this contact. */
export async function logContact(
  services: Services,
  personId: string,
  input: ContactDetails,
  doneItemIds: string[] = [],
): Promise<{ id: string; completions: Completion[] }> {
  const details = checked(contactSchema(dayOf(services.clock.now())), input);
  const id = services.newId();
  const completions = await services.db.write(async (tx) => {
    await insertContact(tx, { ...details, id, personId });
    await followContactChange(services, tx, personId, details.at);
    return tickAtContact(tx, personId, doneItemIds, details.at);
  });
  await syncNotifications(services);
  return { id, completions };
}
