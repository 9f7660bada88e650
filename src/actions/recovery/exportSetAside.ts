import { Cancelled, type OnStep } from "@/domain/backup/steps";
import { isStorageFull, Refusal } from "@/domain/failures";
import { exportFolderName } from "@/domain/setAside";
import type { FolderWriter, PickedFolder } from "@/services/backupFolders";
import type { Services } from "@/services/services";
import type { SetAsideJournal } from "@/services/setAside";
import { NO_MEDIA_FILE } from "../backup/writeBackup";

/** Copies each damaged journal, as it is, to a folder of its own, less any file that is past reading. */
export async function exportSetAside(
  services: Services,
  place: PickedFolder,
  onStep?: OnStep,
): Promise<{ unreadable: number }> {
  const { clock, setAside } = services;
  let unreadable = 0;
  try {
    for (const [index, journal] of (await setAside.list()).entries()) {
      const folder = await place.createFolder(exportFolderName(clock.now(), index));
      unreadable += await copyJournal(services, journal, folder, onStep);
    }
    return { unreadable };
  } catch (cause) {
    if (cause instanceof Cancelled) throw cause;
    const problem = isStorageFull(cause) ? "that folder has no room" : "a file could not be copied";
    throw new Refusal(`The export did not finish: ${problem}. Try another place.`, { cause });
  }
}

/** Returns how many of its files could not be read. */
async function copyJournal(
  { errors }: Services,
  { paths, read }: SetAsideJournal,
  folder: FolderWriter,
  onStep?: OnStep,
): Promise<number> {
  let unreadable = 0;
  try {
    await folder.write(NO_MEDIA_FILE, new Uint8Array());
    for (const [index, path] of paths.entries()) {
      onStep?.({ name: "exporting", progress: { current: index + 1, total: paths.length } });
      const bytes = await read(path).catch(errors.report);
      if (bytes) await folder.write(path, bytes);
      else unreadable += 1;
    }
    return unreadable;
  } catch (error) {
    // Half a copy could be taken for the whole, and the rest then deleted.
    await Promise.allSettled([folder.abandon()]);
    throw error;
  }
}
