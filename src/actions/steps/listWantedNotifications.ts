import { listSoonestReminders } from "@/db/notifications";
import { readSettings } from "@/db/settings";
import {
  reminderText,
  soonestNotifications,
  type WantedNotification,
} from "@/domain/notifications";
import type { Change } from "./change";

/** The notifications of every kind that should be pending. It writes nothing. */
export async function listWantedNotifications({ tx }: Change): Promise<WantedNotification[]> {
  const settings = await readSettings(tx);
  const reminders = (await listSoonestReminders(tx)).map(({ personId, name, notifyAt }) => ({
    subjectId: personId,
    at: notifyAt,
    text: reminderText(name, settings.namesInNotifications),
  }));
  return soonestNotifications(reminders);
}
