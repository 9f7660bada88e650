import { DamagedBackup } from "@/domain/backup/damage";
import { type Backup, JOURNAL_FILE } from "@/domain/backup/format";
import { readJournalFile } from "@/domain/backup/journalFile";
import { sealedPathOf } from "@/domain/backup/seal";
import type { OnStep } from "@/domain/backup/steps";
import type { Bytes } from "@/domain/bytes";
import type { BackupKey } from "./backupKey";
import { pausing } from "./pausing";

/** How a backup's folder keeps each file. Every `path` is the one that a readable copy uses. */
export interface Packing {
  pathOf: (path: string) => string;
  pack: (path: string, bytes: Bytes) => Promise<Bytes>;
  /** Null if the file is known to have been changed. */
  unpack: (path: string, bytes: Bytes) => Promise<Bytes | null>;
}

const asItIs = (_path: string, bytes: Bytes): Promise<Bytes> => Promise.resolve(bytes);

/** Sealed with the key, or readable without one. */
export function packingFor(key: BackupKey | null): Packing {
  if (!key) return { pathOf: (path) => path, pack: asItIs, unpack: asItIs };
  return {
    pathOf: sealedPathOf,
    pack: (path, bytes) => key.seal(sealedPathOf(path), bytes),
    unpack: (path, bytes) => key.unseal(sealedPathOf(path), bytes),
  };
}

/** The checks that a journal file must pass, both once it is saved and before it is restored. */
export async function unpackJournal(
  { pathOf, unpack }: Packing,
  packed: Bytes,
  onStep?: OnStep,
): Promise<Backup> {
  const bytes = await unpack(JOURNAL_FILE, packed);
  if (!bytes) throw new DamagedBackup(`${pathOf(JOURNAL_FILE)} is not as it was sealed`);
  return readJournalFile(bytes, pausing("reading", onStep));
}
