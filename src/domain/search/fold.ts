import { withoutControls } from "../text";

// The accents of Latin, Greek and Cyrillic, the vowel marks of Hebrew and Arabic, and the unseen
// marks of pasted text and emoji. The marks of other scripts make a different letter, so they stay.
const MARKS =
  /[\u0300-\u036F\u05B0-\u05BD\u05C1\u05C2\u064B-\u065F\uFE0F\u00AD\u200B-\u200F\u202A-\u202E\u2060]/g;

/** What Unicode does not take apart, and the quotes that a phone's keyboard curls. */
const PLAIN_FORMS: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  ł: "l",
  đ: "d",
  ı: "i",
  ς: "σ",
  "‘": "'",
  "’": "'",
  "“": '"',
  "”": '"',
};
const OTHER_FORMS = new RegExp(`[${Object.keys(PLAIN_FORMS).join("")}]`, "g");

/**
 * Text as it is compared: without case and accents. Each step is one call into the engine, so
 * folding many texts joined into one is far quicker than folding each.
 */
export function fold(text: string): string {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(MARKS, "")
    .replace(OTHER_FORMS, (form) => PLAIN_FORMS[form] ?? form)
    .normalize("NFC");
}

/** The folded words of a query, the longest first, as that is likely to be the rarest. */
export function wordsOf(typed: string): string[] {
  const words = new Set(fold(withoutControls(typed)).match(/\S+/g));
  return [...words].sort((a, b) => b.length - a.length);
}

export function hasEveryWord(folded: string, words: readonly string[]): boolean {
  return words.every((word) => folded.includes(word));
}
