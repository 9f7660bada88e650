import { insertContact } from "@/db/contacts";
import { findPerson } from "@/db/people";
import { type ContactDetails, contactSchema } from "@/domain/contacts";
import { dayOf } from "@/domain/days";
import { checked, existing } from "@/domain/failures";
import type { Services } from "@/services/services";
import { syncNotifications } from "../reminders/syncNotifications";
import { followContactChange } from "./followContactChange";

export async function logContact(
  services: Services,
  personId: string,
  input: ContactDetails,
): Promise<{ id: string }> {
  const details = checked(contactSchema(dayOf(services.clock.now())), input);
  const id = services.newId();
  await services.db.write(async (tx) => {
    existing(await findPerson(tx, personId), "person");
    await insertContact(tx, { ...details, id, personId });
    await followContactChange(services, tx, personId, details.at);
  });
  await syncNotifications(services);
  return { id };
}
