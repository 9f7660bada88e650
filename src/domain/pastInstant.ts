import { z } from "zod";
import { type Day, dayOf } from "./days";

const NOT_IN_FUTURE = "Choose today or an earlier day.";

/** An instant up to today. A saved one stays valid when the clock has been set back behind it. */
export function pastInstant(today: Day, saved: Date | null): z.ZodType<Date, Date> {
  return z
    .date("Choose a date.")
    .refine((at) => dayOf(at) <= today || at.getTime() === saved?.getTime(), NOT_IN_FUTURE);
}
