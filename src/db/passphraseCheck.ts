import { type PassphraseCheck, passphraseCheckSchema } from "@/domain/backup/seal";
import type { Tx } from "./database";
import { readDeviceState, updateDeviceState } from "./deviceState";

/** Null until a sealed backup has been saved or restored on this phone. */
export async function readPassphraseCheck(tx: Tx): Promise<PassphraseCheck | null> {
  const { passphraseCheck } = await readDeviceState(tx);
  return passphraseCheck === null ? null : passphraseCheckSchema.parse(JSON.parse(passphraseCheck));
}

export function savePassphraseCheck(tx: Tx, check: PassphraseCheck): Promise<void> {
  return updateDeviceState(tx, { passphraseCheck: JSON.stringify(check) });
}
