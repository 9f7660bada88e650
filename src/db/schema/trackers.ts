import { sql } from "drizzle-orm";
import { check, index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";
import {
  ITEM_OUTCOME_LIMIT,
  ITEM_TEXT_LIMIT,
  TRACKER_KINDS,
  TRACKER_TITLE_LIMIT,
} from "@/domain/trackers";
import { hasLength, isOneOf } from "./checks";
import { interactions } from "./contacts";
import { people } from "./core";

export const trackers = sqliteTable(
  "trackers",
  {
    id: text().primaryKey(),
    personId: text().references(() => people.id, { onDelete: "cascade" }),
    title: text().notNull(),
    kind: text({ enum: TRACKER_KINDS }).notNull(),
    /** True of the one that the app makes for a person's "Something to ask next time". */
    isForNextTime: integer({ mode: "boolean" }).notNull().default(false),
    createdAt: integer({ mode: "timestamp_ms" }).notNull(),
    completedAt: integer({ mode: "timestamp_ms" }),
  },
  (table) => [
    index("trackers_by_person").on(table.personId),
    check("trackers_title", hasLength(table.title, 1, TRACKER_TITLE_LIMIT)),
    check("trackers_kind", isOneOf(table.kind, TRACKER_KINDS)),
  ],
);

export const trackerItems = sqliteTable(
  "tracker_items",
  {
    id: text().primaryKey(),
    trackerId: text()
      .notNull()
      .references(() => trackers.id, { onDelete: "cascade" }),
    text: text().notNull(),
    position: integer().notNull(),
    doneAt: integer({ mode: "timestamp_ms" }),
    doneOn: integer(),
    /** The contact in which it was ticked, whose day it follows. */
    contactId: text().references(() => interactions.id, { onDelete: "set null" }),
    /** A line about how it went. */
    outcome: text().notNull().default(""),
    letGoOn: integer(),
    letGoReason: text().notNull().default(""),
    privateNote: text().notNull().default(""),
    plannedOn: integer(),
    createdAt: integer({ mode: "timestamp_ms" }).notNull(),
  },
  (table) => [
    index("tracker_items_by_tracker").on(
      table.trackerId,
      table.position,
      table.doneAt,
      table.createdAt,
    ),
    index("tracker_items_by_contact").on(table.contactId),
    index("tracker_items_by_done_day")
      .on(table.doneOn)
      .where(sql`done_on is not null`),
    index("tracker_items_by_planned_day")
      .on(table.plannedOn)
      .where(sql`planned_on is not null`),
    check("tracker_items_text", hasLength(table.text, 1, ITEM_TEXT_LIMIT)),
    check("tracker_items_outcome", hasLength(table.outcome, 0, ITEM_OUTCOME_LIMIT)),
  ],
);
