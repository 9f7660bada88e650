import { type SQL, sql } from "drizzle-orm";
import type { SourceName } from "@/domain/search/results";

/** Where one kind of writing is stored. Its table is called `entry`, and its rowid is the key. */
export interface Source {
  from: SQL;
  where?: SQL;
  text: SQL;
  personId: SQL;
  placeId: SQL;
  /** Selects the keys of the entries that are shown in place of those with these keys. */
  shownFor?: (keys: SQL) => SQL;
  /** A JSON list of everyone whom it is about, where that can be more than one person. */
  personIds?: SQL;
  holder?: SQL;
  kind?: SQL;
  day?: SQL;
  /** If so, `from` has `archives`. */
  isInArchive?: boolean;
}

/** Several columns as one text, without those that are empty. */
function joined(...columns: SQL[]): SQL {
  const filled = columns.map((column) => sql`nullif(${column}, '')`);
  return sql`concat_ws(' · ', ${sql.join(filled, sql`, `)})`;
}

function inArchive(table: SQL, archiveId: SQL, text: SQL): Source {
  return {
    from: sql`${table} as entry join archives on archives.id = ${archiveId}`,
    where: sql`not archives.is_covered and (archives.is_begun or archives.finished_at is not null)`,
    text,
    personId: sql`archives.person_id`,
    placeId: sql`archives.id`,
    holder: sql`archives.title`,
    isInArchive: true,
  };
}

const ofArchive = (text: SQL): Source => inArchive(sql`archives`, sql`entry.id`, text);

export const SOURCES: Record<SourceName, Source> = {
  personNotes: {
    from: sql`people as entry`,
    text: sql`entry.notes`,
    personId: sql`entry.id`,
    placeId: sql`entry.id`,
  },
  contacts: {
    from: sql`interactions as entry`,
    // A gathering's first contact stands for all of it.
    where: sql`(entry.gathering_id is null or entry.sequence = (
      select min(sequence) from interactions where gathering_id = entry.gathering_id
    ))`,
    shownFor: (keys) => sql`
      select min(sequence) from interactions where gathering_id is not null
      group by gathering_id having max(sequence in ${keys})
    `,
    text: sql`entry.note`,
    personId: sql`entry.person_id`,
    personIds: sql`(
      select json_group_array(person_id) from interactions
      where sequence = entry.sequence or gathering_id = entry.gathering_id
    )`,
    placeId: sql`entry.id`,
    kind: sql`entry.kind`,
    day: sql`entry.day`,
  },
  trackers: {
    from: sql`trackers as entry`,
    text: sql`entry.title`,
    personId: sql`entry.person_id`,
    placeId: sql`entry.id`,
  },
  items: {
    from: sql`tracker_items as entry left join trackers on trackers.id = entry.tracker_id`,
    text: joined(
      sql`entry.text`,
      sql`entry.private_note`,
      sql`entry.outcome`,
      sql`entry.let_go_reason`,
    ),
    personId: sql`trackers.person_id`,
    placeId: sql`entry.id`,
    holder: sql`trackers.title`,
  },
  photos: {
    from: sql`photos as entry`,
    where: sql`entry.owner_type = 'person'`,
    text: sql`entry.caption`,
    personId: sql`entry.person_id`,
    placeId: sql`entry.id`,
  },
  archives: ofArchive(joined(sql`entry.person_name`, sql`entry.title`, sql`entry.letter`)),
  archiveMoments: inArchive(sql`archive_moments`, sql`entry.archive_id`, sql`entry.text`),
  archiveNotes: {
    ...inArchive(sql`archive_notes`, sql`entry.archive_id`, sql`entry.text`),
    placeId: sql`entry.id`,
  },
  keyDates: ofArchive(
    sql`(select group_concat(value ->> 'label', ' · ') from json_each(entry.key_dates))`,
  ),
  snapshots: ofArchive(sql`(
    select group_concat(atom, ' · ') from json_tree(entry.tracker_snapshot)
    where key in ('title', 'text', 'privateNote', 'outcome', 'why') and atom <> ''
  )`),
  archivePhotos: {
    ...inArchive(sql`photos`, sql`entry.archive_id`, sql`entry.caption`),
    placeId: sql`entry.id`,
  },
};
