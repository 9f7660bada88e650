import { z } from "zod";
import { momentFields } from "../archiveMoments";
import { archiveNoteSchema, archiveWordsSchema, DRAFT_STEPS, FAREWELL_REASONS } from "../archives";
import { CLOSING_KINDS } from "../closings";
import { CONTACT_KINDS } from "../contacts";
import { dateTextSchema as date } from "../days";
import { keyDateFields } from "../keyDates";
import { withoutControls } from "../text";
import { TRACKER_KINDS } from "../trackers";
import { count, id, instant, listOf } from "./fields";

const typed = z.string().overwrite(withoutControls);
const typedWords = z.object({
  title: typed,
  personName: typed,
  reason: z.enum(FAREWELL_REASONS),
  letter: typed,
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
    keyDates: listOf(keyDateFields),
    coverPhotoId: id.nullable(),
    trackerSnapshot: listOf(
      z.object({ title: z.string(), kind: z.enum(TRACKER_KINDS), items: listOf(frozenItem) }),
    ),
    timeTogether: z
      .object({
        firstOn: date,
        lastOn: date,
        kinds: listOf(z.object({ kind: z.enum(CONTACT_KINDS), count })),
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
    ...momentFields.shape,
    kind: z.enum(CONTACT_KINDS).nullable(),
    sourceId: id.nullable(),
    createdAt: instant,
  }),
};
