import { and, count, desc, eq, getTableColumns, lte, sql } from "drizzle-orm";
import type { Contact, KindCount, RecentContacts, TimelineContact } from "@/domain/contacts";
import { type Day, lastCountedDay } from "@/domain/days";
import { builtOnce } from "./builtOnce";
import type { Tx } from "./database";
import { insertRows } from "./insertRows";
import { isAmong } from "./isAmong";
import type { Page } from "./page";
import { interactions, people } from "./schema";
import { concerns, type Whom } from "./whom";

const SHOWN_AFTER_LAST_TIME = 3;

const companionNames = sql`(
  select json_group_array(companion.name) from interactions as theirs
  join people as companion on companion.id = theirs.person_id
  where theirs.gathering_id = interactions.gathering_id and theirs.id <> interactions.id
)`.mapWith((names: string) => JSON.parse(names) as string[]);

const isTheirs = eq(interactions.personId, sql.placeholder("personId"));

const selectNewestFirst = builtOnce((tx) =>
  tx
    .select({ ...getTableColumns(interactions), companionNames })
    .from(interactions)
    .where(and(isTheirs, lte(interactions.day, sql.placeholder("lastDay"))))
    .orderBy(desc(interactions.day), desc(interactions.at), desc(interactions.sequence))
    .limit(sql.placeholder("limit"))
    .offset(sql.placeholder("offset")),
);

const selectCount = builtOnce((tx) =>
  tx.select({ total: count() }).from(interactions).where(isTheirs),
);

/** A person's contacts, newest first: all of them, or those up to a day. */
export function listContactPage(
  tx: Tx,
  personId: string,
  page: Page,
  lastDay: Day = Number.MAX_SAFE_INTEGER,
): Promise<TimelineContact[]> {
  return selectNewestFirst(tx).all({ ...page, personId, lastDay });
}

export async function readRecentContacts(
  tx: Tx,
  personId: string,
  today: Day,
): Promise<RecentContacts> {
  const lastDay = lastCountedDay(today);
  const newest = await listContactPage(tx, personId, {
    offset: 0,
    limit: 1 + SHOWN_AFTER_LAST_TIME,
  });
  const [lastTime] = newest.some(({ day }) => day > lastDay)
    ? await listContactPage(tx, personId, { offset: 0, limit: 1 }, lastDay)
    : newest;
  const others = newest.filter(({ id }) => id !== lastTime?.id).slice(0, SHOWN_AFTER_LAST_TIME);
  const counted = await selectCount(tx).get({ personId });
  return { lastTime, others, total: counted?.total ?? 0 };
}

export function findContact(tx: Tx, id: string): Promise<Contact | undefined> {
  return tx.select().from(interactions).where(eq(interactions.id, id)).get();
}

/** The commonest first. */
export function countContactKinds(tx: Tx, personId: string): Promise<KindCount[]> {
  return tx
    .select({ kind: interactions.kind, count: count() })
    .from(interactions)
    .where(eq(interactions.personId, personId))
    .groupBy(interactions.kind)
    .orderBy(desc(count()), interactions.kind);
}

export function insertContacts(tx: Tx, contacts: Contact[]): Promise<void> {
  return insertRows(tx, interactions, contacts);
}

/** One statement, however many contacts. */
export async function updateContacts(tx: Tx, contacts: Contact[]): Promise<void> {
  const rows = contacts.map((contact) => ({ ...contact, at: contact.at.getTime() }));
  await tx.run(sql`
    update interactions set
      day = value ->> 'day', at = value ->> 'at', kind = value ->> 'kind', note = value ->> 'note',
      warmth = value ->> 'warmth', gathering_id = value ->> 'gatheringId'
    from json_each(${JSON.stringify(rows)}) where interactions.id = value ->> 'id'
  `);
}

export async function deleteContactRows(tx: Tx, ids: string[]): Promise<void> {
  await tx.delete(interactions).where(isAmong(interactions.id, ids));
}

/** Sets the first and last contact of one person, or of everyone, from the contacts that count. */
export async function updateContactSpan(tx: Tx, today: Day, whom?: Whom): Promise<void> {
  const counted = sql`from interactions where person_id = people.id and day <= ${lastCountedDay(today)}`;
  await tx
    .update(people)
    .set({
      firstContactDay: sql`(select min(day) ${counted})`,
      lastContactDay: sql`(select max(day) ${counted})`,
      lastContactAt: sql`(select at ${counted} order by day desc, at desc limit 1)`,
    })
    .where(concerns(people.id, whom));
}
