import { hasEveryWord } from "./fold";

/**
 * Many folded texts in one string, each as its key, `KEY_END`, its words and `TEXT_END`. The engine
 * scans it in one call, and JavaScript runs only where the first word is found.
 */
export type Corpus = string;

// Control characters, which neither a stored text nor a query holds.
export const KEY_END = "\u001F";
export const TEXT_END = "\u001E";

export interface Wanted {
  words: string[];
  accepts: (key: number) => boolean;
}

/** The keys of the first accepted texts that hold every word. */
export function findKeys(corpus: Corpus, { words, accepts }: Wanted, limit: number): number[] {
  const keys: number[] = [];
  const [firstWord] = words;
  if (firstWord === undefined || !hasEveryWord(corpus, words)) return keys;

  let found = corpus.indexOf(firstWord);
  while (found !== -1 && keys.length < limit) {
    const start = corpus.lastIndexOf(TEXT_END, found) + 1;
    const keyEnd = corpus.indexOf(KEY_END, start);
    const end = corpus.indexOf(TEXT_END, found);
    const key = Number(corpus.slice(start, keyEnd));
    if (accepts(key) && hasEveryWord(corpus.slice(keyEnd, end), words)) keys.push(key);
    found = corpus.indexOf(firstWord, end);
  }
  return keys;
}
