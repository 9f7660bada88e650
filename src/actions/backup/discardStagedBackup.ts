import type { Services } from "@/services/services";
import { withPhotoFiles } from "../photos/photoFiles";
import { retriedLater } from "../retriedLater";

/** It waits its turn, so it never takes the photos from under a restore that is running. */
export function discardStagedBackup(services: Services): Promise<void> {
  return retriedLater(services, withPhotoFiles(services.backupFolders.staging.clear));
}
