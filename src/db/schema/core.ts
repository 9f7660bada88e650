import { sql } from "drizzle-orm";
import {
  type AnySQLiteColumn,
  check,
  index,
  integer,
  sqliteTable,
  text,
} from "drizzle-orm/sqlite-core";
import {
  ARCHIVE_TITLE_LIMIT,
  type ArchiveWords,
  DRAFT_STEPS,
  FAREWELL_REASONS,
  LETTER_LIMIT,
} from "@/domain/archives";
import type { TimeTogether, TrackerSnapshot } from "@/domain/archiveSnapshots";
import type { KeyDate } from "@/domain/keyDates";
import {
  NAME_LIMIT,
  PERSON_NOTES_LIMIT,
  RELATIONSHIPS,
  REMINDER_DAYS,
  STAGES,
} from "@/domain/people";
import { CAPTION_LIMIT, PHOTO_OWNER_TYPES } from "@/domain/photos";
import { hasLength, isBetween, isOneOf } from "./checks";

// These three tables refer to one another, through owners and covers, so they share a file.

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
    phone: text().notNull().default(""),
    firstContactDay: integer(),
    lastContactDay: integer(),
    lastContactAt: integer({ mode: "timestamp_ms" }),
    score: integer().notNull().default(0),
    /** When the user last answered "Not now" to a suggested stage. */
    suggestionDeclinedAt: integer({ mode: "timestamp_ms" }),
    isTakingSpace: integer({ mode: "boolean" }).notNull().default(false),
    spaceEndedAt: integer({ mode: "timestamp_ms" }),
    spaceEndedOn: integer(),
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

export const archives = sqliteTable(
  "archives",
  {
    id: text().primaryKey(),
    personId: text().references(() => people.id, { onDelete: "set null" }),
    personName: text().notNull().default(""),
    reason: text({ enum: FAREWELL_REASONS }).notNull().default("other"),
    title: text().notNull().default(""),
    letter: text().notNull().default(""),
    keyDates: text({ mode: "json" }).$type<KeyDate[]>().notNull().default([]),
    coverPhotoId: text().references((): AnySQLiteColumn => photos.id, { onDelete: "set null" }),
    trackerSnapshot: text({ mode: "json" }).$type<TrackerSnapshot>().notNull().default([]),
    timeTogether: text({ mode: "json" }).$type<TimeTogether>(),
    draftStep: text({ enum: DRAFT_STEPS }).notNull().default("title"),
    pendingWords: text({ mode: "json" }).$type<ArchiveWords>(),
    /** Whether each photo or contact goes into a draft, by id, where the user has said. */
    draftChoices: text({ mode: "json" }).$type<Record<string, boolean>>().notNull().default({}),
    /** False until the user has written or chosen something. Such a draft pauses nothing. */
    isBegun: integer({ mode: "boolean" }).notNull().default(true),
    isCovered: integer({ mode: "boolean" }).notNull().default(false),
    createdAt: integer({ mode: "timestamp_ms" }).notNull(),
    /** Null while the archive is a draft. */
    finishedAt: integer({ mode: "timestamp_ms" }),
  },
  (table) => [
    index("archives_by_person").on(table.personId, table.finishedAt),
    index("archives_by_cover").on(table.coverPhotoId),
    check("archives_reason", isOneOf(table.reason, FAREWELL_REASONS)),
    // A draft holds whatever was typed.
    check(
      "archives_letter",
      sql`${table.finishedAt} is null or ${hasLength(table.letter, 0, LETTER_LIMIT)}`,
    ),
    check(
      "archives_title",
      sql`${table.finishedAt} is null or ${hasLength(table.title, 1, ARCHIVE_TITLE_LIMIT)}`,
    ),
  ],
);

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
    /** Null until the user puts the owner's photos in order. Those without one come last. */
    position: integer(),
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
