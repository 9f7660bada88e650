import { sql } from "drizzle-orm";
import {
  type AnySQLiteColumn,
  check,
  index,
  integer,
  sqliteTable,
  text,
} from "drizzle-orm/sqlite-core";
import { ARCHIVE_TITLE_LIMIT, FAREWELL_REASONS } from "@/domain/archives";
import { hasLength, isOneOf } from "./checks";
import { people } from "./people";
import { photos } from "./photos";

export const archives = sqliteTable(
  "archives",
  {
    id: text().primaryKey(),
    personId: text().references(() => people.id, { onDelete: "set null" }),
    personName: text().notNull().default(""),
    reason: text({ enum: FAREWELL_REASONS }).notNull().default("other"),
    title: text().notNull().default(""),
    letter: text().notNull().default(""),
    keyDates: text({ mode: "json" }).notNull().default([]),
    coverPhotoId: text().references((): AnySQLiteColumn => photos.id, { onDelete: "set null" }),
    trackerSnapshot: text({ mode: "json" }).notNull().default([]),
    createdAt: integer({ mode: "timestamp_ms" }).notNull(),
    /** Null while the archive is a draft. */
    finishedAt: integer({ mode: "timestamp_ms" }),
  },
  (table) => [
    index("archives_by_person").on(table.personId, table.finishedAt),
    index("archives_by_cover").on(table.coverPhotoId),
    check("archives_reason", isOneOf(table.reason, FAREWELL_REASONS)),
    check(
      "archives_title",
      sql`${table.finishedAt} is null or ${hasLength(table.title, 1, ARCHIVE_TITLE_LIMIT)}`,
    ),
  ],
);
