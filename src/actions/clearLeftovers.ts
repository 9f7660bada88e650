import type { Services } from "@/services/services";
import { discardStagedBackup } from "./backup/discardStagedBackup";
import { sweepPhotoFiles } from "./photos/photoFiles";
import { retriedLater } from "./retriedLater";

/** Deletes every copy of the user's data that the journal no longer refers to. */
export async function clearLeftovers(services: Services): Promise<void> {
  await retriedLater(services, services.photos.clearCaches());
  await retriedLater(services, services.printer.clearCache());
  await discardStagedBackup(services);
  await retriedLater(services, sweepPhotoFiles(services));
  await retriedLater(services, services.db.purgeLog());
}
