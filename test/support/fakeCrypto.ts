// expo-crypto's AES on Node's, as strict as Android: it takes only bytes, and pads what it decrypts.
import { webcrypto } from "node:crypto";

export const unreleased = new Set();

function held(fields) {
  const object = { ...fields, release: () => unreleased.delete(object) };
  unreleased.add(object);
  return object;
}

function live(object) {
  if (!unreleased.has(object)) throw new Error("Cannot use a shared object that was released");
  return object;
}

function onlyBytes(input) {
  if (!ArrayBuffer.isView(input)) throw new Error("Cannot convert the argument to a ByteArray");
  return input;
}

export const getRandomValues = (bytes) => webcrypto.getRandomValues(bytes);

export const AESEncryptionKey = {
  async import(bytes) {
    const uses = ["encrypt", "decrypt"];
    return held({
      key: await webcrypto.subtle.importKey("raw", onlyBytes(bytes), "AES-GCM", false, uses),
    });
  },
};

export const AESSealedData = {
  fromCombined(bytes) {
    if (onlyBytes(bytes).length < 28) throw new Error("Invalid SealedData config");
    const data = held({ bytes, combined: async () => live(data).bytes });
    return data;
  },
};

export async function aesEncryptAsync(plain, key, { additionalData } = {}) {
  const iv = getRandomValues(new Uint8Array(12));
  const gcm = { name: "AES-GCM", iv, additionalData };
  const tagged = await webcrypto.subtle.encrypt(gcm, live(key).key, onlyBytes(plain));
  return AESSealedData.fromCombined(new Uint8Array(Buffer.concat([iv, Buffer.from(tagged)])));
}

export async function aesDecryptAsync(data, key, { additionalData } = {}) {
  const gcm = { name: "AES-GCM", iv: live(data).bytes.subarray(0, 12), additionalData };
  const plain = await webcrypto.subtle.decrypt(gcm, live(key).key, data.bytes.subarray(12));
  return new Uint8Array(Buffer.concat([Buffer.from(plain), Buffer.alloc(16)]));
}
