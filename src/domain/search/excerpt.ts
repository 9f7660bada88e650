import { fold, hasEveryWord } from "./fold";

export type Excerpt = { text: string; isMatch: boolean }[];

interface Stretch {
  start: number;
  end: number;
}

const BEFORE_MATCH = 32;
const AFTER_MATCH = 80;
// Part of a word or, in a script without spaces, half of a character.
const BROKEN_START = /^\S{0,15} |^[\uDC00-\uDFFF]/;
const BROKEN_END = / \S{0,15}$|[\uD800-\uDBFF]$/;

/** The text around its first match, as it was written. Null unless it holds every word. */
export function excerptOf(text: string, words: readonly string[]): Excerpt | null {
  const line = text.replace(/\s+/g, " ").trim();
  const [first] = findMatches(line, words);
  if (!first || !hasEveryWord(fold(line), words)) return null;

  const shown = cutAround(line, first);
  const parts: Excerpt = [];
  let done = 0;
  for (const { start, end } of findMatches(shown, words)) {
    parts.push({ text: shown.slice(done, start), isMatch: false });
    parts.push({ text: shown.slice(Math.max(done, start), end), isMatch: true });
    done = Math.max(done, end);
  }
  parts.push({ text: shown.slice(done), isMatch: false });
  return parts.filter((part) => part.text !== "");
}

/** Where each word first stands in the line, in order. */
function findMatches(line: string, words: readonly string[]): Stretch[] {
  const folded = fold(line);
  const unfold =
    folded === line.toLowerCase()
      ? (offset: number) => offset
      : (offset: number) => offsetBeforeFolding(line, offset);
  return words
    .map((word) => ({ start: folded.indexOf(word), length: word.length }))
    .filter(({ start }) => start !== -1)
    .map(({ start, length }) => ({ start: unfold(start), end: unfold(start + length) }))
    .sort((a, b) => a.start - b.start);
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
