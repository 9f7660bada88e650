import type { Tx } from "@/db/database";
import { listReminderInputs, replaceReminders } from "@/db/reminders";
import { readSettings } from "@/db/settings";
import { planReminder } from "@/domain/reminders";
import type { Services } from "@/services/services";

/**
 * Makes the reminder of one person, or of everyone, follow from what the transaction has changed.
 * Call `syncNotifications` once it has committed.
 */
export async function replanReminders(
  services: Services,
  tx: Tx,
  personId?: string,
): Promise<void> {
  const now = services.clock.now();
  const settings = await readSettings(tx);
  const inputs = await listReminderInputs(tx, personId);
  const rows = inputs.map((input) => ({
    ...planReminder(input, input.current, settings, now),
    id: input.current?.id ?? services.newId(),
    personId: input.personId,
  }));
  await replaceReminders(tx, rows);
}
