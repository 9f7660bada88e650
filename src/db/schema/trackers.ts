import { check, index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";
import {
  ITEM_OUTCOME_LIMIT,
  ITEM_TEXT_LIMIT,
  TRACKER_KINDS,
  TRACKER_TITLE_LIMIT,
} from "@/domain/trackers";
import { hasLength, isOneOf } from "./checks";
import { people } from "./core";

export const trackers = sqliteTable(
  "trackers",
  {
    id: text().primaryKey(),
    personId: text().references(() => people.id, { onDelete: "cascade" }),
    title: text().notNull(),
    kind: text({ enum: TRACKER_KINDS }).notNull(),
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
    /** A line about how it went. */
    outcome: text().notNull().default(""),
    createdAt: integer({ mode: "timestamp_ms" }).notNull(),
  },
  (table) => [
    index("tracker_items_by_tracker").on(
      table.trackerId,
      table.position,
      table.doneAt,
      table.createdAt,
    ),
    check("tracker_items_text", hasLength(table.text, 1, ITEM_TEXT_LIMIT)),
    check("tracker_items_outcome", hasLength(table.outcome, 0, ITEM_OUTCOME_LIMIT)),
  ],
);
