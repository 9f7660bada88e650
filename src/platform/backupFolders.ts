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
        write: async (name, bytes) => void (await addFile(picked, name, bytes)),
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
      const file = await addFile(parent, name, bytes);
      return { readBack: () => file.bytes() };
    },
    abandon: async () => folder.delete(),
  };
}

async function addFile(folder: Directory, name: string, bytes: Bytes): Promise<File> {
  const file = folder.createFile(name, mimeTypeOf(name));
  try {
    await writeWhole(file, bytes);
    return file;
  } catch (error) {
    deleteIfPresent(file);
    throw error;
  }
}

// Android does not look at how many bytes a write took.
async function writeWhole(file: File, bytes: Bytes): Promise<void> {
  if (bytes.length === 0) return;
  file.write(bytes);
  // A cloud folder may not know a new file's size yet.
  const isWhole = file.size === bytes.length || (await file.bytes()).length === bytes.length;
  if (!isWhole) throw new Error("A file was written short.");
}

/** One file at a time, so that the work can be followed and cancelled. */
async function stage(
  picked: Directory,
  paths: string[],
  staging: Directory,
  onProgress?: OnProgress,
): Promise<void> {
  const stagedPhotos = new Directory(staging, PHOTO_FOLDER);
  const arrivals = new Directory(staging, "arrivals");
  for (const folder of [stagedPhotos, arrivals])
    folder.create({ intermediates: true, idempotent: true });
  const found = findPickedFiles(picked, paths);
  for (const [index, { file, isPhoto }] of found.entries()) {
    onProgress?.({ current: index + 1, total: found.length });
    const copy = await copyInto(arrivals, file);
    await copy.move(isPhoto ? stagedPhotos : staging, { overwrite: true });
  }
}

/** The copy has the file's real name, even if it was listed under an opaque id. */
async function copyInto(emptyFolder: Directory, file: File): Promise<File> {
  await file.copy(emptyFolder);
  const [copy] = emptyFolder.list();
  if (!(copy instanceof File)) throw new Error("A file was not copied.");
  // Android copies as many bytes as the source says it has, and one that is streamed says none.
  if (copy.size === 0) await writeWhole(copy, await file.bytes());
  return copy;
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
