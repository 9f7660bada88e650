import { z } from "zod";
import { type Bytes, fromUtf8 } from "../bytes";
import { Refusal } from "../failures";
import { DamagedBackup, undamaged } from "./damage";
import { BACKUP_VERSION } from "./format";

const versionedSchema = z.looseObject({ version: z.int().min(1) });

/** Reads a JSON file of a backup, or refuses one of another format or a later version. */
export function readVersionedJson(
  name: string,
  format: string,
  bytes: Bytes,
): z.output<typeof versionedSchema> {
  const json = parseJson(name, bytes);
  if (!z.object({ format: z.literal(format) }).safeParse(json).success)
    throw new Refusal(`That folder’s ${name} is not a Stillnear backup.`);
  const file = undamaged(versionedSchema, json);
  if (file.version > BACKUP_VERSION)
    throw new Refusal("That backup was saved by a newer Stillnear. Update the app to restore it.");
  return file;
}

function parseJson(name: string, bytes: Bytes): unknown {
  try {
    return JSON.parse(fromUtf8(bytes));
  } catch {
    throw new DamagedBackup(`${name} is cut short or is not JSON in UTF-8`);
  }
}
