import { sql } from "drizzle-orm";
import { check, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";
import { REMINDER_DAYS } from "@/domain/people";
import type { PeopleOrder } from "@/domain/peopleList";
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
    namesInNotifications: integer({ mode: "boolean" }).notNull().default(true),
    birthdayNotices: integer({ mode: "boolean" }).notNull().default(false),
    weeklyLook: integer({ mode: "boolean" }).notNull().default(false),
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
    peopleOrder: text().$type<PeopleOrder>().notNull().default("name"),
    birthdayNoticesOffered: integer({ mode: "boolean" }).notNull().default(false),
    lastBackupAt: integer({ mode: "timestamp_ms" }),
    /** When the oldest change that no backup holds was made. */
    changedSinceBackupAt: integer({ mode: "timestamp_ms" }),
    backupPutOffAt: integer({ mode: "timestamp_ms" }),
    /** What tells whether a passphrase is the chosen one. It cannot give the passphrase back. */
    passphraseCheck: text(),
  },
  (table) => [check("device_state_single_row", sql`${table.id} = 1`)],
);
