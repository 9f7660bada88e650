import { z } from "zod";
import { countCharacters } from "../text";

export const MIN_PASSPHRASE_LENGTH = 8;

/** The same passphrase, whichever keyboard typed it and whatever space a paste put around it. */
export function normalizePassphrase(typed: string): string {
  return typed.normalize("NFKC").trim();
}

export const newPassphraseSchema = z
  .string()
  .refine(
    (typed) => countCharacters(normalizePassphrase(typed)) >= MIN_PASSPHRASE_LENGTH,
    `Use at least ${MIN_PASSPHRASE_LENGTH} characters.`,
  );

export const choosePassphraseSchema = z
  .object({ passphrase: newPassphraseSchema, repeated: z.string() })
  .refine(
    ({ passphrase, repeated }) => normalizePassphrase(passphrase) === normalizePassphrase(repeated),
    { path: ["repeated"], error: "The two do not match yet." },
  );

export const enterPassphraseSchema = z.object({
  passphrase: z.string().min(1, "Enter the passphrase."),
  repeated: z.string(),
});

export type PassphraseInput = z.input<typeof enterPassphraseSchema>;
