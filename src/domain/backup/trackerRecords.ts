import { z } from "zod";
import { longText, optionalLine } from "../text";
import { ITEM_OUTCOME_LIMIT, itemFields, PRIVATE_NOTE_LIMIT, trackerSchema } from "../trackers";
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
      privateNote: longText(PRIVATE_NOTE_LIMIT).default(""),
      plannedOn: optionalDay,
      createdAt: instant,
    })
    .refine(({ doneAt, doneOn }) => (doneAt === null) === (doneOn === null)),
};
