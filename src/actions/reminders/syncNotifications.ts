import {
  forgetNotifications,
  listOwnedNotifications,
  recordNotifications,
  type WantedNotification,
} from "@/db/notifications";
import { createQueue } from "@/db/queue";
import { notificationText } from "@/domain/reminders";
import type { Services } from "@/services/services";
import { retriedLater } from "../retriedLater";
import { listWantedNotifications } from "./listWantedNotifications";

// Of two runs that overlapped, one could cancel what the other had just scheduled.
const inTurn = createQueue();

/**
 * Brings the system's notifications into line with the reminders in the database. `renewAll` also
 * schedules those that the system lists as pending: after a force-stop, Android lists alarms that
 * it no longer has.
 */
export function syncNotifications(services: Services, { renewAll = false } = {}): Promise<void> {
  return retriedLater(inTurn(() => sync(services, renewAll)));
}

async function sync(services: Services, renewAll: boolean): Promise<void> {
  const isAllowed = (await services.reminders.permissionState()) === "granted";
  const wanted = await services.db.write((tx) => listWantedNotifications(services, tx, isAllowed));

  const pending = await services.reminders.listPending();
  const wantedIds = new Set(wanted.map((one) => one.notificationId));
  const unwantedIds = pending.map(({ id }) => id).filter((id) => !wantedIds.has(id));
  await cancelEach(services, unwantedIds);

  const pendingText = new Map<string | null, string>(pending.map(({ id, text }) => [id, text]));
  const outdated = wanted.filter(
    (one) => pendingText.get(one.notificationId) !== notificationText(one.name),
  );
  await scheduleEach(services, renewAll ? wanted : outdated);

  await dismissUnowned(services);
}

async function cancelEach({ db, reminders }: Services, ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  await db.write((tx) => forgetNotifications(tx, ids));
  await Promise.all(ids.map((id) => retriedLater(reminders.cancel(id))));
}

async function scheduleEach(
  { db, reminders }: Services,
  wanted: WantedNotification[],
): Promise<void> {
  if (wanted.length === 0) return;
  const scheduled = await Promise.all(
    wanted.map(async (one) => ({
      ...one,
      // A reminder left without an id is tried again by the next run.
      notificationId: await reminders
        .schedule(one.personId, one.notifyAt, notificationText(one.name))
        .catch(() => null),
    })),
  );
  await db.write((tx) => recordNotifications(tx, scheduled));
}

async function dismissUnowned({ db, reminders }: Services): Promise<void> {
  const delivered = await reminders.listDeliveredIds();
  if (delivered.length === 0) return;
  const owned = new Set(await db.read((tx) => listOwnedNotifications(tx, delivered)));
  await Promise.all(delivered.filter((id) => !owned.has(id)).map((id) => reminders.cancel(id)));
}
