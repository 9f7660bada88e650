import { readDeviceState, updateDeviceState } from "@/db/deviceState";
import {
  hasPassedNotification,
  markDelivered,
  postponeMissed,
  silenceOverdue,
} from "@/db/notifications";
import { readSettings } from "@/db/settings";
import { lateNotificationTime } from "@/domain/reminders";
import type { Change } from "./change";
import { replanReminders } from "./replanReminders";

/** Takes in what happened while the app was not looking: time, travel, a change of permission. */
export async function catchUpReminders(change: Change, isAllowed: boolean): Promise<void> {
  const { tx, now } = change;
  const utcOffset = now.getTimezoneOffset();
  const lastSeen = await readDeviceState(tx);
  const stayedAllowed = isAllowed && lastSeen.notificationsAllowed;
  const hasTravelled = utcOffset !== lastSeen.utcOffset;
  if (stayedAllowed && !hasTravelled && !(await hasPassedNotification(tx, now))) return;

  await markDelivered(tx, now);
  if (hasTravelled) await replanReminders(change);
  if (stayedAllowed)
    await postponeMissed(tx, now, lateNotificationTime(now, await readSettings(tx)));
  else await silenceOverdue(tx, now);
  await updateDeviceState(tx, { utcOffset, notificationsAllowed: isAllowed });
}
