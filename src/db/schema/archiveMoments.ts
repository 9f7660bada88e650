import { check, index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";
import { CONTACT_KINDS, CONTACT_NOTE_LIMIT } from "@/domain/contacts";
import { hasLength } from "./checks";
import { archives } from "./core";

export const archiveMoments = sqliteTable(
  "archive_moments",
  {
    id: text().primaryKey(),
    archiveId: text()
      .notNull()
      .references(() => archives.id, { onDelete: "cascade" }),
    /** A day, or only a year. */
    date: text().notNull(),
    text: text().notNull(),
    kind: text({ enum: CONTACT_KINDS }),
    /** The record that it was copied from. It is no foreign key, since the copy outlives that. */
    sourceId: text(),
    createdAt: integer({ mode: "timestamp_ms" }).notNull(),
  },
  (table) => [
    index("archive_moments_by_archive").on(table.archiveId),
    check("archive_moments_text", hasLength(table.text, 1, CONTACT_NOTE_LIMIT)),
  ],
);
