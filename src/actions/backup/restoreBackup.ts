import type { OnStep } from "@/domain/backup/steps";
import type { Services } from "@/services/services";
import { clearLeftovers } from "../clearLeftovers";
import { scrubDatabase } from "../commit";
import { withPhotoFiles } from "../photos/photoFiles";
import type { CheckedBackup } from "./checkBackup";
import { replaceJournal } from "./replaceJournal";

/** Until the commit, photos are only added or mended, so a failure or a cancel harms nothing. */
export async function restoreBackup(
  services: Services,
  { backup, photoPaths, passphraseCheck }: CheckedBackup,
  onStep?: OnStep,
): Promise<void> {
  const { staging } = services.backupFolders;
  // A photo never changes under its name, so of two copies the shorter one has lost something.
  const isWorthTaking = (path: string): boolean =>
    (staging.sizeOf(path) ?? 0) >= services.photos.sizeOf(path);
  try {
    await withPhotoFiles(async () => {
      const paths = photoPaths.filter(isWorthTaking);
      for (const [index, path] of paths.entries()) {
        onStep?.({ name: "restoring", progress: { current: index + 1, total: paths.length } });
        await staging.moveToJournal(path);
      }
      onStep?.({ name: "finishing" });
      await replaceJournal(services, backup, passphraseCheck);
    });
    await scrubDatabase(services);
  } finally {
    await clearLeftovers(services);
  }
}
