import { count, desc, eq, sql } from "drizzle-orm";
import type { Contact, ContactDetails, KindCount } from "@/domain/contacts";
import type { Tx } from "./database";
import { onePersonOrAll } from "./onePersonOrAll";
import type { Page } from "./page";
import { interactions, people } from "./schema";

/** A person's contacts, newest first. */
export function listContactPage(tx: Tx, personId: string, page: Page): Promise<Contact[]> {
  return tx
    .select()
    .from(interactions)
    .where(eq(interactions.personId, personId))
    .orderBy(desc(interactions.at), desc(interactions.sequence))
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

export async function updateContact(tx: Tx, id: string, details: ContactDetails): Promise<void> {
  await tx.update(interactions).set(details).where(eq(interactions.id, id));
}

export async function deleteContactRow(tx: Tx, id: string): Promise<void> {
  await tx.delete(interactions).where(eq(interactions.id, id));
}

/** Sets the first and last contact of one person, or of everyone, from the contacts they have. */
export async function updateContactSpan(tx: Tx, personId?: string): Promise<void> {
  await tx
    .update(people)
    .set({
      firstContactAt: sql`(select min(at) from interactions where person_id = people.id)`,
      lastContactAt: sql`(select max(at) from interactions where person_id = people.id)`,
    })
    .where(onePersonOrAll(people.id, personId));
}
