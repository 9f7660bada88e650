import { and, eq, gte, isNotNull, sql } from "drizzle-orm";
import { type Day, dayToText } from "@/domain/days";
import { MAX_PENDING_NOTIFICATIONS } from "@/domain/notifications";
import type { OccasionFacts } from "@/domain/occasions";
import { builtOnce } from "./builtOnce";
import type { Tx } from "./database";
import { itemIs } from "./itemState";
import { notAtRest } from "./rest";
import { people, trackerItems, trackers } from "./schema";

// More than can be pending, since some of the first have passed already.
const ENOUGH = 2 * MAX_PENDING_NOTIFICATIONS;

export function listNextBirthdays(tx: Tx, from: Day): Promise<OccasionFacts["birthdays"]> {
  const monthAndDay = sql`substr(birthday, -5)`;
  return tx
    .select({ personId: people.id, name: people.name, birthday: sql<string>`birthday` })
    .from(people)
    .where(and(isNotNull(people.birthday), notAtRest))
    .orderBy(sql`${monthAndDay} < ${dayToText(from).slice(-5)}`, monthAndDay)
    .limit(ENOUGH);
}

const selectDatedItems = builtOnce((tx) =>
  tx
    .select({ itemId: trackerItems.id, name: people.name, plannedOn: sql<Day>`planned_on` })
    .from(trackerItems)
    .innerJoin(trackers, eq(trackers.id, trackerItems.trackerId))
    .leftJoin(people, eq(people.id, trackers.personId))
    .where(and(gte(trackerItems.plannedOn, sql.placeholder("from")), itemIs("open"), notAtRest))
    .orderBy(trackerItems.plannedOn)
    .limit(ENOUGH),
);

export function listNextDatedItems(tx: Tx, from: Day): Promise<OccasionFacts["items"]> {
  return selectDatedItems(tx).all({ from });
}

export async function listDaysToRemember(tx: Tx): Promise<OccasionFacts["daysToRemember"]> {
  const rows = await tx.values<[string, string, string]>(sql`
    select archives.id, iif(is_covered or reason = 'had-to-leave', '', person_name), value ->> 'date'
    from archives, json_each(key_dates)
    where finished_at is not null and value ->> 'isRemembered' and value ->> 'date' like '%-%'
  `);
  return rows.map(([archiveId, name, date]) => ({ archiveId, name, date }));
}
