import { and, eq, isNotNull, isNull, lte, sql } from "drizzle-orm";
import {
  MAX_PENDING_NOTIFICATIONS,
  notificationIdOf,
  type WantedNotification,
} from "@/domain/notifications";
import { builtOnce } from "./builtOnce";
import type { Tx } from "./database";
import { isAmong } from "./isAmong";
import { people, reminders } from "./schema";
import { concerns, type Whom } from "./whom";

/** A reminder that should have a pending notification. */
export interface ReminderToNotify {
  personId: string;
  name: string;
  notifyAt: Date;
  notificationId: string | null;
}

const FIRED = { state: "fired", notifyAt: null } as const;

export async function hasPassedNotification(tx: Tx, now: Date): Promise<boolean> {
  const rows = await tx.all(
    sql`select 1 from reminders where notify_at <= ${now.getTime()} limit 1`,
  );
  return rows.length > 0;
}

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

const selectSoonest = builtOnce((tx) =>
  tx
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
    .limit(MAX_PENDING_NOTIFICATIONS),
);

export function listSoonestReminders(tx: Tx): Promise<ReminderToNotify[]> {
  return selectSoonest(tx).all();
}

/** Those of these notifications whose reminder has fired, and has not moved since. */
export async function listFiredAmong(tx: Tx, ids: string[]): Promise<string[]> {
  const rows = await tx
    .select({ id: reminders.notificationId })
    .from(reminders)
    .where(and(isAmong(reminders.notificationId, ids), eq(reminders.state, "fired")));
  return rows.flatMap(({ id }) => id ?? []);
}

/** Has the next sync take every reminder that has been shown off the phone's screen. */
export async function disownFired(tx: Tx): Promise<void> {
  await tx.update(reminders).set({ notificationId: null }).where(eq(reminders.state, "fired"));
}

/** Gives a later time to these people's overdue reminders that are still to be shown. */
export async function holdOverdue(tx: Tx, whom: Whom, now: Date, notifyAt: Date): Promise<void> {
  await tx
    .update(reminders)
    .set({ notifyAt, notificationId: null })
    .where(
      and(
        concerns(reminders.personId, whom),
        lte(reminders.dueAt, now),
        isNotNull(reminders.notifyAt),
      ),
    );
}

export async function forgetNotifications(tx: Tx, ids: string[]): Promise<void> {
  await tx
    .update(reminders)
    .set({ notificationId: null })
    .where(isAmong(reminders.notificationId, ids));
}

/** A reminder that has moved since it was read is skipped: that notification is not its own. */
export async function recordNotifications(tx: Tx, scheduled: WantedNotification[]): Promise<void> {
  const rows = scheduled.map((one) => [one.subjectId, one.at.getTime(), notificationIdOf(one)]);
  await tx.run(sql`
    update reminders set notification_id = value ->> 2
    from json_each(${JSON.stringify(rows)})
    where person_id = value ->> 0 and notify_at = value ->> 1
  `);
}
