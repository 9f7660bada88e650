import { type SQL, sql } from "drizzle-orm";
import { FIELD_END } from "@/domain/search/excerpt";
import type { SourceName } from "@/domain/search/results";

/** Where one kind of writing is stored. Its table is called `entry`, and its rowid is the key. */
export interface Source {
  from: SQL;
  where?: SQL;
  text: SQL;
  personId: SQL;
  /** The key of the entry that is shown in place of this one, where that can be another. */
  shownKey?: SQL;
  /** A JSON list of everyone whom it is about, where that can be more than one person. */
  personIds?: SQL;
  holder?: SQL;
  kind?: SQL;
  day?: SQL;
  /** If so, `from` has `archives`. */
  isInArchive?: boolean;
}

/** A list of columns, as the fields of one text. */
function joined(columns: SQL): SQL {
  return sql`concat_ws(${FIELD_END}, ${columns})`;
}

function inArchive(table: SQL, archiveId: SQL, text: SQL): Source {
  return {
    from: sql`${table} as entry join archives on archives.id = ${archiveId}`,
    where: sql`not archives.is_covered and (archives.is_begun or archives.finished_at is not null)`,
    text,
    personId: sql`archives.person_id`,
    holder: sql`archives.title`,
    isInArchive: true,
  };
}

const ofArchive = (text: SQL): Source => inArchive(sql`archives`, sql`entry.id`, text);

// A gathering's first contact stands for all of it.
const firstOfGathering = sql`(
  select min(sequence) from interactions where gathering_id = entry.gathering_id
)`;

export const SOURCES: Record<SourceName, Source> = {
  personNotes: {
    from: sql`people as entry`,
    text: joined(sql`entry.notes, entry.phone`),
    personId: sql`entry.id`,
  },
  contacts: {
    from: sql`interactions as entry`,
    where: sql`(entry.gathering_id is null or entry.sequence = ${firstOfGathering})`,
    shownKey: sql`coalesce(${firstOfGathering}, entry.sequence)`,
    text: sql`entry.note`,
    personId: sql`entry.person_id`,
    personIds: sql`(
      select json_group_array(person_id) from interactions
      where sequence = entry.sequence or gathering_id = entry.gathering_id
    )`,
    kind: sql`entry.kind`,
    day: sql`entry.day`,
  },
  trackers: {
    from: sql`trackers as entry`,
    text: sql`entry.title`,
    personId: sql`entry.person_id`,
  },
  items: {
    from: sql`tracker_items as entry join trackers on trackers.id = entry.tracker_id`,
    text: joined(sql`entry.text, entry.private_note, entry.outcome, entry.let_go_reason`),
    personId: sql`trackers.person_id`,
    holder: sql`trackers.title`,
  },
  photos: {
    from: sql`photos as entry`,
    where: sql`entry.owner_type = 'person'`,
    text: sql`entry.caption`,
    personId: sql`entry.person_id`,
  },
  archives: ofArchive(
    joined(sql`
      entry.letter, entry.title, entry.person_name, entry.pending_words ->> 'letter',
      entry.pending_words ->> 'title', entry.pending_words ->> 'personName'
    `),
  ),
  archiveMoments: inArchive(sql`archive_moments`, sql`entry.archive_id`, sql`entry.text`),
  archiveNotes: inArchive(sql`archive_notes`, sql`entry.archive_id`, sql`entry.text`),
  keyDates: ofArchive(
    sql`(select group_concat(value ->> 'label', ${FIELD_END}) from json_each(entry.key_dates))`,
  ),
  snapshots: ofArchive(sql`(
    select group_concat(atom, ${FIELD_END}) from json_tree(entry.tracker_snapshot)
    where key in ('title', 'text', 'privateNote', 'outcome', 'why') and atom <> ''
  )`),
  archivePhotos: inArchive(sql`photos`, sql`entry.archive_id`, sql`entry.caption`),
};
