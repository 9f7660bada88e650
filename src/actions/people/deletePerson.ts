import { deletePersonRow } from "@/db/people";
import type { Services } from "@/services/services";
import { syncNotifications } from "../reminders/syncNotifications";
import { retriedLater } from "../retriedLater";

export async function deletePerson(services: Services, personId: string): Promise<void> {
  await services.db.write((tx) => deletePersonRow(tx, personId));
  await syncNotifications(services);
  await retriedLater(services.db.purgeLog());
}
