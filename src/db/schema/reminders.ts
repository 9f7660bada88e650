import { check, index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";
import { REMINDER_STATES } from "@/domain/reminders";
import { isOneOf } from "./checks";
import { people } from "./core";

/** Every person has exactly one. */
export const reminders = sqliteTable(
  "reminders",
  {
    id: text().primaryKey(),
    personId: text()
      .notNull()
      .unique("reminders_by_person")
      .references(() => people.id, { onDelete: "cascade" }),
    state: text({ enum: REMINDER_STATES }).notNull(),
    countedFrom: integer({ mode: "timestamp_ms" }).notNull(),
    countedFromDay: integer().notNull(),
    reminderDays: integer("interval_days").notNull(),
    snoozedOn: integer(),
    snoozedUntil: integer({ mode: "timestamp_ms" }),
    dueAt: integer({ mode: "timestamp_ms" }).notNull(),
    notifyAt: integer({ mode: "timestamp_ms" }),
    notificationId: text(),
  },
  (table) => [
    index("reminders_by_due_time").on(table.dueAt),
    index("reminders_by_notify_time").on(table.notifyAt, table.dueAt),
    index("reminders_by_notification").on(table.notificationId),
    check("reminders_state", isOneOf(table.state, REMINDER_STATES)),
  ],
);
