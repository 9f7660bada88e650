import { createCipheriv, createDecipheriv, randomBytes } from "node:crypto";
import type { Bytes } from "@/domain/bytes";
import { type Cipher, NONCE_BYTES, TAG_BYTES } from "@/services/cipher";

const joined = (...parts: Uint8Array[]): Bytes => new Uint8Array(Buffer.concat(parts));

/** The real algorithm, from Node. Its keys cost next to nothing, since tests make hundreds. */
export function createNodeCipher(): Cipher {
  return {
    keyCost: { N: 2, r: 1, p: 1 },
    randomBytes: (count) => joined(randomBytes(count)),
    async seal(key, plain, additionalData) {
      const nonce = randomBytes(NONCE_BYTES);
      const cipher = createCipheriv("aes-256-gcm", key, nonce).setAAD(additionalData);
      return joined(nonce, cipher.update(plain), cipher.final(), cipher.getAuthTag());
    },
    async unseal(key, sealed, additionalData) {
      const decipher = createDecipheriv("aes-256-gcm", key, sealed.subarray(0, NONCE_BYTES));
      decipher.setAAD(additionalData).setAuthTag(sealed.subarray(-TAG_BYTES));
      return joined(decipher.update(sealed.subarray(NONCE_BYTES, -TAG_BYTES)), decipher.final());
    },
  };
}
