import { eq, gt, min, sql } from "drizzle-orm";
import type { Reminder, ReminderFacts } from "@/domain/reminders";
import type { Tx } from "./database";
import { insertRows } from "./insertRows";
import { onePersonOrAll } from "./onePersonOrAll";
import { people, reminders, stageChanges } from "./schema";

export type ReminderRow = Reminder & { id: string; personId: string };

interface ReminderInput extends ReminderFacts {
  personId: string;
  current: ReminderRow | null;
}

/** What it takes to plan the reminder of one person, or of everyone. */
export function listReminderInputs(tx: Tx, personId?: string): Promise<ReminderInput[]> {
  return tx
    .select({
      personId: people.id,
      stage: people.stage,
      reminderDays: people.reminderDays,
      createdAt: people.createdAt,
      lastContactAt: people.lastContactAt,
      leftFarewellAt: sql`(
        select max(at) from stage_changes where person_id = people.id and from_stage = 'farewell'
      )`.mapWith(stageChanges.at),
      hasFarewellDraft: sql`exists (
        select 1 from archives where person_id = people.id and finished_at is null
      )`.mapWith(Boolean),
      current: reminders,
    })
    .from(people)
    .leftJoin(reminders, eq(reminders.personId, people.id))
    .where(onePersonOrAll(people.id, personId));
}

export function findReminder(tx: Tx, personId: string): Promise<ReminderRow | undefined> {
  return tx.select().from(reminders).where(eq(reminders.personId, personId)).get();
}

export function replaceReminders(tx: Tx, rows: ReminderRow[]): Promise<void> {
  return insertRows(tx, reminders, rows, "replace");
}

export async function findNextDueTime(tx: Tx, now: Date): Promise<Date | null> {
  const next = await tx
    .select({ dueAt: min(reminders.dueAt) })
    .from(reminders)
    .where(gt(reminders.dueAt, now))
    .get();
  return next?.dueAt ?? null;
}
