import type { Tx } from "@/db/database";
import { readDeviceState, updateDeviceState } from "@/db/deviceState";
import {
  listSoonestNotifications,
  markDelivered,
  postponeMissed,
  silenceOverdue,
  type WantedNotification,
} from "@/db/notifications";
import { readSettings } from "@/db/settings";
import { lateNotificationTime } from "@/domain/reminders";
import type { Services } from "@/services/services";
import { replanReminders } from "./replanReminders";

/**
 * The notifications that should be pending. It first takes in what happened while the app was not
 * looking: times that passed, a new time zone, a change of permission.
 */
export async function listWantedNotifications(
  services: Services,
  tx: Tx,
  isAllowed: boolean,
): Promise<WantedNotification[]> {
  const now = services.clock.now();
  const utcOffset = now.getTimezoneOffset();
  const lastSeen = await readDeviceState(tx);
  const stayedAllowed = isAllowed && lastSeen.notificationsAllowed;
  const hasTravelled = utcOffset !== lastSeen.utcOffset;

  const soonest = await listSoonestNotifications(tx);
  if (stayedAllowed && !hasTravelled && soonest.every(({ notifyAt }) => notifyAt > now))
    return soonest;

  await markDelivered(tx, now);
  if (hasTravelled) await replanReminders(services, tx);
  if (stayedAllowed)
    await postponeMissed(tx, now, lateNotificationTime(now, await readSettings(tx)));
  else await silenceOverdue(tx, now);
  await updateDeviceState(tx, { utcOffset, notificationsAllowed: isAllowed });
  return isAllowed ? listSoonestNotifications(tx) : [];
}
