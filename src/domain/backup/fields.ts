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

export function isDayField(field: z.ZodType | undefined): boolean {
  return field === day || field === optionalDay;
}

/** A list that stops at its first fault. Describing every fault of a long one runs out of memory. */
export function listOf<Item>(item: z.ZodType<Item>): z.ZodType<Item[]> {
  return z.array(z.unknown()).transform((inputs, context) => {
    const items = [];
    for (const [index, input] of inputs.entries()) {
      const result = item.safeParse(input);
      if (!result.success) {
        const path = [index, ...(result.error.issues[0]?.path ?? [])];
        context.issues.push({ code: "custom", path, input });
        return z.NEVER;
      }
      items.push(result.data);
    }
    return items;
  });
}
