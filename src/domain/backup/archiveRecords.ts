import { z } from "zod";
import { archiveNoteSchema, archiveWordsSchema, DRAFT_STEPS, FAREWELL_REASONS } from "../archives";
import { CLOSING_KINDS } from "../closings";
import { CONTACT_KINDS, CONTACT_NOTE_LIMIT } from "../contacts";
import { dateTextSchema as date } from "../days";
import { keyDateSchema } from "../keyDates";
import { longText } from "../text";
import { TRACKER_KINDS } from "../trackers";
import { count, id, instant } from "./fields";

const typedWords = z.object({
  title: z.string(),
  personName: z.string(),
  reason: z.enum(FAREWELL_REASONS),
  letter: z.string(),
});

const frozenItem = z.object({
  text: z.string(),
  doneOn: date.nullable(),
  outcome: z.string(),
  privateNote: z.string().optional(),
  letGo: z.object({ on: date, why: z.string() }).optional(),
  closing: z.object({ kind: z.enum(CLOSING_KINDS), on: date }).optional(),
});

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
    draftChoices: z.record(id, z.boolean()).default({}),
    isBegun: z.boolean().default(true),
    isCovered: z.boolean().default(false),
    createdAt: instant,
    finishedAt: instant.nullable(),
  })
  .refine((one) => one.finishedAt === null || archiveWordsSchema.safeParse(one).success);

export const ARCHIVE_RECORDS = {
  archives: archive,
  archiveNotes: z.object({ id, archiveId: id, ...archiveNoteSchema.shape, createdAt: instant }),
  archiveMoments: z.object({
    id,
    archiveId: id,
    date: date.or(z.string().regex(/^\d{4}$/)),
    text: longText(CONTACT_NOTE_LIMIT).refine((text) => text !== ""),
    kind: z.enum(CONTACT_KINDS).nullable(),
    sourceId: id.nullable(),
    createdAt: instant,
  }),
};
