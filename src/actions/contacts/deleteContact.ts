import { deleteContactRow, findContact } from "@/db/contacts";
import { existing } from "@/domain/failures";
import type { Services } from "@/services/services";
import { syncNotifications } from "../reminders/syncNotifications";
import { followContactChange } from "./followContactChange";

export async function deleteContact(services: Services, contactId: string): Promise<void> {
  await services.db.write(async (tx) => {
    const contact = existing(await findContact(tx, contactId), "contact");
    await deleteContactRow(tx, contactId);
    await followContactChange(services, tx, contact.personId, contact.at);
  });
  await syncNotifications(services);
}
