import { z } from "zod";
import { optionalLine } from "../text";
import { ITEM_OUTCOME_LIMIT, itemFields, storedNoteSchema, trackerSchema } from "../trackers";
import { count, id, instant, optionalDay } from "./fields";

export const TRACKER_RECORDS = {
  trackers: z.object({
    id,
    ...trackerSchema.shape,
    isForNextTime: z.boolean().default(false),
    createdAt: instant,
    completedAt: instant.nullable(),
  }),
  trackerItems: z
    .object({
      id,
      trackerId: id,
      position: count,
      ...itemFields.shape,
      doneAt: instant.nullable(),
      doneOn: optionalDay,
      contactId: id.nullable().default(null),
      letGoOn: optionalDay,
      letGoReason: optionalLine(ITEM_OUTCOME_LIMIT).default(""),
      privateNote: storedNoteSchema.default(""),
      plannedOn: optionalDay,
      createdAt: instant,
    })
    .refine(({ doneAt, doneOn }) => (doneAt === null) === (doneOn === null))
    .refine(({ doneOn, letGoOn }) => doneOn === null || letGoOn === null),
};
