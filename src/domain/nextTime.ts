import { z } from "zod";
import type { Day } from "./days";
import { optionalLine } from "./text";
import { ITEM_TEXT_LIMIT, plannedDaySchema } from "./trackers";

export const NEXT_TIME_TITLE = "For next time";

/** "Something to ask next time". With no text, there is nothing to ask. */
export interface NextTime {
  text: string;
  plannedOn: Day | null;
}

export const NOTHING_TO_ASK: NextTime = { text: "", plannedOn: null };

/** A form shows the words and the day as one field, so a fault in either is a fault of the whole. */
export function nextTimeSchema(today: Day): z.ZodType<NextTime, NextTime> {
  const parts = z
    .object({ text: optionalLine(ITEM_TEXT_LIMIT), plannedOn: plannedDaySchema(today) })
    .refine(
      ({ text, plannedOn }) => text !== "" || plannedOn === null,
      "Write what to ask, or choose “No day”.",
    );
  return z.custom<NextTime>().transform((input, context) => {
    const result = parts.safeParse(input, { jitless: true });
    result.error?.issues.forEach(({ message }) => context.addIssue(message));
    return result.data ?? z.NEVER;
  });
}
