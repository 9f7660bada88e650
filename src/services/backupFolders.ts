import type { Bytes } from "@/domain/bytes";
import type { OnProgress } from "@/domain/progress";

/** Folders outside the app, which the user picks. A path is a file's name, or `photos/` and a name. */
export interface BackupFolders {
  /** Null if the user cancels. */
  pick: () => Promise<PickedFolder | null>;
  staging: Staging;
}

export interface PickedFolder {
  /** Writes one new file, whole or not at all. */
  write: (name: string, bytes: Bytes) => Promise<void>;
  createFolder: (name: string) => Promise<FolderWriter>;
  /** Copies those of these files that the folder holds to staging. */
  stage: (paths: string[], onProgress?: OnProgress) => Promise<void>;
}

export interface FolderWriter {
  /** Writes a new file, and rejects unless it then has its full size. */
  write: (path: string, bytes: Bytes) => Promise<WrittenFile>;
  /** Deletes the folder again. */
  abandon: () => Promise<void>;
}

export interface WrittenFile {
  readBack: () => Promise<Bytes>;
}

/** A private folder, where a backup is checked and waits to be restored. */
export interface Staging {
  /** Null if there is no such file. */
  sizeOf: (path: string) => number | null;
  /** Reads a file and deletes it. */
  take: (path: string) => Promise<Bytes>;
  put: (path: string, bytes: Bytes) => Promise<void>;
  /** Moves a photo into the journal's folder, over any of the same name. */
  moveToJournal: (path: string) => Promise<void>;
  clear: () => Promise<void>;
}
