import { updateDeviceState } from "@/db/deviceState";
import { readRecords } from "@/db/records";
import { readSettings } from "@/db/settings";
import { type BackupContents, contentsOf, photoFilesOf } from "@/domain/backup/contents";
import { backupFolderName, refuseIfTooLarge, writeJournalFile } from "@/domain/backup/journalFile";
import { isStorageFull, Refusal } from "@/domain/failures";
import type { OnProgress } from "@/domain/progress";
import { preferencesSchema } from "@/domain/settings";
import type { BackupWriter, PickedFolder } from "@/services/backupFolders";
import type { Services } from "@/services/services";
import { commitQuietly } from "../commitQuietly";
import { withPhotoFiles } from "../photos/photoFiles";

export async function saveBackup(
  services: Services,
  place: PickedFolder,
  onProgress?: OnProgress,
): Promise<BackupContents> {
  const savedAt = services.clock.now();
  let writer: BackupWriter | undefined;
  try {
    writer = await place.createBackup(backupFolderName(savedAt));
    const contents = await writeBackup(services, writer, savedAt, onProgress);
    // The backup is whole and stays, even on a phone too full to note its date.
    await Promise.allSettled([
      commitQuietly(services, ({ tx }) => updateDeviceState(tx, { lastBackupAt: savedAt })),
    ]);
    return contents;
  } catch (cause) {
    // If the folder cannot be removed either, the first failure is the one to report.
    await Promise.allSettled([writer?.abandon()]);
    if (cause instanceof Refusal) throw cause;
    const problem = isStorageFull(cause)
      ? "that folder has no room for it"
      : "a file could not be copied to that folder";
    throw new Refusal(`No backup was saved: ${problem}. Try another place.`, { cause });
  }
}

function writeBackup(
  { db, photos }: Services,
  writer: BackupWriter,
  savedAt: Date,
  onProgress?: OnProgress,
): Promise<BackupContents> {
  return withPhotoFiles(async () => {
    const backup = await db.read(async (tx) => ({
      savedAt,
      settings: preferencesSchema.parse(await readSettings(tx)),
      ...(await readRecords(tx)),
    }));
    const files = photoFilesOf(backup).filter(photos.exists);
    for (const [index, path] of files.entries()) {
      onProgress?.({ current: index + 1, total: files.length });
      await writer.addPhoto(path);
    }
    // Written last, so that a backup that was interrupted never looks whole.
    refuseIfTooLarge(await writer.writeJournal(writeJournalFile(backup)));
    const copied = new Set(files);
    return contentsOf(backup, (path) => copied.has(path));
  });
}
