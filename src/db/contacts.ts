import { count, desc, eq, sql } from "drizzle-orm";
import type { Contact, ContactDetails, KindCount } from "@/domain/contacts";
import { type Day, lastCountedDay, type Placed } from "@/domain/days";
import type { Tx } from "./database";
import type { Page } from "./page";
import { interactions, people } from "./schema";
import { concerns, type Whom } from "./whom";

/** A person's contacts, newest first. */
export function listContactPage(tx: Tx, personId: string, page: Page): Promise<Contact[]> {
  return tx
    .select()
    .from(interactions)
    .where(eq(interactions.personId, personId))
    .orderBy(desc(interactions.day), desc(interactions.at), desc(interactions.sequence))
    .limit(page.limit)
    .offset(page.offset);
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

export async function insertContact(tx: Tx, contact: Contact): Promise<void> {
  await tx.insert(interactions).values(contact);
}

export async function updateContact(
  tx: Tx,
  id: string,
  details: ContactDetails & Placed,
): Promise<void> {
  await tx.update(interactions).set(details).where(eq(interactions.id, id));
}

export async function deleteContactRow(tx: Tx, id: string): Promise<void> {
  await tx.delete(interactions).where(eq(interactions.id, id));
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
