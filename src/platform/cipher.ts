import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  getRandomValues,
} from "expo-crypto";
import { KEY_COST } from "@/domain/backup/keyCost";
import type { Bytes } from "@/domain/bytes";
import { type Cipher, NONCE_BYTES, TAG_BYTES } from "@/services/cipher";

// Keys and sealed data are shared objects on both systems, though their types do not say so.
function releaseNative(object: object): void {
  (object as { release: () => void }).release();
}

/** `release` frees an object's native memory, which for sealed data is a whole photo. */
export function createCipher(release = releaseNative): Cipher {
  async function holding<Held extends object>(
    object: Held,
    work: (object: Held) => Promise<Uint8Array>,
  ): Promise<Bytes> {
    try {
      return (await work(object)) as Bytes;
    } finally {
      release(object);
    }
  }

  return {
    keyCost: KEY_COST,
    randomBytes: (count) => getRandomValues(new Uint8Array(count)),

    async seal(keyBytes, plain, additionalData) {
      return holding(await AESEncryptionKey.import(keyBytes), async (key) =>
        holding(await aesEncryptAsync(plain, key, { additionalData }), (data) => data.combined()),
      );
    },

    async unseal(keyBytes, sealed, additionalData) {
      const plain = await holding(await AESEncryptionKey.import(keyBytes), (key) =>
        holding(AESSealedData.fromCombined(sealed), (data) =>
          aesDecryptAsync(data, key, { additionalData }),
        ),
      );
      // Android hands back its whole buffer, which on versions 7 to 9 can end in spare zeros.
      return plain.slice(0, sealed.length - NONCE_BYTES - TAG_BYTES);
    },
  };
}
