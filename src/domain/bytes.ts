export type Bytes = Uint8Array<ArrayBuffer>;

// Hermes has the encoder and Expo installs the decoder, but neither declares its type.
declare const TextEncoder: new () => { encode: (text: string) => Bytes };
declare const TextDecoder: new (
  encoding: "utf-8",
  options: { fatal: true },
) => { decode: (bytes: Bytes) => string };

export function toUtf8(text: string): Bytes {
  return new TextEncoder().encode(text);
}

/** Takes off a byte-order mark, and throws if the bytes are not UTF-8. */
export function fromUtf8(bytes: Bytes): string {
  return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
}
