import { listReminderInputs, replaceReminders } from "@/db/reminders";
import { readSettings } from "@/db/settings";
import type { Whom } from "@/db/whom";
import { planReminder } from "@/domain/reminders";
import type { Change } from "./change";

/** Makes these people's reminders follow from what the transaction has changed. */
export async function replanReminders(
  { tx, now, today, newId }: Change,
  whom?: Whom,
): Promise<void> {
  const settings = await readSettings(tx);
  const inputs = await listReminderInputs(tx, today, whom);
  const rows = inputs.map((input) => ({
    ...planReminder(input, input.current, settings, now),
    id: input.current?.id ?? newId(),
    personId: input.personId,
  }));
  await replaceReminders(tx, rows);
}
