import { isWholeJpeg } from "@/domain/backup/contents";
import type { OnStep } from "@/domain/backup/steps";
import type { Services } from "@/services/services";
import { clearLeftovers } from "../clearLeftovers";
import { scrubDatabase } from "../commit";
import { syncNotifications } from "../notifications/syncNotifications";
import { withPhotoFiles } from "../photos/photoFiles";
import type { CheckedBackup } from "./checkBackup";
import { replaceJournal } from "./replaceJournal";

/** Until the commit, photos are only added or mended, so a failure or a cancel harms nothing. */
export async function restoreBackup(
  services: Services,
  { backup, photoPaths, passphraseCheck }: CheckedBackup,
  onStep?: OnStep,
): Promise<void> {
  try {
    await withPhotoFiles(async () => {
      for (const [index, path] of photoPaths.entries()) {
        onStep?.({ name: "restoring", progress: { current: index + 1, total: photoPaths.length } });
        if (await isWorthTaking(services, path))
          await services.backupFolders.staging.moveToJournal(path);
      }
      onStep?.({ name: "finishing" });
      await replaceJournal(services, backup, passphraseCheck);
    });
    // A commit waits only briefly for this, and a restore can change every notification.
    await syncNotifications(services);
    await scrubDatabase(services);
  } finally {
    await clearLeftovers(services);
  }
}

/** A photo never changes under its name, so of two that look whole the shorter has lost something. */
async function isWorthTaking({ backupFolders, photos }: Services, path: string): Promise<boolean> {
  const isShorter = (backupFolders.staging.sizeOf(path) ?? 0) < photos.sizeOf(path);
  return !isShorter || !isWholeJpeg(await photos.read(path));
}
