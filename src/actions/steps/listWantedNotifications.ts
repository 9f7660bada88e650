import { listSoonestReminders } from "@/db/notifications";
import { listDaysToRemember, listNextBirthdays, listNextDatedItems } from "@/db/occasions";
import { readSettings } from "@/db/settings";
import {
  reminderText,
  soonestNotifications,
  type WantedNotification,
} from "@/domain/notifications";
import { listOccasions } from "@/domain/occasions";
import type { Change } from "./change";

/** The notifications of every kind that should be pending. It writes nothing. */
export async function listWantedNotifications({
  tx,
  now,
  today,
}: Change): Promise<WantedNotification[]> {
  const settings = await readSettings(tx);
  const reminders = (await listSoonestReminders(tx)).map(({ personId, name, notifyAt }) => ({
    subjectId: personId,
    at: notifyAt,
    text: reminderText(name, settings.namesInNotifications),
  }));
  const facts = {
    birthdays: settings.birthdayNotices ? await listNextBirthdays(tx, today - 1) : [],
    items: await listNextDatedItems(tx, today - 1),
    daysToRemember: await listDaysToRemember(tx),
  };
  return soonestNotifications([...reminders, ...listOccasions(facts, settings, now)]);
}
