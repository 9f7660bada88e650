import { type BackupContents, contentsOf } from "@/domain/backup/contents";
import { type Backup, JOURNAL_FILE } from "@/domain/backup/format";
import { readJournalFile, refuseIfTooLarge } from "@/domain/backup/journalFile";
import { isStorageFull, Refusal } from "@/domain/failures";
import type { PickedFolder, StagedBackup } from "@/services/backupFolders";
import type { Services } from "@/services/services";
import { withPhotoFiles } from "../photos/photoFiles";
import { discardStagedBackup } from "./discardStagedBackup";

export interface CheckedBackup {
  backup: Backup;
  staged: StagedBackup;
  contents: BackupContents;
}

/** Reads and checks a whole backup. It changes nothing in the journal. */
export async function checkBackup(
  services: Services,
  folder: PickedFolder,
): Promise<CheckedBackup> {
  try {
    return await withPhotoFiles(() => stageAndRead(services, folder));
  } catch (cause) {
    await discardStagedBackup(services);
    if (cause instanceof Refusal) throw cause;
    if (isStorageFull(cause)) throw new Refusal("This phone has no room for that backup.");
    throw new Refusal("That folder could not be read. If it is in the cloud, download it first.", {
      cause,
    });
  }
}

async function stageAndRead({ photos }: Services, folder: PickedFolder): Promise<CheckedBackup> {
  const staged = await folder.stage();
  if (!staged) {
    throw new Refusal(
      `That folder has no ${JOURNAL_FILE}. Choose the folder whose name starts with “Stillnear backup”, and download it first if it is in the cloud.`,
    );
  }
  refuseIfTooLarge(staged.journalBytes);
  const backup = readJournalFile(await staged.readJournal());
  return {
    backup,
    staged,
    contents: contentsOf(backup, (path) => staged.hasPhoto(path) || photos.exists(path)),
  };
}
