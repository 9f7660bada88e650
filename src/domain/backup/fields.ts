import { z } from "zod";
import { dateTextSchema, dayFromText } from "../days";

export const id = z.string().regex(/^[\w-]{1,64}$/);
export const count = z.int().min(0);

export const instant = z
  .string()
  .overwrite((text) => text.replace(" ", "T"))
  .check(z.iso.datetime({ offset: true }))
  .transform((text) => new Date(text));

/** A `Day`, which the file spells as a date. */
export const day = dateTextSchema.transform(dayFromText);
export const optionalDay = day.nullable().default(null);

export function isDayField(field: z.ZodType): boolean {
  return field === day || field === optionalDay;
}
