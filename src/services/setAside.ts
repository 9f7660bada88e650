import type { Bytes } from "@/domain/bytes";

export interface SetAsideJournal {
  /** The database's files by name, and the photos as in `PhotoStore`. */
  paths: string[];
  read: (path: string) => Promise<Bytes>;
}

/** Where damaged journals are kept, out of the sweep's reach, until the user deletes them. */
export interface SetAside {
  /** Moves the journal's database and photos here. The database must be closed. */
  moveJournal: (name: string) => Promise<void>;
  list: () => Promise<SetAsideJournal[]>;
  clear: () => Promise<void>;
}
