import { sql } from "drizzle-orm";
import { type Day, lastCountedDay } from "@/domain/days";
import { type Moment, MOMENT_WARMTH, TALKS_RECALLED } from "@/domain/reports/moments";
import { compareNames } from "@/domain/text";
import type { Tx } from "./database";
import { atRest } from "./rest";

/** For a select that has `people`: true of someone whom looking back never names or quotes. */
export const isUnmentioned = sql`(${atRest} or exists (
  select 1 from archives as covered where covered.person_id = people.id and covered.is_covered
))`;

/** For a select from `interactions as contact`: true unless such a person was there. */
const isQuotable = sql`not exists (
  select 1 from people where people.id = contact.person_id and ${isUnmentioned}
) and not exists (
  select 1 from interactions as company join people on people.id = company.person_id
  where company.gathering_id = contact.gathering_id and ${isUnmentioned}
)`;

type MomentRow = [source: Moment["source"], id: string, day: Day, words: string, names: string];

/** The latest moments from one day to another, both included. A gathering comes once. */
export async function listMoments(tx: Tx, from: Day, to: Day, limit: number): Promise<Moment[]> {
  const rows = await tx.values<MomentRow>(sql`
    select 'contact', contact.id, contact.day as day, contact.note, (
      select json_group_array(name) from people where people.id = contact.person_id or people.id in (
        select person_id from interactions where gathering_id = contact.gathering_id
      )
    ), contact.at as at, contact.sequence as sequence
    from interactions as contact
    where contact.day between ${from} and ${to} and contact.warmth = ${MOMENT_WARMTH}
      and contact.note <> '' and ${isQuotable} and not exists (
        select 1 from interactions where gathering_id = contact.gathering_id
          and sequence < contact.sequence and warmth = contact.warmth and note = contact.note
      )
    union all
    select 'item', item.id, item.done_on, item.outcome,
      iif(people.id is null, json_array(), json_array(people.name)), item.done_at, 0
    from tracker_items as item
    join trackers on trackers.id = item.tracker_id
    left join people on people.id = trackers.person_id
    where item.done_on between ${from} and ${to} and item.outcome <> '' and not ${isUnmentioned}
    order by day desc, at desc, sequence desc limit ${limit}
  `);
  return rows.map(([source, id, day, words, names]) => ({
    source,
    id,
    day,
    words,
    names: (JSON.parse(names) as string[]).sort(compareNames),
  }));
}

/** The latest note among someone's last few contacts. */
export async function findLatestNote(
  tx: Tx,
  personId: string | null,
  today: Day,
): Promise<string | null> {
  const [row] = await tx.values<[note: string]>(sql`
    select note from (
      select * from interactions where person_id = ${personId} and day <= ${lastCountedDay(today)}
      order by day desc, at desc, sequence desc limit ${TALKS_RECALLED}
    ) as contact
    where note <> '' and ${isQuotable} order by day desc, at desc, sequence desc limit 1
  `);
  return row?.[0] ?? null;
}
