import { sql } from "drizzle-orm";
import { type Corpus, KEY_END, TEXT_END } from "@/domain/search/corpus";
import { fold } from "@/domain/search/fold";
import { type FindablePerson, makeFindable } from "@/domain/search/names";
import { sourceLabels, type SourceName } from "@/domain/search/results";
import type { Tx } from "../database";
import { listPeople } from "../people";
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
  const { from, personId, shownFor } = source;
  const isWanted = personIds
    ? sql`${personId} in (select value from json_each(${JSON.stringify(personIds)}))`
    : sql`true`;
  const [row] = await tx.values<[string]>(sql`
    with own as (select entry.rowid as key from ${from} where ${isWanted})
    select json_group_array(key) from (
      select key from own ${shownFor && sql`union all ${shownFor(sql`own`)}`}
    )
  `);
  return new Set(JSON.parse(row?.[0] ?? "[]") as number[]);
}

async function readCorpus(tx: Tx, { from, where, text, day }: Source): Promise<Corpus> {
  const order = day ? sql`${day} desc, entry.rowid desc` : sql`entry.rowid desc`;
  const [row] = await tx.values<[string | null]>(sql`
    select group_concat(line, ${TEXT_END}) from (
      select entry.rowid || ${KEY_END} || nullif(${text}, '') as line
      from ${from} where ${where ?? sql`true`} order by ${order}
    )
  `);
  return fold(`${row?.[0] ?? ""}${TEXT_END}`);
}
