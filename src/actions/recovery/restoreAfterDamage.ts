import { isWholeJpeg, photoFilesOf } from "@/domain/backup/contents";
import type { Services } from "@/services/services";
import type { CheckedBackup } from "../backup/checkBackup";
import { restoreBackup } from "../backup/restoreBackup";

/** Restores a backup, and copies any photo that its folder lacks from those that were set aside. */
export async function restoreAfterDamage(
  services: Services,
  checked: CheckedBackup,
): Promise<void> {
  const { backupFolders, errors, setAside } = services;
  const needed = new Set(photoFilesOf(checked.backup));
  const staged = new Set(checked.photoPaths);
  for (const { paths, read } of await setAside.list()) {
    for (const path of paths.filter((one) => needed.has(one) && !staged.has(one))) {
      // Whatever damaged the database may have reached a photo too.
      const bytes = await read(path).catch(errors.report);
      if (!bytes || !isWholeJpeg(bytes)) continue;
      await backupFolders.staging.put(path, bytes);
      staged.add(path);
    }
  }
  await restoreBackup(services, { ...checked, photoPaths: [...staged] });
}
