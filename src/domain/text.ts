import { z } from "zod";
import { formatNumber } from "./wording";

const LINE_ENDS = /\r\n?|[\v\f\u0085\u2028\u2029]/g;
// SQLite ends a text at a NUL, and the others come along unseen with pasted text.
const CONTROL_CHARACTERS = /[\u0000-\u0008\u000E-\u001F\uFEFF]/g;
const ONLY_INVISIBLE = /^[\s\u200B-\u200F\u2060]*$/;

export function withoutControls(typed: string): string {
  return typed.replace(CONTROL_CHARACTERS, "");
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
  return Array.from(text).length;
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

// Arabic, Persian and full-width keypads type their own digits. Each set starts on a multiple of 16.
const OTHER_DIGITS = /[\u0660-\u0669\u06F0-\u06F9\uFF10-\uFF19]/g;

/** The whole number that was typed, or NaN. */
export function readWholeNumber(typed: string): number {
  const digits = tidyLine(typed).replace(OTHER_DIGITS, (digit) => String(digit.charCodeAt(0) % 16));
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

const collator = new Intl.Collator();

export function compareNames(a: string, b: string): number {
  return collator.compare(a, b);
}
