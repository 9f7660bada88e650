import { sql } from "drizzle-orm";
import { check, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";
import { REMINDER_DAYS } from "@/domain/people";
import type { PhotoOwner } from "@/domain/photos";
import { SLIDE_SECONDS } from "@/domain/settings";
import { isBetween } from "./checks";

export const settings = sqliteTable(
  "settings",
  {
    id: integer().primaryKey(),
    defaultReminderDays: integer().notNull().default(REMINDER_DAYS.default),
    quietStart: text().notNull().default("21:00"),
    quietEnd: text().notNull().default("09:00"),
    lockEnabled: integer({ mode: "boolean" }).notNull().default(false),
    slideSeconds: integer().notNull().default(SLIDE_SECONDS.default),
    crashReports: integer({ mode: "boolean" }).notNull().default(false),
  },
  (table) => [
    check("settings_single_row", sql`${table.id} = 1`),
    check(
      "settings_interval",
      isBetween(table.defaultReminderDays, REMINDER_DAYS.min, REMINDER_DAYS.max),
    ),
    check("settings_slide", isBetween(table.slideSeconds, SLIDE_SECONDS.min, SLIDE_SECONDS.max)),
  ],
);

/** What the app remembers about this phone, as opposed to what the user chose. */
export const deviceState = sqliteTable(
  "device_state",
  {
    id: integer().primaryKey(),
    welcomed: integer({ mode: "boolean" }).notNull().default(false),
    /** The day on which everyone was last scored. Null has the whole history checked for gaps. */
    scoredOn: text(),
    /** The permission as last seen, which tells whether a reminder fell due while it was denied. */
    notificationsAllowed: integer({ mode: "boolean" }).notNull().default(false),
    /** The clock's offset as last seen, in minutes. In a new time zone, quiet hours fall elsewhere. */
    utcOffset: integer(),
    /** Whose photos the library was last opened for, in case Android kills the app meanwhile. */
    pickingFor: text({ mode: "json" }).$type<PhotoOwner>(),
    lastBackupAt: integer({ mode: "timestamp_ms" }),
  },
  (table) => [check("device_state_single_row", sql`${table.id} = 1`)],
);
