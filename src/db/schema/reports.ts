import { check, index, integer, primaryKey, sqliteTable, text } from "drizzle-orm/sqlite-core";
import { STAGES } from "@/domain/people";
import { isBetween, isOneOf } from "./checks";
import { people } from "./core";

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
    day: integer().notNull(),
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

export const hiddenPatterns = sqliteTable("hidden_patterns", {
  kind: text().primaryKey(),
  hiddenAt: integer({ mode: "timestamp_ms" }).notNull(),
});
