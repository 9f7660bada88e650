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

interface Wanted {
  /** The notifications of every kind that should be pending. */
  upcoming: WantedNotification[];
  /** Today's occasions whose time has passed. */
  earlierToday: WantedNotification[];
}

/** It writes nothing. */
export async function listWantedNotifications({ tx, now, today }: Change): Promise<Wanted> {
  const settings = await readSettings(tx);
  const reminders = (await listSoonestReminders(tx)).map((reminder) => ({
    subjectId: reminder.personId,
    at: reminder.notifyAt,
    text: reminderText(reminder.name, settings.namesInNotifications),
    isNew: reminder.notificationId === null,
  }));
  const facts = {
    birthdays: settings.birthdayNotices ? await listNextBirthdays(tx, today - 1) : [],
    items: await listNextDatedItems(tx, today - 1),
    daysToRemember: await listDaysToRemember(tx),
  };
  const occasions = listOccasions(facts, settings, now);
  return {
    upcoming: soonestNotifications([...reminders, ...occasions.filter(({ at }) => at > now)]),
    earlierToday: occasions.filter(({ at }) => at <= now),
  };
}
