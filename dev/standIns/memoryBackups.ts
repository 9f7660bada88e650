import { JOURNAL_FILE } from "@/domain/backup/format";
import { existing } from "@/domain/failures";
import type { BackupFolders, PickedFolder } from "@/services/backupFolders";

/** The bytes behind a photo store. */
export interface PhotoBytes {
  read: (path: string) => Promise<Uint8Array<ArrayBuffer>>;
  write: (path: string, bytes: Uint8Array<ArrayBuffer>) => Promise<void>;
}

export interface MemoryBackups extends BackupFolders {
  /** The files of the latest backup, by path and in the order that they were written. */
  files: Map<string, Uint8Array<ArrayBuffer>>;
  folder: PickedFolder;
}

/** The user always picks the same folder, which holds the latest backup. */
export function createMemoryBackups(photos: PhotoBytes): MemoryBackups {
  const files: MemoryBackups["files"] = new Map();
  const folder: PickedFolder = {
    async createBackup() {
      files.clear();
      return {
        addPhoto: async (path) => void files.set(path, await photos.read(path)),
        async writeJournal(text) {
          const bytes = new TextEncoder().encode(text);
          files.set(JOURNAL_FILE, bytes);
          return bytes.length;
        },
        abandon: async () => files.clear(),
      };
    },
    async stage() {
      const journal = files.get(JOURNAL_FILE);
      if (!journal) return null;
      return {
        journalBytes: journal.length,
        readJournal: async () => new TextDecoder("utf-8", { ignoreBOM: true }).decode(journal),
        hasPhoto: (path) => files.has(path),
        takePhoto: (path) => photos.write(path, existing(files.get(path), "photo")),
      };
    },
  };
  return { files, folder, pick: async () => folder, clearStaging: async () => {} };
}
