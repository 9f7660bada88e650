import { putOffBackup } from "@/actions/backup/putOffBackup";
import { backUp, exportCopy, restore } from "../journal";

export const backupCases = {
  saveBackup: backUp,
  exportCopy,
  restoreBackup: restore,
  putOffBackup,
};
