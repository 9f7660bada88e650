import { sql } from "drizzle-orm";
import { check, index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";
import { CONTACT_KINDS, CONTACT_NOTE_LIMIT, type Warmth } from "@/domain/contacts";
import { hasLength, isBetween, isOneOf } from "./checks";
import { people } from "./core";

export const interactions = sqliteTable(
  "interactions",
  {
    // The order of logging, which decides between contacts at the same instant.
    sequence: integer().primaryKey(),
    id: text().notNull().unique(),
    personId: text()
      .notNull()
      .references(() => people.id, { onDelete: "cascade" }),
    at: integer({ mode: "timestamp_ms" }).notNull(),
    day: integer().notNull(),
    /** Shared by the contacts that were logged together, one for each person. */
    gatheringId: text(),
    kind: text({ enum: CONTACT_KINDS }).notNull(),
    warmth: integer().$type<Warmth>().notNull(),
    note: text().notNull(),
  },
  (table) => [
    // Holds all that the rules read, so scoring never touches the rows and their notes.
    index("interactions_by_person").on(
      table.personId,
      table.day,
      table.at,
      table.sequence,
      table.warmth,
      table.kind,
    ),
    index("interactions_by_day").on(table.day),
    index("interactions_by_gathering")
      .on(table.gatheringId)
      .where(sql`gathering_id is not null`),
    check("interactions_kind", isOneOf(table.kind, CONTACT_KINDS)),
    check("interactions_warmth", isBetween(table.warmth, 1, 5)),
    check("interactions_note", hasLength(table.note, 0, CONTACT_NOTE_LIMIT)),
  ],
);
