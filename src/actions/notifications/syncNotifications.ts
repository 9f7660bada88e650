import {
  findOwners,
  forgetNotifications,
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
  await withdraw(services, unwantedIds, await services.reminders.listDeliveredIds());

  const pendingText = new Map<string | null, string>(pending.map(({ id, text }) => [id, text]));
  const outdated = wanted.filter(
    (one) => pendingText.get(one.notificationId) !== notificationText(one.name),
  );
  await scheduleEach(services, renewAll ? wanted : outdated);
}

/** Removes what no reminder owns, and what has lost its place among the soonest. */
async function withdraw(
  { db, reminders }: Services,
  unwanted: string[],
  delivered: string[],
): Promise<void> {
  const ids = [...unwanted, ...delivered];
  if (ids.length === 0) return;
  const owners = await db.read((tx) => findOwners(tx, ids));
  const strays = ids.filter((id) => !owners.has(id));
  // One that is still pending after its time is left alone: Android delivers late.
  const displaced = unwanted.filter((id) => owners.has(id) && owners.get(id) !== "fired");

  if (displaced.length > 0) await db.write((tx) => forgetNotifications(tx, displaced));
  await Promise.all([...strays, ...displaced].map((id) => retriedLater(reminders.cancel(id))));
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
