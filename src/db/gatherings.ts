import { and, count, eq, ne } from "drizzle-orm";
import { alias } from "drizzle-orm/sqlite-core";
import type { ContactToEdit, Gathering, PersonAndCompany } from "@/domain/gatherings";
import { makeFindable } from "@/domain/search/names";
import { compareNames } from "@/domain/text";
import { findContact } from "./contacts";
import type { Tx } from "./database";
import { isAmong } from "./isAmong";
import { listPeople } from "./people";
import { interactions, people } from "./schema";
import { countTickedIn } from "./trackerItems";

export function countPeopleAmong(tx: Tx, personIds: readonly string[]): Promise<number> {
  return tx.$count(people, isAmong(people.id, personIds));
}

export async function findGathering(tx: Tx, contactId: string): Promise<Gathering | undefined> {
  const contact = await findContact(tx, contactId);
  if (!contact) return undefined;
  if (contact.gatheringId === null) return { contact, others: [] };
  const others = await tx
    .select()
    .from(interactions)
    .where(and(eq(interactions.gatheringId, contact.gatheringId), ne(interactions.id, contactId)))
    .orderBy(interactions.sequence);
  return { contact, others };
}

export async function findContactToEdit(tx: Tx, id: string): Promise<ContactToEdit | undefined> {
  const gathering = await findGathering(tx, id);
  const company = gathering && (await findCompany(tx, gathering.contact.personId));
  if (!gathering || !company) return undefined;
  const own = await countTickedIn(tx, [id]);
  const all = await countTickedIn(tx, [id, ...gathering.others.map((other) => other.id)]);
  return { ...gathering, ...company, ticks: { own, all } };
}

export async function findCompany(tx: Tx, personId: string): Promise<PersonAndCompany | undefined> {
  const everyone = makeFindable(await listPeople(tx));
  const times = await countTimesTogether(tx, personId);
  const company = everyone
    .filter(({ id }) => id !== personId)
    .sort(
      (a, b) =>
        (times.get(b.id) ?? 0) - (times.get(a.id) ?? 0) ||
        (b.lastContactDay ?? 0) - (a.lastContactDay ?? 0) ||
        compareNames(a.label, b.label),
    );
  const person = everyone.find(({ id }) => id === personId);
  return person && { person, company };
}

async function countTimesTogether(tx: Tx, personId: string): Promise<Map<string, number>> {
  const theirs = alias(interactions, "theirs");
  const rows = await tx
    .select({ id: theirs.personId, times: count() })
    .from(interactions)
    .innerJoin(theirs, eq(theirs.gatheringId, interactions.gatheringId))
    .where(eq(interactions.personId, personId))
    .groupBy(theirs.personId);
  return new Map(rows.map(({ id, times }) => [id, times]));
}
