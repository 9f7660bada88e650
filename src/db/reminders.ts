import { eq, gt, min, sql } from "drizzle-orm";
import { type Day, lastCountedDay } from "@/domain/days";
import type { Reminder, ReminderFacts } from "@/domain/reminders";
import { builtOnce } from "./builtOnce";
import type { Tx } from "./database";
import { insertRows } from "./insertRows";
import { latestStageChange, placedBy } from "./placed";
import { restReason } from "./rest";
import { people, reminders } from "./schema";
import { builtForWhom, type Whom } from "./whom";

export type ReminderRow = Reminder & { id: string; personId: string };

interface ReminderInput extends ReminderFacts {
  personId: string;
  current: ReminderRow | null;
}

const selectInputs = builtForWhom(people.id, (tx, isConcerned) =>
  tx
    .select({
      personId: people.id,
      reminderDays: people.reminderDays,
      createdAt: people.createdAt,
      rest: restReason,
      lastContact: placedBy(sql`last_contact_day`, sql`last_contact_at`),
      leftFarewell: latestStageChange(sql`from_stage = 'farewell'`),
      spaceEnded: placedBy(sql`space_ended_on`, sql`space_ended_at`),
      current: reminders,
    })
    .from(people)
    .leftJoin(reminders, eq(reminders.personId, people.id))
    .where(isConcerned),
);

/** What it takes to plan the reminder of one person, or of everyone. */
export function listReminderInputs(tx: Tx, today: Day, whom?: Whom): Promise<ReminderInput[]> {
  return selectInputs(tx, whom, { lastDay: lastCountedDay(today) });
}

export function findReminder(tx: Tx, personId: string): Promise<ReminderRow | undefined> {
  return tx.select().from(reminders).where(eq(reminders.personId, personId)).get();
}

export function replaceReminders(tx: Tx, rows: ReminderRow[]): Promise<void> {
  return insertRows(tx, reminders, rows, "replace");
}

const selectNextDue = builtOnce((tx) =>
  tx
    .select({ dueAt: min(reminders.dueAt) })
    .from(reminders)
    .where(gt(reminders.dueAt, sql.placeholder("now"))),
);

export async function findNextDueTime(tx: Tx, now: Date): Promise<Date | null> {
  const next = await selectNextDue(tx).get({ now: now.getTime() });
  return next?.dueAt ?? null;
}
