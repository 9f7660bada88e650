import { updateDeviceState } from "@/db/deviceState";
import { silenceOverdue } from "@/db/notifications";
import { readPassphraseCheck, savePassphraseCheck } from "@/db/passphraseCheck";
import { clearRecords, insertRecords } from "@/db/records";
import { updateSettings } from "@/db/settings";
import type { Backup } from "@/domain/backup/format";
import type { PassphraseCheck } from "@/domain/backup/seal";
import { historyStart } from "@/domain/history";
import { reminderFor } from "@/domain/reminders";
import type { Services } from "@/services/services";
import { commit } from "../commit";
import { followContactChange } from "../steps/followContactChange";

/** Swaps every record for the backup's and brings them up to today, in one transaction. */
export function replaceJournal(
  services: Services,
  backup: Backup,
  passphraseCheck?: PassphraseCheck,
): Promise<void> {
  return commit(services, async (change) => {
    const { tx, now, today } = change;
    const reminders = backup.reminders.map((saved) => ({
      ...saved,
      ...reminderFor(saved, backup.settings, now),
    }));
    await clearRecords(tx);
    await insertRecords(tx, { ...backup, reminders });
    await updateSettings(tx, backup.settings);
    await followContactChange(change, historyStart(today));
    await silenceOverdue(tx, now);
    await updateDeviceState(tx, { lastBackupAt: backup.savedAt, changedSinceBackupAt: null });
    // A new phone goes on with the backup's passphrase. One that has its own keeps that.
    if (passphraseCheck && !(await readPassphraseCheck(tx)))
      await savePassphraseCheck(tx, passphraseCheck);
  });
}
