import type { KeyCost } from "@/domain/backup/keyCost";
import type { Bytes } from "@/domain/bytes";

export const NONCE_BYTES = 12;
export const TAG_BYTES = 16;

/** AES-256-GCM. Sealed bytes are a fresh nonce, the ciphertext and the tag. */
export interface Cipher {
  /** How much work it is to make a key from a newly chosen passphrase. */
  keyCost: KeyCost;
  randomBytes: (count: number) => Bytes;
  seal: (key: Bytes, plain: Bytes, additionalData: Bytes) => Promise<Bytes>;
  /** Rejects unless the key, the bytes and the additional data are all as they were sealed. */
  unseal: (key: Bytes, sealed: Bytes, additionalData: Bytes) => Promise<Bytes>;
}
