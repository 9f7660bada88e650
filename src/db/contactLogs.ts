import { type SQL, sql } from "drizzle-orm";
import type { ContactKind, ContactLog, Warmth } from "@/domain/contacts";
import type { Day } from "@/domain/days";
import { FREQUENCY_WINDOW_DAYS, WARMTH_SAMPLE_SIZE } from "@/domain/score";

// These fragments go in a select from `people`. Each person's contacts come back packed into one
// column, so one statement serves any number of people.

type PackedContact = [day: Day, at: number, kind: ContactKind, warmth: Warmth];

const firstScoredDay = sql.placeholder("firstScoredDay");

/** The day from which a person's contacts are needed to score `firstScoredDay` and any later day. */
export const scoringReach = sql<Day>`min(${firstScoredDay} - ${FREQUENCY_WINDOW_DAYS}, coalesce((
  select day from interactions where person_id = people.id and day < ${firstScoredDay}
  order by day desc limit 1 offset ${WARMTH_SAMPLE_SIZE - 1}
), people.first_contact_day))`;

/** The day from which a person's contacts hold their latest gaps before `today`. */
export function gapsReach(gaps: number): SQL<Day> {
  return sql`coalesce((
    select distinct day from interactions
    where person_id = people.id and day <= ${sql.placeholder("today")}
    order by day desc limit 1 offset ${gaps}
  ), people.first_contact_day)`;
}

/** A person's contacts from a day until `lastDay`, for `unpackContactLog`. */
export function packedContacts(from: SQL<Day>): SQL<string> {
  return sql`(
    select json_group_array(json_array(day, at, kind, warmth)) from (
      select day, at, kind, warmth from interactions
      where person_id = people.id and day between ${from} and ${sql.placeholder("lastDay")}
      order by day desc, at desc, sequence desc
    )
  )`;
}

export function unpackContactLog(
  packed: string,
  firstContactDay: Day | null,
  today: Day,
): ContactLog {
  return {
    firstDay: firstContactDay === null ? null : Math.min(firstContactDay, today),
    contacts: (JSON.parse(packed) as PackedContact[]).map(([day, time, kind, warmth]) => ({
      time,
      day: Math.min(day, today),
      kind,
      warmth,
    })),
  };
}
