import { z } from "zod";
import { formatNumber } from "./wording";

const LINE_ENDS = /\r\n?|[\v\f\u0085\u2028\u2029]/g;
// SQLite ends a text at a NUL, and the others come along unseen with pasted text.
const CONTROL_CHARACTERS = /[\u0000-\u0008\u000E-\u001F\uFEFF]/g;
const ONLY_INVISIBLE = /^[\s\u200B-\u200F\u2060]*$/;

// A keyboard or a cut paste can leave half of a pair. Only a whole one is captured.
const SURROGATES = /([\uD800-\uDBFF][\uDC00-\uDFFF])|[\uD800-\uDFFF]/g;

/** Well-formed Unicode that SQLite stores whole. */
export function withoutControls(typed: string): string {
  return typed.replace(CONTROL_CHARACTERS, "").replace(SURROGATES, "$1");
}

/** Text as it is stored: one kind of line end, accents composed, nothing blank at either end. */
export function tidyText(typed: string): string {
  const text = withoutControls(typed).replace(LINE_ENDS, "\n").normalize().trim();
  return ONLY_INVISIBLE.test(text) ? "" : text;
}

export function tidyLine(typed: string): string {
  return tidyText(typed).replace(/\s+/g, " ");
}

/** Counts as SQLite does: an emoji is one character, not two UTF-16 units. */
export function countCharacters(text: string): number {
  return text.replace(SURROGATES, "_").length;
}

type TextSchema = z.ZodType<string, string>;

function limitedText(tidy: (typed: string) => string, limit: number): TextSchema {
  return z
    .string()
    .transform(tidy)
    .refine((text) => countCharacters(text) <= limit, {
      error: ({ input }) => {
        const excess = formatNumber(countCharacters(String(input)) - limit);
        return `Keep this to ${formatNumber(limit)} characters. It is ${excess} over.`;
      },
    });
}

/** Text of any number of lines, which may be empty. */
export function longText(limit: number): TextSchema {
  return limitedText(tidyText, limit);
}

export function optionalLine(limit: number): TextSchema {
  return limitedText(tidyLine, limit);
}

export function requiredLine(limit: number, whenEmpty: string): TextSchema {
  return optionalLine(limit).refine((text) => text !== "", whenEmpty);
}

// Unicode keeps each script's digits in a row from 0 to 9, and a few such rows follow one another.
function valueOfDigit(digit: string): string {
  const code = digit.codePointAt(0) ?? 0;
  let zero = code;
  while (/\p{Nd}/u.test(String.fromCodePoint(zero - 1))) zero -= 1;
  return String((code - zero) % 10);
}

/** The whole number that was typed, or NaN. */
export function readWholeNumber(typed: string): number {
  const digits = tidyLine(typed).replace(/\p{Nd}/gu, valueOfDigit);
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

const collator = new Intl.Collator();

export function compareNames(a: string, b: string): number {
  return collator.compare(a, b);
}
