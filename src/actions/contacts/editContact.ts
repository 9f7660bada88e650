import { isEqual } from "date-fns/isEqual";
import { min } from "date-fns/min";
import { findContact, updateContact } from "@/db/contacts";
import { type ContactDetails, contactSchema } from "@/domain/contacts";
import { dayOf } from "@/domain/days";
import { checked, existing } from "@/domain/failures";
import type { Services } from "@/services/services";
import { syncNotifications } from "../reminders/syncNotifications";
import { followContactChange } from "./followContactChange";

export async function editContact(
  services: Services,
  contactId: string,
  input: ContactDetails,
): Promise<void> {
  await services.db.write(async (tx) => {
    const saved = existing(await findContact(tx, contactId), "contact");
    const details = checked(contactSchema(dayOf(services.clock.now()), saved.at), input);
    await updateContact(tx, contactId, details);
    if (!isEqual(details.at, saved.at) || details.warmth !== saved.warmth) {
      await followContactChange(services, tx, saved.personId, min([saved.at, details.at]));
    }
  });
  await syncNotifications(services);
}
