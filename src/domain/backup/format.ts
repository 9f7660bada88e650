import { z } from "zod";
import { archiveNoteSchema, archiveWordsSchema, DRAFT_STEPS, FAREWELL_REASONS } from "../archives";
import { contactFields, CONTACT_KINDS } from "../contacts";
import { dateTextSchema, dayFromText, mondayOf } from "../days";
import { keyDateSchema } from "../keyDates";
import { personFields, reminderDaysSchema, STAGES } from "../people";
import { PHOTO_FOLDER, PHOTO_OWNER_TYPES, photoSchema } from "../photos";
import { type Preferences, preferencesSchema } from "../settings";
import { itemFields, TRACKER_KINDS, trackerSchema } from "../trackers";

export const JOURNAL_FILE = "journal.json";
export const BACKUP_FORMAT = "stillnear-backup";
export const BACKUP_VERSION = 1;
export const MAX_JOURNAL_MEGABYTES = 100;

const id = z.string().regex(/^[\w-]{1,64}$/);
const instant = z
  .string()
  .overwrite((text) => text.replace(" ", "T"))
  .check(z.iso.datetime({ offset: true }))
  .transform((text) => new Date(text));
const date = dateTextSchema;
const count = z.int().min(0);
const score = count.max(100);
const stage = z.enum(STAGES);
const typedWords = z.object({
  title: z.string(),
  personName: z.string(),
  reason: z.enum(FAREWELL_REASONS),
  letter: z.string(),
});

/** A plain file name in the photo folder, so that no path can lead out of it. */
const photoPath = z.string().regex(new RegExp(`^${PHOTO_FOLDER}/[\\w-]{1,64}\\.jpg$`));

const frozenItem = z.object({ text: z.string(), doneOn: date.nullable(), outcome: z.string() });

const archive = z
  .object({
    id,
    personId: id.nullable(),
    ...typedWords.shape,
    keyDates: z.array(keyDateSchema),
    coverPhotoId: id.nullable(),
    trackerSnapshot: z.array(
      z.object({ title: z.string(), kind: z.enum(TRACKER_KINDS), items: z.array(frozenItem) }),
    ),
    timeTogether: z
      .object({
        firstOn: date,
        lastOn: date,
        kinds: z.array(z.object({ kind: z.enum(CONTACT_KINDS), count })),
      })
      .nullable(),
    draftStep: z.enum(DRAFT_STEPS),
    pendingWords: typedWords.nullable(),
    createdAt: instant,
    finishedAt: instant.nullable(),
  })
  .refine((one) => one.finishedAt === null || archiveWordsSchema.safeParse(one).success);

/** One record of each list. What follows from other records, such as today's score, is left out. */
export const RECORDS = {
  people: z.object({
    id,
    ...personFields.shape,
    coverPhotoId: id.nullable(),
    suggestionDeclinedAt: instant.nullable(),
    createdAt: instant,
    updatedAt: instant,
  }),
  contacts: z.object({ id, personId: id, at: instant, ...contactFields.shape }),
  stageChanges: z.object({ id, personId: id, from: stage, to: stage, at: instant }),
  scoreHistory: z.object({
    personId: id,
    weekStart: date.refine((text) => mondayOf(dayFromText(text)) === dayFromText(text)),
    score,
  }),
  hiddenNotes: z.object({ personId: id, kind: z.string(), hiddenAt: instant }),
  reminders: z.object({
    id,
    personId: id,
    countedFrom: instant,
    intervalDays: reminderDaysSchema,
    snoozedUntil: instant.nullable(),
  }),
  trackers: z.object({
    id,
    ...trackerSchema.shape,
    createdAt: instant,
    completedAt: instant.nullable(),
  }),
  trackerItems: z.object({
    id,
    trackerId: id,
    position: count,
    ...itemFields.shape,
    doneAt: instant.nullable(),
    createdAt: instant,
  }),
  archives: archive,
  archiveNotes: z.object({ id, archiveId: id, ...archiveNoteSchema.shape, createdAt: instant }),
  photos: z.object({
    id,
    ownerType: z.enum(PHOTO_OWNER_TYPES),
    ownerId: id,
    fileUri: photoPath,
    width: count.min(1),
    height: count.min(1),
    ...photoSchema.shape,
    createdAt: instant,
  }),
};

export type ListName = keyof typeof RECORDS;
export type Records = { [Name in ListName]: z.output<(typeof RECORDS)[Name]>[] };
export const LIST_NAMES = Object.keys(RECORDS) as ListName[];

export interface Backup extends Records {
  savedAt: Date;
  settings: Preferences;
}

export const headerSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.int().min(1) });

export const backupSchema = z.object({
  savedAt: instant,
  settings: preferencesSchema,
  ...Object.fromEntries(LIST_NAMES.map((name) => [name, z.array(RECORDS[name])])),
}) as z.ZodType as z.ZodType<Backup>;
