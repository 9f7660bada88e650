import { type SQL, sql } from "drizzle-orm";
import type { ContactKind, ContactLog, Warmth } from "@/domain/contacts";
import { contactDay, type Day, instantOn } from "@/domain/days";
import { FREQUENCY_WINDOW_DAYS, WARMTH_SAMPLE_SIZE } from "@/domain/score";

// These fragments go in a select from `people`. Each person's contacts come back packed into one
// column, so one statement serves any number of people.

type PackedContact = [at: number, kind: ContactKind, warmth: Warmth];

/** The instant from which a person's contacts are needed to score `day` and any later day. */
export function scoringReach(day: Day): SQL<number> {
  const windowStart = instantOn(day - FREQUENCY_WINDOW_DAYS, 0).getTime();
  const warmthSampleStart = sql`(
    select at from interactions
    where person_id = people.id and at < ${instantOn(day, 0).getTime()}
    order by at desc limit 1 offset ${WARMTH_SAMPLE_SIZE - 1}
  )`;
  return sql`min(${windowStart}, coalesce(${warmthSampleStart}, people.first_contact_at))`;
}

// Two contacts this far apart fall on different days, whatever the time zone does.
const LONGEST_DAY_MS = 26 * 60 * 60 * 1000;

/**
 * The instant from which a person's contacts hold their latest gaps. A fixed number of contacts
 * would not do, as any number can share a day, so it steps back from one day to an earlier one.
 */
export function gapsReach(gaps: number, today: Day): SQL<number> {
  return sql`(
    with recursive steps (taken, reached) as (
      select 0, max(at) from interactions
      where person_id = people.id and at < ${instantOn(today + 1, 0).getTime()}
      union all
      select taken + 1, (
        select max(at) from interactions
        where person_id = people.id and at <= reached - ${LONGEST_DAY_MS}
      ) from steps where taken < ${gaps}
    )
    select coalesce(reached, people.first_contact_at) from steps where taken = ${gaps}
  )`;
}

/** A person's contacts from an instant on, for `unpackContactLog`. */
export function packedContacts(from: SQL<number>): SQL<string> {
  return sql`(
    select json_group_array(json_array(at, kind, warmth)) from (
      select at, kind, warmth from interactions
      where person_id = people.id and at >= ${from}
      order by at desc, sequence desc
    )
  )`;
}

export function unpackContactLog(
  packed: string,
  firstContactAt: Date | null,
  today: Day,
): ContactLog {
  return {
    firstDay: firstContactAt && contactDay(firstContactAt, today),
    contacts: (JSON.parse(packed) as PackedContact[]).map(([at, kind, warmth]) => ({
      time: at,
      day: contactDay(new Date(at), today),
      kind,
      warmth,
    })),
  };
}
