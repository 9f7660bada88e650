import { backUp, restore } from "../journal";

export const backupCases = {
  saveBackup: backUp,
  restoreBackup: restore,
};
