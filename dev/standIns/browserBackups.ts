import type { BackupFolders } from "@/services/backupFolders";
import { openBrowserFiles } from "./browserFiles";
import { createMemoryBackups, type PhotoBytes } from "./memoryBackups";

/** The preview's one backup folder, which outlives a reload. */
export async function openBrowserBackups(photos: PhotoBytes): Promise<BackupFolders> {
  const { files, keep, drop } = await openBrowserFiles("dev-backup");

  function store(path: string): Promise<unknown> {
    const bytes = files.get(path);
    return bytes ? keep(path, bytes) : drop(path);
  }

  return createMemoryBackups(photos, files, (paths) => Promise.all(paths.map(store)));
}
