import { sql } from "drizzle-orm";
import type { ContactKind } from "@/domain/contacts";
import { type Day, lastCountedDay } from "@/domain/days";
import type { DayEntry } from "@/domain/lookBack/lookBack";
import { nearestWarmth } from "@/domain/reports/phrases";
import { compareNames } from "@/domain/text";
import type { Tx } from "./database";
import { readFaces } from "./faces";

type EntryRow = [
  id: string,
  kind: ContactKind,
  note: string,
  warmth: number,
  personIds: string,
  isCovered: number,
];

/** A day's contacts across everyone. Someone whose archive is covered is not named or quoted. */
export async function listDayEntries(tx: Tx, day: Day, today: Day): Promise<DayEntry[]> {
  const rows = await tx.values<EntryRow>(sql`
    select min(id), kind, note, avg(warmth), json_group_array(iif(is_covered, null, person_id)), max(is_covered)
    from (
      select *, exists (
        select 1 from archives where archives.person_id = interactions.person_id and is_covered
      ) as is_covered
      from interactions
      where day between ${day} and ${day === today ? lastCountedDay(today) : day}
    )
    group by coalesce(gathering_id, id) order by min(at), min(sequence)
  `);
  const faces = await readFaces(tx);
  const nameOf = (personId: string | null): string =>
    (personId && faces.get(personId)?.name) ?? "Someone";
  return rows.map(([id, kind, note, warmth, personIds, isCovered]) => ({
    id,
    kind,
    note: isCovered ? "" : note,
    warmth: nearestWarmth(warmth),
    names: (JSON.parse(personIds) as (string | null)[]).map(nameOf).sort(compareNames),
  }));
}
