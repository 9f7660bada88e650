import { and, eq, isNull, not, type SQL, sql } from "drizzle-orm";
import type { Archive } from "@/domain/archives";
import { findArchive } from "./archives";
import type { Tx } from "./database";
import { archives } from "./schema";

const isDraft = isNull(archives.finishedAt);

const hasTheirName = sql`archives.person_name = coalesce(
  (select name from people where people.id = archives.person_id), ''
)`;

/** Nothing in it was written or chosen by the user. The step that they reached does not count. */
const isUntouched = sql`(
  trim(archives.title || archives.letter, char(9, 10, 13, 32)) = ''
  and archives.reason = 'other'
  and ${hasTheirName}
  and archives.key_dates = '[]'
  and archives.tracker_snapshot = '[]'
  and archives.draft_choices = '{}'
  and not exists (select 1 from photos where archive_id = archives.id)
  and not exists (select 1 from archive_moments where archive_id = archives.id)
  and not exists (select 1 from archive_notes where archive_id = archives.id)
)`;

/** One draft, or one person's. Where it is left out, it means all of them. */
export type WhichDrafts = { id: string } | { personId: string };

function drafts(which: WhichDrafts | undefined): SQL | undefined {
  if (!which) return isDraft;
  const isMeant = "id" in which ? eq(archives.id, which.id) : eq(archives.personId, which.personId);
  return and(isDraft, isMeant);
}

const peopleOf = (rows: { personId: string | null }[]): string[] =>
  rows.flatMap(({ personId }) => personId ?? []);

/** Marks the drafts that now hold something as begun, and returns whose they are. */
export async function markDraftsBegun(tx: Tx, which?: WhichDrafts): Promise<string[]> {
  const begun = await tx
    .update(archives)
    .set({ isBegun: true })
    .where(and(drafts(which), not(archives.isBegun), not(isUntouched)))
    .returning({ personId: archives.personId });
  return peopleOf(begun);
}

/** Returns whose they were. */
export async function deleteUntouchedDrafts(tx: Tx, which?: WhichDrafts): Promise<string[]> {
  const deleted = await tx
    .delete(archives)
    .where(and(drafts(which), isUntouched))
    .returning({ personId: archives.personId });
  return peopleOf(deleted);
}

export async function findDraftWorthKeeping(
  tx: Tx,
  personId: string,
): Promise<Archive | undefined> {
  const draft = await tx
    .select({ id: archives.id })
    .from(archives)
    .where(and(drafts({ personId }), not(isUntouched)))
    .get();
  return draft && findArchive(tx, draft.id);
}

/** Comes before the person's own row is renamed. A name that the user typed in the draft stays. */
export async function renameInDrafts(tx: Tx, personId: string, name: string): Promise<void> {
  await tx
    .update(archives)
    .set({ personName: name })
    .where(and(drafts({ personId }), hasTheirName));
}
