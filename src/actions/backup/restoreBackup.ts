import { photoFilesOf } from "@/domain/backup/contents";
import type { OnProgress } from "@/domain/progress";
import type { Services } from "@/services/services";
import { clearLeftovers } from "../clearLeftovers";
import { withPhotoFiles } from "../photos/photoFiles";
import type { CheckedBackup } from "./checkBackup";
import { replaceJournal } from "./replaceJournal";

/** No file is overwritten, and none is deleted before the commit, so a failure harms nothing. */
export async function restoreBackup(
  services: Services,
  { backup, staged }: CheckedBackup,
  onProgress?: OnProgress,
): Promise<void> {
  try {
    await withPhotoFiles(async () => {
      const files = photoFilesOf(backup).filter(
        (path) => staged.hasPhoto(path) && !services.photos.exists(path),
      );
      for (const [index, path] of files.entries()) {
        onProgress?.({ current: index + 1, total: files.length });
        await staged.takePhoto(path);
      }
      await replaceJournal(services, backup);
    });
  } finally {
    await clearLeftovers(services);
  }
}
