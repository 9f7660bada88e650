import { z } from "zod";

/** scrypt's settings, under the names that RFC 7914 gives them. */
export const keyCostSchema = z.object({
  N: z
    .int()
    .min(2)
    .refine((value) => 2 ** Math.round(Math.log2(value)) === value),
  r: z.int().min(1),
  p: z.int().min(1),
});

export type KeyCost = z.output<typeof keyCostSchema>;

/** 32 MB of memory, and a few seconds on a phone. */
export const KEY_COST: KeyCost = { N: 2 ** 15, r: 8, p: 1 };

/** Up to four times the memory and time of `KEY_COST`. */
export function isAffordable({ N, r, p }: KeyCost): boolean {
  return r <= 32 && p <= 16 && N * r * p <= 2 ** 20;
}
