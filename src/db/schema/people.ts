import {
  type AnySQLiteColumn,
  check,
  index,
  integer,
  primaryKey,
  sqliteTable,
  text,
} from "drizzle-orm/sqlite-core";
import {
  NAME_LIMIT,
  PERSON_NOTES_LIMIT,
  RELATIONSHIPS,
  REMINDER_DAYS,
  STAGES,
} from "@/domain/people";
import { hasLength, isBetween, isOneOf } from "./checks";
import { photos } from "./photos";

export const people = sqliteTable(
  "people",
  {
    id: text().primaryKey(),
    name: text().notNull(),
    type: text({ enum: RELATIONSHIPS }).notNull(),
    stage: text({ enum: STAGES }).notNull(),
    reminderDays: integer().notNull(),
    birthday: text(),
    notes: text().notNull(),
    coverPhotoId: text().references((): AnySQLiteColumn => photos.id, { onDelete: "set null" }),
    firstContactAt: integer({ mode: "timestamp_ms" }),
    lastContactAt: integer({ mode: "timestamp_ms" }),
    score: integer().notNull().default(0),
    /** When the user last answered "Not now" to a suggested stage. */
    suggestionDeclinedAt: integer({ mode: "timestamp_ms" }),
    createdAt: integer({ mode: "timestamp_ms" }).notNull(),
    updatedAt: integer({ mode: "timestamp_ms" }).notNull(),
  },
  (table) => [
    index("people_by_cover").on(table.coverPhotoId),
    check("people_name", hasLength(table.name, 1, NAME_LIMIT)),
    check("people_type", isOneOf(table.type, RELATIONSHIPS)),
    check("people_stage", isOneOf(table.stage, STAGES)),
    check("people_interval", isBetween(table.reminderDays, REMINDER_DAYS.min, REMINDER_DAYS.max)),
    check("people_notes", hasLength(table.notes, 0, PERSON_NOTES_LIMIT)),
    check("people_score", isBetween(table.score, 0, 100)),
  ],
);

export const stageChanges = sqliteTable(
  "stage_changes",
  {
    sequence: integer().primaryKey(),
    id: text().notNull().unique(),
    personId: text()
      .notNull()
      .references(() => people.id, { onDelete: "cascade" }),
    from: text("from_stage", { enum: STAGES }).notNull(),
    to: text("to_stage", { enum: STAGES }).notNull(),
    at: integer({ mode: "timestamp_ms" }).notNull(),
  },
  (table) => [
    index("stage_changes_by_person").on(table.personId),
    check("stage_changes_from", isOneOf(table.from, STAGES)),
    check("stage_changes_to", isOneOf(table.to, STAGES)),
  ],
);

export const scoreHistory = sqliteTable(
  "score_history",
  {
    personId: text()
      .notNull()
      .references(() => people.id, { onDelete: "cascade" }),
    weekStart: text().notNull(),
    score: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.personId, table.weekStart] }),
    check("score_history_score", isBetween(table.score, 0, 100)),
  ],
);

export const hiddenNotes = sqliteTable(
  "hidden_notes",
  {
    personId: text()
      .notNull()
      .references(() => people.id, { onDelete: "cascade" }),
    kind: text().notNull(),
    hiddenAt: integer({ mode: "timestamp_ms" }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.personId, table.kind] })],
);
