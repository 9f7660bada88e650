import { findKeys, type Wanted } from "@/domain/search/corpus";
import { hasEveryWord, wordsOf } from "@/domain/search/fold";
import { findByName, separateNames } from "@/domain/search/names";
import { HITS_AT_FIRST, type SearchRequest, type SearchResults } from "@/domain/search/results";
import type { Tx } from "../database";
import { type Matches, readHits } from "./hits";
import { readKeys, type SearchIndex, type Shelf } from "./searchIndex";
import { SOURCES } from "./sources";

/** Finds matches in the index, and reads from the journal only those that will be shown. */
export async function searchJournal(
  tx: Tx,
  index: SearchIndex,
  { typed, showsResting = false, limits = {} }: SearchRequest,
): Promise<SearchResults> {
  const words = wordsOf(typed);
  const everyoneFound = words.length > 0 ? findByName(index.people, words) : [];
  const people = everyoneFound.slice(0, limits.people ?? HITS_AT_FIRST);
  const hasMorePeople = people.length < everyoneFound.length;
  const results: SearchResults = { words, people, hasMorePeople, sections: [], hasResting: false };

  const named = separateNames(index.people, words);
  for (const shelf of index.shelves) {
    const { source, corpus } = shelf;
    const readings: Wanted[] = [{ words, accepts: () => true }];
    if (named && hasEveryWord(corpus, named.otherWords)) {
      const theirs = await readKeys(tx, SOURCES[source], named.personIds);
      readings.unshift({ words: named.otherWords, accepts: (key) => theirs.has(key) });
    }

    for (const isResting of [false, true]) {
      const id = isResting ? `${source} at rest` : source;
      const limit = limits[id] ?? HITS_AT_FIRST;
      const matches = findMatches(shelf, isResting, readings, limit + 1);
      results.hasResting ||= isResting && matches.size > 0;
      if (matches.size === 0 || (isResting && !showsResting)) continue;

      const hits = await readHits(tx, SOURCES[source], matches, index.labels);
      const hasMore = matches.size > limit;
      results.sections.push({ id, source, isResting, hits: hits.slice(0, limit), hasMore });
    }
  }
  return results;
}

/** What any reading of the query finds, among a shelf's resting entries or among its others. */
function findMatches(
  { corpus, restingKeys }: Shelf,
  isResting: boolean,
  readings: Wanted[],
  limit: number,
): Matches {
  const matches: Matches = new Map();
  if (isResting && restingKeys.size === 0) return matches;
  for (const { words, accepts } of readings) {
    const isWanted = (key: number): boolean => restingKeys.has(key) === isResting && accepts(key);
    for (const key of findKeys(corpus, { words, accepts: isWanted }, limit))
      matches.set(key, words);
  }
  return matches;
}
