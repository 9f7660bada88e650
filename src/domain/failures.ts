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

/** What `checked` would refuse the input with, if it would. */
export function faultOf(schema: z.ZodType, input: unknown): string | undefined {
  return schema.safeParse(input).error?.issues[0]?.message;
}

/** Returns a record that was looked up, or refuses because it is gone. */
export function existing<Found>(record: Found | null | undefined, noun: string): Found {
  if (record === null || record === undefined) {
    throw new Refusal(`This ${noun} is no longer in your journal.`);
  }
  return record;
}

/** The journal's database cannot be trusted. */
export class Damage extends Error {
  override name = "Damage";
}

/** Only the innermost error is read: the query errors around it quote the user's own text. */
function rootCause(error: unknown): Error | undefined {
  if (!(error instanceof Error)) return undefined;
  return error.cause ? rootCause(error.cause) : error;
}

export function isStorageFull(error: unknown): boolean {
  return /disk is full|no space left|enough space|out of space/i.test(
    rootCause(error)?.message ?? "",
  );
}

const SQLITE_DAMAGE =
  /disk image is malformed|file is not a database|malformed database schema|unsupported file format/;

export function isDamage(error: unknown): boolean {
  const cause = rootCause(error);
  if (cause === undefined || cause instanceof Refusal) return false;
  return cause instanceof Damage || SQLITE_DAMAGE.test(cause.message);
}

/** These quote nothing of the journal, so they alone may show above the app lock. */
export const GENERAL_FAILURES = {
  storageFull: "Not saved: your phone’s storage is full. Free some space and try again.",
  damage: "That did not finish, because your journal is damaged.",
  unknown: "Something went wrong, and that did not finish. Please try again.",
  prompt: "Your phone could not check that it is you. Please try again.",
  upkeep: "Scores and reminders could not be brought up to date.",
  upkeepWhenFull: "Your phone’s storage is full, so scores and reminders may be out of date.",
};

export function isGeneralFailure(message: string): boolean {
  return Object.values(GENERAL_FAILURES).includes(message);
}

/** Why an action failed, in words for the user. It says only what is known. */
export function explainFailure(error: unknown): string {
  if (isDamage(error)) return GENERAL_FAILURES.damage;
  if (error instanceof Refusal) return error.message;
  return isStorageFull(error) ? GENERAL_FAILURES.storageFull : GENERAL_FAILURES.unknown;
}
