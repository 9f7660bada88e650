import { and, eq, isNotNull, isNull, lte, sql } from "drizzle-orm";
import { MAX_PENDING_NOTIFICATIONS, type ReminderState } from "@/domain/reminders";
import type { Tx } from "./database";
import { isAmong } from "./isAmong";
import { people, reminders } from "./schema";

/** A reminder that should have a pending notification. */
export interface WantedNotification {
  personId: string;
  name: string;
  notifyAt: Date;
  notificationId: string | null;
}

const FIRED = { state: "fired", notifyAt: null } as const;

/** The system reports no delivery to a closed app, so it is inferred from the time. */
export async function markDelivered(tx: Tx, now: Date): Promise<void> {
  await tx
    .update(reminders)
    .set(FIRED)
    .where(and(lte(reminders.notifyAt, now), isNotNull(reminders.notificationId)));
}

/** Leaves every overdue reminder with its badge alone, and no notification to come. */
export async function silenceOverdue(tx: Tx, now: Date): Promise<void> {
  await tx
    .update(reminders)
    .set({ ...FIRED, notificationId: null })
    .where(and(lte(reminders.dueAt, now), isNotNull(reminders.notifyAt)));
}

/** Gives a new time to each reminder whose time passed before it had a notification. */
export async function postponeMissed(tx: Tx, now: Date, notifyAt: Date): Promise<void> {
  await tx
    .update(reminders)
    .set({ notifyAt })
    .where(and(lte(reminders.notifyAt, now), isNull(reminders.notificationId)));
}

export function listSoonestNotifications(tx: Tx): Promise<WantedNotification[]> {
  return tx
    .select({
      personId: reminders.personId,
      name: people.name,
      notifyAt: sql`${reminders.notifyAt}`.mapWith(reminders.dueAt),
      notificationId: reminders.notificationId,
    })
    .from(reminders)
    .innerJoin(people, eq(people.id, reminders.personId))
    .where(isNotNull(reminders.notifyAt))
    .orderBy(reminders.notifyAt, reminders.dueAt)
    .limit(MAX_PENDING_NOTIFICATIONS);
}

/** Those of these notifications that belong to a reminder, each with that reminder's state. */
export async function findOwners(
  tx: Tx,
  ids: string[],
): Promise<Map<string | null, ReminderState>> {
  const rows = await tx
    .select({ id: reminders.notificationId, state: reminders.state })
    .from(reminders)
    .where(isAmong(reminders.notificationId, ids));
  return new Map(rows.map(({ id, state }) => [id, state]));
}

export async function forgetNotifications(tx: Tx, ids: string[]): Promise<void> {
  await tx
    .update(reminders)
    .set({ notificationId: null })
    .where(isAmong(reminders.notificationId, ids));
}

/** A reminder that has moved since it was read is skipped: that notification is not its own. */
export async function recordNotifications(tx: Tx, scheduled: WantedNotification[]): Promise<void> {
  const rows = scheduled.map((one) => [one.personId, one.notifyAt.getTime(), one.notificationId]);
  await tx.run(sql`
    update reminders set notification_id = value ->> 2
    from json_each(${JSON.stringify(rows)})
    where person_id = value ->> 0 and notify_at = value ->> 1
  `);
}
