import { sql } from "drizzle-orm";
import {
  type AnySQLiteColumn,
  check,
  index,
  integer,
  sqliteTable,
  text,
} from "drizzle-orm/sqlite-core";
import { CAPTION_LIMIT, PHOTO_OWNER_TYPES } from "@/domain/photos";
import { archives } from "./archives";
import { hasLength, isOneOf } from "./checks";
import { people } from "./people";

export const photos = sqliteTable(
  "photos",
  {
    sequence: integer().primaryKey(),
    id: text().notNull().unique(),
    ownerType: text({ enum: PHOTO_OWNER_TYPES }).notNull(),
    ownerId: text().notNull(),
    fileUri: text().notNull(),
    width: integer().notNull(),
    height: integer().notNull(),
    caption: text().notNull().default(""),
    takenAt: text(),
    createdAt: integer({ mode: "timestamp_ms" }).notNull(),
    // A foreign key points at one table, so the owner is derived into one column for each.
    personId: text()
      .generatedAlwaysAs(sql`case owner_type when 'person' then owner_id end`)
      .references((): AnySQLiteColumn => people.id, { onDelete: "cascade" }),
    archiveId: text()
      .generatedAlwaysAs(sql`case owner_type when 'archive' then owner_id end`)
      .references((): AnySQLiteColumn => archives.id, { onDelete: "cascade" }),
  },
  (table) => [
    index("photos_by_person").on(table.personId),
    index("photos_by_archive").on(table.archiveId),
    index("photos_by_file").on(table.fileUri),
    check("photos_owner_type", isOneOf(table.ownerType, PHOTO_OWNER_TYPES)),
    check("photos_caption", hasLength(table.caption, 0, CAPTION_LIMIT)),
  ],
);
