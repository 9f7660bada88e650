import type { Bytes } from "@/domain/bytes";
import { existing } from "@/domain/failures";
import type { BackupFolders, PickedFolder, Staging } from "@/services/backupFolders";

type Files = Map<string, Bytes>;

/** The bytes behind a photo store. */
export interface PhotoBytes {
  read: (path: string) => Promise<Bytes>;
  write: (path: string, bytes: Bytes) => Promise<void>;
}

export interface MemoryBackups extends BackupFolders {
  /** The files of the latest backup, by path and in the order that they were written. */
  files: Files;
  staged: Files;
  folder: PickedFolder;
}

/** The user always picks the same folder, which holds the latest backup. */
export function createMemoryBackups(
  photos: PhotoBytes,
  files: Files = new Map(),
  onChange?: (paths: string[]) => Promise<unknown>,
): MemoryBackups {
  const staged: Files = new Map();

  async function replaceFiles(others: Files): Promise<void> {
    const changed = [...files.keys(), ...others.keys()];
    files.clear();
    for (const [path, bytes] of others) files.set(path, bytes);
    await onChange?.(changed);
  }

  async function addFile(path: string, bytes: Bytes): Promise<void> {
    files.set(path, bytes);
    await onChange?.([path]);
  }

  const folder: PickedFolder = {
    write: addFile,
    async createFolder() {
      const previous = new Map(files);
      await replaceFiles(new Map());
      return {
        async write(path, bytes) {
          await addFile(path, bytes);
          return { readBack: async () => existing(files.get(path), "file") };
        },
        abandon: () => replaceFiles(previous),
      };
    },
    async stage(paths, onProgress) {
      const found = paths.filter((path) => files.has(path));
      for (const [index, path] of found.entries()) {
        onProgress?.({ current: index + 1, total: found.length });
        staged.set(path, existing(files.get(path), "file"));
      }
    },
  };
  return { files, staged, folder, pick: async () => folder, staging: stagingIn(staged, photos) };
}

function stagingIn(staged: Files, photos: PhotoBytes): Staging {
  async function take(path: string): Promise<Bytes> {
    const bytes = existing(staged.get(path), "file");
    staged.delete(path);
    return bytes;
  }
  return {
    sizeOf: (path) => staged.get(path)?.length ?? null,
    take,
    put: async (path, bytes) => void staged.set(path, bytes),
    moveToJournal: async (path) => photos.write(path, await take(path)),
    clear: async () => staged.clear(),
  };
}
