import { forgetNotifications, listFiredAmong, recordNotifications } from "@/db/notifications";
import { createQueue } from "@/db/queue";
import { idsOf } from "@/domain/ids";
import { notificationIdOf, type WantedNotification } from "@/domain/notifications";
import type { HeldNotification } from "@/services/reminderScheduler";
import type { Services } from "@/services/services";
import { commitQuietly } from "../commitQuietly";
import { retriedLater } from "../retriedLater";
import { catchUpReminders } from "../steps/catchUpReminders";
import { listWantedNotifications } from "../steps/listWantedNotifications";
import { matchSystem } from "./matchSystem";

// Of two runs that overlapped, one could cancel what the other had just scheduled.
const inTurn = createQueue();

/**
 * Brings the system's notifications into line with the journal. `renewAll` also schedules those
 * that the system lists as pending: after a force-stop, Android lists alarms that it no longer has.
 */
export function syncNotifications(services: Services, { renewAll = false } = {}): Promise<void> {
  return retriedLater(
    services,
    inTurn(() => sync(services, renewAll)),
  );
}

async function sync(services: Services, renewAll: boolean): Promise<void> {
  const isAllowed = (await services.reminders.permissionState()) === "granted";
  const { upcoming, earlierToday } = await commitQuietly(services, async (change) => {
    await catchUpReminders(change, isAllowed);
    return isAllowed ? listWantedNotifications(change) : { upcoming: [], earlierToday: [] };
  });

  const { scheduled, lost } = await matchSystem(services, upcoming, {
    renewAll,
    findSpared: (unwanted) => findStillTrue(services, unwanted, earlierToday),
  });

  if (scheduled.length + lost.length === 0) return;
  await commitQuietly(services, async ({ tx }) => {
    await forgetNotifications(tx, lost);
    await recordNotifications(tx, scheduled);
  });
}

/**
 * A notification whose time has come stays on show, or pending, since Android delivers late:
 * a reminder until it moves, and an occasion until its day ends or it would be worded otherwise.
 */
async function findStillTrue(
  { db }: Services,
  held: HeldNotification[],
  earlierToday: WantedNotification[],
): Promise<string[]> {
  const todaysTexts = new Map(earlierToday.map((one) => [notificationIdOf(one), one.text]));
  const occasions = held.filter(({ id, text }) => todaysTexts.get(id) === text);
  return [...idsOf(occasions), ...(await db.read((tx) => listFiredAmong(tx, idsOf(held))))];
}
