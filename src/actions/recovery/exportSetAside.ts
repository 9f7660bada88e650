import { isStorageFull, Refusal } from "@/domain/failures";
import type { OnProgress } from "@/domain/progress";
import { exportFolderName } from "@/domain/setAside";
import type { PickedFolder } from "@/services/backupFolders";
import type { Services } from "@/services/services";
import type { SetAsideJournal } from "@/services/setAside";
import { NO_MEDIA_FILE } from "../backup/writeBackup";

/** Copies each damaged journal, as it is, to a folder of its own. */
export async function exportSetAside(
  { clock, setAside }: Services,
  place: PickedFolder,
  onProgress?: OnProgress,
): Promise<void> {
  try {
    for (const [index, journal] of (await setAside.list()).entries())
      await copyJournal(journal, place, exportFolderName(clock.now(), index), onProgress);
  } catch (cause) {
    const problem = isStorageFull(cause) ? "that folder has no room" : "a file could not be copied";
    throw new Refusal(`The export did not finish: ${problem}. Try another place.`, { cause });
  }
}

async function copyJournal(
  { paths, read }: SetAsideJournal,
  place: PickedFolder,
  name: string,
  onProgress?: OnProgress,
): Promise<void> {
  const folder = await place.createFolder(name);
  try {
    await folder.write(NO_MEDIA_FILE, new Uint8Array());
    for (const [index, path] of paths.entries()) {
      onProgress?.({ current: index + 1, total: paths.length });
      await folder.write(path, await read(path));
    }
  } catch (error) {
    // Half a copy could be taken for the whole, and the rest then deleted.
    await Promise.allSettled([folder.abandon()]);
    throw error;
  }
}
