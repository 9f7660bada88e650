import { check, index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";
import { ARCHIVE_NOTE_LIMIT } from "@/domain/archives";
import { hasLength } from "./checks";
import { archives } from "./core";

export const archiveNotes = sqliteTable(
  "archive_notes",
  {
    id: text().primaryKey(),
    archiveId: text()
      .notNull()
      .references(() => archives.id, { onDelete: "cascade" }),
    date: text().notNull(),
    text: text().notNull(),
    createdAt: integer({ mode: "timestamp_ms" }).notNull(),
  },
  (table) => [
    index("archive_notes_by_archive").on(table.archiveId),
    check("archive_notes_text", hasLength(table.text, 1, ARCHIVE_NOTE_LIMIT)),
  ],
);
