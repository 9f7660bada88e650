import { fold, hasEveryWord } from "./fold";

export type Excerpt = { text: string; isMatch: boolean }[];

interface Stretch {
  start: number;
  end: number;
}

/** Stands between the fields of a text that has several. No stored text holds it. */
export const FIELD_END = "\u001D";

const BEFORE_MATCH = 32;
const AFTER_MATCH = 80;
// Part of a word or, in a script without spaces, half of a character.
const BROKEN_START = /^\S{0,15} |^[\uDC00-\uDFFF]/;
const BROKEN_END = / \S{0,15}$|[\uD800-\uDBFF]$/;

/** The text around its first match, as it was written. Null unless it holds every word. */
export function excerptOf(text: string, words: readonly string[]): Excerpt | null {
  const line = fieldsWith(text, words).join(" · ").replace(/\s+/g, " ").trim();
  const folded = fold(line);
  const [first] = findMatches(folded, words);
  if (!first || !hasEveryWord(folded, words)) return null;

  const shown = cutAround(line, unfold(line, first));
  const parts: Excerpt = [];
  let done = 0;
  for (const match of findMatches(fold(shown), words)) {
    const { start, end } = unfold(shown, match);
    parts.push({ text: shown.slice(done, start), isMatch: false });
    parts.push({ text: shown.slice(Math.max(done, start), end), isMatch: true });
    done = Math.max(done, end);
  }
  parts.push({ text: shown.slice(done), isMatch: false });
  return parts.filter((part) => part.text !== "");
}

/** The first field that holds each word, in the order in which they were written. */
function fieldsWith(text: string, words: readonly string[]): string[] {
  const foldedFields = fold(text).split(FIELD_END);
  const places = words.map((word) => foldedFields.findIndex((field) => field.includes(word)));
  return text.split(FIELD_END).filter((_field, place) => places.includes(place));
}

/** Where each word first stands in a folded line, in order. */
function findMatches(folded: string, words: readonly string[]): Stretch[] {
  return words
    .flatMap((word) => {
      const start = folded.indexOf(word);
      return start === -1 ? [] : { start, end: start + word.length };
    })
    .sort((a, b) => a.start - b.start);
}

/** The stretch of a line that folds to this one. */
function unfold(line: string, { start, end }: Stretch): Stretch {
  return { start: offsetBeforeFolding(line, start), end: offsetBeforeFolding(line, end) };
}

/** Folding can change a text's length ("ß", "…"). This bisects for the start that folds to `offset`. */
function offsetBeforeFolding(line: string, offset: number): number {
  let low = 0;
  let high = line.length;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (fold(line.slice(0, middle)).length <= offset) low = middle;
    else high = middle - 1;
  }
  return low;
}

function cutAround(line: string, match: Stretch): string {
  const start = Math.max(0, match.start - BEFORE_MATCH);
  const end = match.end + AFTER_MATCH;
  let shown = line.slice(start, end);
  if (start > 0) shown = `…${shown.replace(BROKEN_START, "")}`;
  if (end < line.length) shown = `${shown.replace(BROKEN_END, "")}…`;
  return shown;
}
