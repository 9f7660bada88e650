import { findReminder, replaceReminders } from "@/db/reminders";
import { readSettings } from "@/db/settings";
import { existing, Refusal } from "@/domain/failures";
import { isPaused, snoozed } from "@/domain/reminders";
import type { Services } from "@/services/services";
import { commit } from "../commit";

export function snoozeReminder(services: Services, personId: string): Promise<{ dueAt: Date }> {
  return commit(services, async ({ tx, now }) => {
    const reminder = existing(await findReminder(tx, personId), "person");
    if (isPaused(reminder)) throw new Refusal("Reminders are paused for this person.");
    const later = snoozed(reminder, await readSettings(tx), now);
    await replaceReminders(tx, [{ ...reminder, ...later }]);
    return { dueAt: later.dueAt };
  });
}
