import type { z } from "zod";
import { Refusal } from "../failures";

export class DamagedBackup extends Refusal {
  /** What is wrong with it, as a clause. */
  readonly fault: string;

  constructor(fault: string) {
    super(`That backup is damaged: ${fault}.`);
    this.fault = fault;
  }
}

/** Returns a part of a backup as its schema reads it, or refuses. `place` is the path to that part. */
export function undamaged<Part>(
  schema: z.ZodType<Part>,
  saved: unknown,
  place: PropertyKey[] = [],
): Part {
  const result = schema.safeParse(saved);
  if (result.success) return result.data;
  throw new DamagedBackup(describeFault([...place, ...(result.error.issues[0]?.path ?? [])]));
}

function describeFault([list, key, field]: PropertyKey[]): string {
  if (typeof key !== "number") return `its “${String(key ?? list)}” entry is missing or wrong`;
  if (field === "fileUri")
    return `the path of photo ${key + 1} does not lead to a file in its photos folder`;
  const record = `record ${key + 1} of “${String(list)}”`;
  return field === undefined
    ? `${record} is not valid`
    : `${record} has a missing or wrong “${String(field)}”`;
}
