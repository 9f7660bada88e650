import { sql } from "drizzle-orm";
import type { Corpus } from "@/domain/search/corpus";
import { type FindablePerson, makeFindable } from "@/domain/search/names";
import { sourceLabels, type SourceName } from "@/domain/search/results";
import type { Tx } from "../database";
import { isAmong } from "../isAmong";
import { listPeople } from "../people";
import { readCorpus } from "./readCorpus";
import { type Source, SOURCES } from "./sources";

/** One source's texts, the latest first. */
export interface Shelf {
  source: SourceName;
  corpus: Corpus;
  /** The entries that wait until the user asks for them. */
  restingKeys: Set<number>;
}

/** All that can be searched. It is held in memory while the user searches, and never stored. */
export interface SearchIndex {
  people: FindablePerson[];
  labels: Map<string, string>;
  shelves: Shelf[];
}

export async function readSearchIndex(tx: Tx): Promise<SearchIndex> {
  const everyone = makeFindable(await listPeople(tx));
  const restingIds = everyone.filter(({ rest }) => rest !== null).map(({ id }) => id);
  const shelves: Shelf[] = [];
  for (const name of Object.keys(sourceLabels) as SourceName[]) {
    const source = SOURCES[name];
    shelves.push({
      source: name,
      corpus: await readCorpus(tx, source),
      // An archive is never brought up unasked, even if its person is gone or back in touch.
      restingKeys: await readKeys(tx, source, source.isInArchive ? undefined : restingIds),
    });
  }
  return {
    people: everyone,
    labels: new Map(everyone.map(({ id, label }) => [id, label])),
    shelves,
  };
}

/** The keys of what was written about these people, or of everything. */
export async function readKeys(tx: Tx, source: Source, personIds?: string[]): Promise<Set<number>> {
  const { from, personId, shownKey = sql`entry.rowid` } = source;
  const isWanted = personIds ? isAmong(personId, personIds) : sql`true`;
  const [row] = await tx.values<[string]>(
    sql`select json_group_array(${shownKey}) from ${from} where ${isWanted}`,
  );
  return new Set(JSON.parse(row?.[0] ?? "[]") as number[]);
}
