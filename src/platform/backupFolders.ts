import { Directory, File } from "expo-file-system";
import type { Bytes } from "@/domain/bytes";
import { PHOTO_FOLDER } from "@/domain/photos";
import type { OnProgress } from "@/domain/progress";
import type { BackupFolders, FolderWriter, Staging } from "@/services/backupFolders";
import { deleteIfPresent } from "./deleteIfPresent";
import { findPickedFiles, mimeTypeOf, splitPath } from "./pickedFiles";
import { pickFolder } from "./pickFolder";

export function createBackupFolders(journalFolder: Directory): BackupFolders {
  // Beside the journal and not in the cache, which the system may empty in the middle of a restore.
  const staging = new Directory(journalFolder, "staging");
  return {
    async pick() {
      const picked = await pickFolder();
      if (!picked) return null;
      return {
        write: async (name, bytes) => void addFile(picked, name, bytes),
        createFolder: async (name) => writerFor(picked.createDirectory(name)),
        stage: (paths, onProgress) => stage(picked, paths, staging, onProgress),
      };
    },
    staging: stagingIn(staging, journalFolder),
  };
}

// In a folder picked on Android, only `createDirectory`, `createFile` and `write` work.
function writerFor(folder: Directory): FolderWriter {
  let photos: Directory | undefined;
  return {
    async write(path, bytes) {
      const { isPhoto, name } = splitPath(path);
      const parent = isPhoto ? (photos ??= folder.createDirectory(PHOTO_FOLDER)) : folder;
      const file = addFile(parent, name, bytes);
      return { readBack: () => file.bytes() };
    },
    abandon: async () => folder.delete(),
  };
}

function addFile(folder: Directory, name: string, bytes: Bytes): File {
  const file = folder.createFile(name, mimeTypeOf(name));
  try {
    writeWhole(file, bytes);
    return file;
  } catch (error) {
    deleteIfPresent(file);
    throw error;
  }
}

// Android does not look at how many bytes a write took.
function writeWhole(file: File, bytes: Bytes): void {
  if (bytes.length === 0) return;
  file.write(bytes);
  if (file.size !== bytes.length) throw new Error("A file was written short.");
}

/** One file at a time, so that the work can be followed and cancelled. */
async function stage(
  picked: Directory,
  paths: string[],
  staging: Directory,
  onProgress?: OnProgress,
): Promise<void> {
  const stagedPhotos = new Directory(staging, PHOTO_FOLDER);
  stagedPhotos.create({ intermediates: true, idempotent: true });
  const found = findPickedFiles(picked, paths);
  for (const [index, { file, isPhoto }] of found.entries()) {
    onProgress?.({ current: index + 1, total: found.length });
    // Copied into a folder, a file gets its real name, even if it was listed under an opaque id.
    await file.copy(isPhoto ? stagedPhotos : staging, { overwrite: true });
  }
}

function stagingIn(staging: Directory, journalFolder: Directory): Staging {
  const fileAt = (path: string): File => new File(staging, path);
  return {
    sizeOf: (path) => (fileAt(path).exists ? fileAt(path).size : null),
    async take(path) {
      const file = fileAt(path);
      const bytes = await file.bytes();
      file.delete();
      return bytes;
    },
    put: async (path, bytes) => writeWhole(fileAt(path), bytes),
    moveToJournal: (path) => fileAt(path).move(new File(journalFolder, path), { overwrite: true }),
    clear: async () => deleteIfPresent(staging),
  };
}
