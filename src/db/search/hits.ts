import { sql } from "drizzle-orm";
import type { ContactKind } from "@/domain/contacts";
import type { Day } from "@/domain/days";
import { listNames } from "@/domain/gatherings";
import { excerptOf } from "@/domain/search/excerpt";
import type { Hit } from "@/domain/search/results";
import type { Tx } from "../database";
import type { Source } from "./sources";

/** The words that each entry was found by, under its key and in the order to show them. */
export type Matches = Map<number, string[]>;

/** Reads the entries as they are now. One that has changed since it was found is left out. */
export async function readHits(
  tx: Tx,
  source: Source,
  matches: Matches,
  labels: Map<string, string>,
): Promise<Hit[]> {
  const { from, text, personId, personIds, holder, kind, day, isInArchive } = source;
  const rows = await tx
    .select({
      key: sql<number>`entry.rowid`,
      text: sql<string>`coalesce(${text}, '')`,
      placeId: sql<string>`entry.id`,
      personIds: sql<string>`${personIds ?? sql`json_array(${personId})`}`,
      keptName: sql<string | null>`${isInArchive ? sql`archives.person_name` : null}`,
      isDraft: sql`${isInArchive ? sql`archives.finished_at is null` : 0}`.mapWith(Boolean),
      holder: sql<string>`${holder ?? ""}`,
      kind: sql<ContactKind | null>`${kind ?? null}`,
      day: sql<Day | null>`${day ?? null}`,
    })
    .from(sql`json_each(${JSON.stringify([...matches.keys()])}) as found cross join ${from}`)
    .where(sql`entry.rowid = found.value and ${source.where ?? sql`true`}`)
    .orderBy(sql`found.key`);

  return rows.flatMap(({ text: written, personIds: ids, keptName, ...hit }) => {
    const excerpt = excerptOf(written, matches.get(hit.key) ?? []);
    const names = (JSON.parse(ids) as string[]).flatMap((id) => labels.get(id) ?? []);
    return excerpt ? { ...hit, excerpt, whose: keptName ?? listNames(names) } : [];
  });
}
