import { deletePersonRow } from "@/db/people";
import { listPhotos } from "@/db/photos";
import type { Services } from "@/services/services";
import { deleteWithFiles } from "../photos/photoFiles";
import { syncNotifications } from "../reminders/syncNotifications";
import { retriedLater } from "../retriedLater";

export async function deletePerson(services: Services, personId: string): Promise<void> {
  await deleteWithFiles(services, async (tx) => {
    const photos = await listPhotos(tx, personId);
    await deletePersonRow(tx, personId);
    return photos;
  });
  await syncNotifications(services);
  await retriedLater(services.db.purgeLog());
}
