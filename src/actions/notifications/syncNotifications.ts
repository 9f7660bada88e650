import { forgetNotifications, listFiredAmong, recordNotifications } from "@/db/notifications";
import { createQueue } from "@/db/queue";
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
  const wanted = await commitQuietly(services, async (change) => {
    await catchUpReminders(change, isAllowed);
    return isAllowed ? listWantedNotifications(change) : [];
  });

  const { scheduled, lost } = await matchSystem(services, wanted, {
    renewAll,
    // One that has fired stays on show, or pending: Android delivers late.
    findSpared: (ids) => services.db.read((tx) => listFiredAmong(tx, ids)),
  });

  if (scheduled.length + lost.length === 0) return;
  await commitQuietly(services, async ({ tx }) => {
    await forgetNotifications(tx, lost);
    await recordNotifications(tx, scheduled);
  });
}
