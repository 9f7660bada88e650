import { and, type SQL, sql } from "drizzle-orm";
import type { Day } from "@/domain/days";
import { type Corpus, KEY_END, TEXT_END } from "@/domain/search/corpus";
import { fold } from "@/domain/search/fold";
import type { Tx } from "../database";
import type { Source } from "./sources";

const DAYS_AT_A_TIME = 365;

/**
 * A source's texts, the latest first. Dated ones are most of a journal, so they are read and folded
 * a stretch at a time, and a keystroke can be drawn in between.
 */
export async function readCorpus(tx: Tx, source: Source): Promise<Corpus> {
  const { from, day } = source;
  if (!day) return readTexts(tx, source, sql`true`);

  async function findLatestDay(among: SQL): Promise<Day | null> {
    const [row] = await tx.values<[Day | null]>(
      sql`select max(${day}) from ${from} where ${among}`,
    );
    return row?.[0] ?? null;
  }

  const stretches: Corpus[] = [];
  let last = await findLatestDay(sql`true`);
  while (last !== null) {
    const first = last - DAYS_AT_A_TIME + 1;
    stretches.push(await readTexts(tx, source, sql`${day} between ${first} and ${last}`));
    last = await findLatestDay(sql`${day} < ${first}`);
  }
  return stretches.join("");
}

async function readTexts(tx: Tx, { from, where, text, day }: Source, among: SQL): Promise<Corpus> {
  const order = day ? sql`${day} desc, entry.rowid desc` : sql`entry.rowid desc`;
  const [row] = await tx.values<[string | null]>(sql`
    select group_concat(line, ${TEXT_END}) from (
      select entry.rowid || ${KEY_END} || nullif(${text}, '') as line
      from ${from} where ${and(among, where)} order by ${order}
    )
  `);
  return fold(row?.[0] ?? "") + TEXT_END;
}
