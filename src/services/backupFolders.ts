/** Folders outside the app, which the user picks. Photo paths are as in `PhotoStore`. */
export interface BackupFolders {
  /** Null if the user cancels. */
  pick: () => Promise<PickedFolder | null>;
  clearStaging: () => Promise<void>;
}

export interface PickedFolder {
  /** Makes a new folder inside this one. */
  createBackup: (name: string) => Promise<BackupWriter>;
  /** Copies the folder to private staging. Null if it holds no journal. */
  stage: () => Promise<StagedBackup | null>;
}

export interface BackupWriter {
  /** Copies one of the journal's photos into the backup. */
  addPhoto: (path: string) => Promise<void>;
  /** Returns the file's size in bytes. */
  writeJournal: (text: string) => Promise<number>;
  /** Deletes the folder again. */
  abandon: () => Promise<void>;
}

export interface StagedBackup {
  journalBytes: number;
  readJournal: () => Promise<string>;
  hasPhoto: (path: string) => boolean;
  /** Moves one of the backup's photos into the journal's folder. */
  takePhoto: (path: string) => Promise<void>;
}
