import type { z } from "zod";

/** A failure whose message is written for the user. */
export class Refusal extends Error {
  override name = "Refusal";
}

/** Returns the input as the schema cleans it, or refuses with its first fault. */
export function checked<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  // Compiling a schema would take longer than checking one input with it.
  const result = schema.safeParse(input, { jitless: true });
  if (!result.success) throw new Refusal(result.error.issues[0]?.message);
  return result.data;
}

/** Returns a record that was looked up, or refuses because it is gone. */
export function existing<Found>(record: Found | null | undefined, noun: string): Found {
  if (record === null || record === undefined) {
    throw new Refusal(`This ${noun} is no longer in your journal.`);
  }
  return record;
}

/** Only the innermost error is read: the query errors around it quote the user's own text. */
export function isStorageFull(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  if (error.cause) return isStorageFull(error.cause);
  return /disk is full|no space left|enough space|out of space/i.test(error.message);
}

/** Why an action failed, in words for the user. It says only what is known. */
export function explainFailure(error: unknown): string {
  if (error instanceof Refusal) return error.message;
  if (isStorageFull(error)) {
    return "Not saved: your phone’s storage is full. Free some space and try again.";
  }
  return "Something went wrong, and that did not finish. Please try again.";
}
