import { updateContactSpan } from "@/db/contacts";
import { silenceOverdue } from "@/db/notifications";
import { clearRecords, insertRecords } from "@/db/records";
import { deleteWeeksOutsideHistory } from "@/db/scores";
import { updateSettings } from "@/db/settings";
import type { Backup } from "@/domain/backup/format";
import { dayOf } from "@/domain/days";
import { historyStart } from "@/domain/history";
import { reminderFor } from "@/domain/reminders";
import type { Services } from "@/services/services";
import { replanReminders } from "../reminders/replanReminders";
import { rescore } from "../scores/rescore";

/** Swaps every record for the backup's and brings them up to today, in one transaction. */
export function replaceJournal(services: Services, backup: Backup): Promise<void> {
  const now = services.clock.now();
  const today = dayOf(now);
  const reminders = backup.reminders.map((saved) => ({
    ...saved,
    ...reminderFor(saved, backup.settings, now),
  }));
  return services.db.write(async (tx) => {
    await clearRecords(tx);
    await insertRecords(tx, { ...backup, reminders });
    await updateSettings(tx, backup.settings);

    await updateContactSpan(tx);
    await deleteWeeksOutsideHistory(tx, today);
    await rescore(tx, historyStart(today), today);
    await replanReminders(services, tx);
    await silenceOverdue(tx, now);
  });
}
