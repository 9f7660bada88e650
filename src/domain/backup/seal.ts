import { z } from "zod";
import { type Bytes, toUtf8 } from "../bytes";
import { Refusal } from "../failures";
import { undamaged } from "./damage";
import { instant } from "./fields";
import { BACKUP_VERSION } from "./format";
import { isAffordable, keyCostSchema } from "./keyCost";
import { readVersionedJson } from "./versionedJson";

/** The one readable file of a sealed backup. */
export const SEAL_FILE = "stillnear.json";
const SEAL_FORMAT = "stillnear-sealed-backup";

export const SALT_BYTES = 16;
/** A known text that is sealed, so that a wrong passphrase can be told from a damaged file. */
export const CHECK_TEXT = "Stillnear";
const SEALED_CHECK_BYTES = 37;

const hex = (bytes: number): z.ZodType<string> => z.hex().length(2 * bytes);

/** What tells whether a passphrase is the chosen one. It cannot give the passphrase back. */
export const passphraseCheckSchema = z.object({
  salt: hex(SALT_BYTES),
  scrypt: keyCostSchema,
  check: hex(SEALED_CHECK_BYTES),
});
export type PassphraseCheck = z.output<typeof passphraseCheckSchema>;

const sealSchema = passphraseCheckSchema.extend({ savedAt: instant });
export type Seal = z.output<typeof sealSchema>;

/** Where a sealed backup keeps the file that a readable one keeps at this path. */
export function sealedPathOf(path: string): string {
  return path.replace(/\.\w+$/, ".sealed");
}

export function writeSealFile({ savedAt, salt, scrypt, check }: Seal): Bytes {
  const file = { format: SEAL_FORMAT, version: BACKUP_VERSION, savedAt, salt, scrypt, check };
  return toUtf8(`${JSON.stringify(file, null, 2)}\n`);
}

export function readSealFile(bytes: Bytes): Seal {
  const seal = undamaged(sealSchema, readVersionedJson(SEAL_FILE, SEAL_FORMAT, bytes));
  if (!isAffordable(seal.scrypt))
    throw new Refusal("Opening that backup would take more memory or time than a phone has.");
  return seal;
}
