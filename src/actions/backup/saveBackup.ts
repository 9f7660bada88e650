import { updateDeviceState } from "@/db/deviceState";
import { savePassphraseCheck } from "@/db/passphraseCheck";
import type { BackupContents } from "@/domain/backup/contents";
import { DamagedBackup } from "@/domain/backup/damage";
import { backupFolderName } from "@/domain/backup/folderName";
import type { OnStep } from "@/domain/backup/steps";
import { isStorageFull, Refusal } from "@/domain/failures";
import type { FolderWriter, PickedFolder } from "@/services/backupFolders";
import type { Services } from "@/services/services";
import { commitQuietly } from "../commitQuietly";
import { withPhotoFiles } from "../photos/photoFiles";
import type { BackupKey } from "./backupKey";
import { writeBackup } from "./writeBackup";

/** Saves a backup that is sealed with the key, or a readable copy if there is none. */
export async function saveBackup(
  services: Services,
  place: PickedFolder,
  key: BackupKey | null,
  onStep?: OnStep,
): Promise<BackupContents> {
  const savedAt = services.clock.now();
  const kind = key ? "backup" : "readable copy";
  let folder: FolderWriter | undefined;
  try {
    folder = await place.createFolder(backupFolderName(kind, savedAt));
    const job = { folder, key, savedAt, onStep };
    const contents = await withPhotoFiles(() => writeBackup(services, job));
    // The backup is whole and stays, even on a phone too full to note its date.
    await noteBackup(services, savedAt, key).catch(services.errors.report);
    return contents;
  } catch (cause) {
    await folder?.abandon().catch(services.errors.report);
    if (cause instanceof Refusal && !(cause instanceof DamagedBackup)) throw cause;
    throw new Refusal(`No ${kind} was saved${explain(cause)}`, { cause });
  }
}

function noteBackup(services: Services, savedAt: Date, key: BackupKey | null): Promise<void> {
  return commitQuietly(services, async ({ tx }) => {
    await updateDeviceState(tx, { lastBackupAt: savedAt, changedSinceBackupAt: null });
    if (key) await savePassphraseCheck(tx, key.passphraseCheck);
  });
}

function explain(cause: unknown): string {
  if (cause instanceof DamagedBackup) return `, because it would not restore: ${cause.fault}.`;
  if (isStorageFull(cause)) return ": that folder has no room for it. Try another place.";
  return ": something could not be read or written. Try again, or try another place.";
}
