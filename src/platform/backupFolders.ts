import { Directory, File } from "expo-file-system";
import { JOURNAL_FILE } from "@/domain/backup/format";
import { PHOTO_FOLDER } from "@/domain/photos";
import type { BackupFolders, BackupWriter, StagedBackup } from "@/services/backupFolders";
import { deleteIfPresent } from "./deleteIfPresent";

// Android's code, and iOS's.
const CANCELLED = ["ERR_PICKER_CANCELLED", "ERR_FILE_PICKING_CANCELLED"];

export function createBackupFolders(journalFolder: Directory): BackupFolders {
  // Beside the journal and not in the cache, which the system may empty in the middle of a restore.
  const staging = new Directory(journalFolder, "staging");
  return {
    async pick() {
      try {
        const picked = await Directory.pickDirectoryAsync();
        return {
          createBackup: async (name) => writerFor(picked.createDirectory(name), journalFolder),
          stage: () => stage(picked, staging, journalFolder),
        };
      } catch (error) {
        if (CANCELLED.includes((error as { code: string }).code)) return null;
        throw error;
      }
    },
    clearStaging: async () => deleteIfPresent(staging),
  };
}

// In a folder picked on Android, only `createDirectory`, `createFile` and `write` work.
function writerFor(backup: Directory, journalFolder: Directory): BackupWriter {
  const photos = backup.createDirectory(PHOTO_FOLDER);
  return {
    async addPhoto(path) {
      const photo = new File(journalFolder, path);
      const bytes = await photo.bytes();
      photos.createFile(photo.name, "image/jpeg").write(bytes);
    },
    async writeJournal(text) {
      const file = backup.createFile(JOURNAL_FILE, "application/json");
      file.write(text);
      return file.size;
    },
    abandon: async () => backup.delete(),
  };
}

async function stage(
  picked: Directory,
  staging: Directory,
  journalFolder: Directory,
): Promise<StagedBackup | null> {
  // Looked for before copying, because a wrong folder could be a whole photo library.
  if (!picked.list().some(mayBeJournal)) return null;
  deleteIfPresent(staging);
  await picked.copy(staging);

  const journal = new File(staging, JOURNAL_FILE);
  if (!journal.exists) return null;
  return {
    journalBytes: journal.size,
    readJournal: () => journal.text(),
    hasPhoto: (path) => new File(staging, path).exists,
    takePhoto: (path) => new File(staging, path).move(new File(journalFolder, path)),
  };
}

// On Android a listed file's address can be an opaque id, which leaves only its type to go by.
function mayBeJournal(entry: File | Directory): boolean {
  return (
    entry.uri.endsWith(JOURNAL_FILE) || (entry instanceof File && entry.type === "application/json")
  );
}
