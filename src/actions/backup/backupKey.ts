import { scryptAsync } from "@noble/hashes/scrypt.js";
import { bytesToHex, hexToBytes } from "@noble/hashes/utils.js";
import { newPassphraseSchema, normalizePassphrase } from "@/domain/backup/passphrase";
import { CHECK_TEXT, type PassphraseCheck, SALT_BYTES, SEAL_FILE } from "@/domain/backup/seal";
import type { OnStep } from "@/domain/backup/steps";
import { type Bytes, toUtf8 } from "@/domain/bytes";
import { checked } from "@/domain/failures";
import type { Services } from "@/services/services";

// scrypt pauses on a timer this often, which lets a frame be drawn and Cancel be pressed.
const PAUSE_EVERY_MS = 50;

/** A passphrase's key. It is never stored. */
export interface BackupKey {
  passphraseCheck: PassphraseCheck;
  seal: (path: string, plain: Bytes) => Promise<Bytes>;
  /** Null unless these very bytes were sealed with this key, for this path. */
  unseal: (path: string, sealed: Bytes) => Promise<Bytes | null>;
}

/** The key of a newly chosen passphrase. The phone adopts it once a backup has been saved with it. */
export async function createKey(
  services: Services,
  passphrase: string,
  onStep?: OnStep,
): Promise<BackupKey> {
  const { randomBytes, keyCost } = services.cipher;
  const recipe = { salt: bytesToHex(randomBytes(SALT_BYTES)), scrypt: keyCost };
  return deriveKey(services, checked(newPassphraseSchema, passphrase), recipe, onStep);
}

/** The key of a passphrase that was chosen before. Null if this is not that passphrase. */
export async function recallKey(
  services: Services,
  passphrase: string,
  known: PassphraseCheck,
  onStep?: OnStep,
): Promise<BackupKey | null> {
  const key = await deriveKey(services, passphrase, known, onStep);
  return (await key.unseal(SEAL_FILE, hexToBytes(known.check))) ? key : null;
}

async function deriveKey(
  { cipher }: Services,
  passphrase: string,
  { salt, scrypt }: Omit<PassphraseCheck, "check">,
  onStep?: OnStep,
): Promise<BackupKey> {
  let lastPercent: number | undefined;
  const key = await scryptAsync(toUtf8(normalizePassphrase(passphrase)), hexToBytes(salt), {
    ...scrypt,
    dkLen: 32,
    asyncTick: PAUSE_EVERY_MS,
    onProgress(share) {
      const percent = Math.floor(100 * share);
      if (percent !== lastPercent) onStep?.({ name: "key", percent });
      lastPercent = percent;
    },
  });
  const seal: BackupKey["seal"] = (path, plain) => cipher.seal(key, plain, toUtf8(path));
  return {
    passphraseCheck: { salt, scrypt, check: bytesToHex(await seal(SEAL_FILE, toUtf8(CHECK_TEXT))) },
    seal,
    // Each system words the mismatch differently, and none says more than that there is one.
    unseal: (path, sealed) => cipher.unseal(key, sealed, toUtf8(path)).catch(() => null),
  };
}
