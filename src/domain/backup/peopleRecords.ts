import { z } from "zod";
import { contactFields } from "../contacts";
import { personFields, reminderDaysSchema, STAGES } from "../people";
import { day, id, instant, optionalDay } from "./fields";

const stage = z.enum(STAGES);

export const PEOPLE_RECORDS = {
  people: z.object({
    id,
    ...personFields.shape,
    coverPhotoId: id.nullable(),
    suggestionDeclinedAt: instant.nullable(),
    isTakingSpace: z.boolean().default(false),
    spaceEndedAt: instant.nullable().default(null),
    spaceEndedOn: optionalDay,
    createdAt: instant,
    updatedAt: instant,
  }),
  contacts: z.object({
    id,
    personId: id,
    day,
    at: instant,
    gatheringId: id.nullable().default(null),
    ...contactFields.shape,
  }),
  stageChanges: z.object({ id, personId: id, from: stage, to: stage, day, at: instant }),
  hiddenNotes: z.object({ personId: id, kind: z.string(), hiddenAt: instant }),
  hiddenPatterns: z.object({ kind: z.string(), hiddenAt: instant }),
  reminders: z.object({
    id,
    personId: id,
    countedFromDay: day,
    countedFrom: instant,
    reminderDays: reminderDaysSchema,
    snoozedOn: optionalDay,
    snoozedUntil: instant.nullable(),
  }),
};
