import { lightFormat } from "date-fns/lightFormat";

export type BackupKind = "backup" | "readable copy";

/** It holds the time, because iOS refuses to create a folder that exists. */
export function backupFolderName(kind: BackupKind, savedAt: Date): string {
  return `Stillnear ${kind} ${lightFormat(savedAt, "yyyy-MM-dd HH-mm-ss")}`;
}
