import { eq, getTableColumns, sql } from "drizzle-orm";
import type { Person } from "@/domain/people";
import type { ListedPerson, PersonProfile } from "@/domain/peopleList";
import { builtOnce } from "./builtOnce";
import type { Tx } from "./database";
import { restReason } from "./rest";
import { people, photos, reminders, stageChanges } from "./schema";

type NewPerson = typeof people.$inferInsert;

/** Columns for a select that joins `people` to its cover photo and its reminder. */
export const coverAndReminder = {
  coverPath: photos.fileUri,
  rest: restReason,
  reminder: { state: reminders.state, dueAt: reminders.dueAt },
};

const hasDied = sql`exists (
  select 1 from archives where archives.person_id = people.id and archives.reason = 'died'
)`.mapWith(Boolean);

export function listPeople(tx: Tx): Promise<ListedPerson[]> {
  const { id, name, type, createdAt, birthday, stage, score, lastContactDay } = people;
  const columns = { id, name, type, createdAt, birthday, stage, score, lastContactDay };
  return tx
    .select({ ...columns, hasDied, ...coverAndReminder })
    .from(people)
    .innerJoin(reminders, eq(reminders.personId, people.id))
    .leftJoin(photos, eq(photos.id, people.coverPhotoId));
}

const selectProfile = builtOnce((tx) =>
  tx
    .select({ ...getTableColumns(people), ...coverAndReminder })
    .from(people)
    .innerJoin(reminders, eq(reminders.personId, people.id))
    .leftJoin(photos, eq(photos.id, people.coverPhotoId))
    .where(eq(people.id, sql.placeholder("id"))),
);

export function findProfile(tx: Tx, id: string): Promise<PersonProfile | undefined> {
  return selectProfile(tx).get({ id });
}

export function findPerson(tx: Tx, id: string): Promise<Person | undefined> {
  return tx.select().from(people).where(eq(people.id, id)).get();
}

export async function insertPerson(tx: Tx, person: NewPerson): Promise<void> {
  await tx.insert(people).values(person);
}

export async function updatePerson(tx: Tx, id: string, changes: Partial<NewPerson>): Promise<void> {
  await tx.update(people).set(changes).where(eq(people.id, id));
}

export async function deletePersonRow(tx: Tx, id: string): Promise<void> {
  await tx.delete(people).where(eq(people.id, id));
}

export async function insertStageChange(
  tx: Tx,
  change: typeof stageChanges.$inferInsert,
): Promise<void> {
  await tx.insert(stageChanges).values(change);
}
