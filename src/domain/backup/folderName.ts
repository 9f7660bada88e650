import { stamped } from "../wording";

export type BackupKind = "backup" | "readable copy";

export function backupFolderName(kind: BackupKind, savedAt: Date): string {
  return stamped(`Stillnear ${kind}`, savedAt);
}
