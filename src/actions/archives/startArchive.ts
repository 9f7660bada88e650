import { insertArchive, listArchives } from "@/db/archives";
import { findPerson } from "@/db/people";
import { existing } from "@/domain/failures";
import type { Services } from "@/services/services";
import { commit } from "../commit";
import type { Change } from "../steps/change";
import { replanReminders } from "../steps/replanReminders";

/** Starts a draft, or finds the one that the person already has. It pauses their reminders. */
export function startArchive(services: Services, personId: string | null): Promise<{ id: string }> {
  return commit(services, async (change) => {
    if (personId !== null) return { id: await draftFor(change, personId) };
    const id = change.newId();
    await insertArchive(change.tx, { id, createdAt: change.now });
    return { id };
  });
}

async function draftFor(change: Change, personId: string): Promise<string> {
  const { tx, now, newId } = change;
  const started = (await listArchives(tx, personId)).find(({ finishedAt }) => finishedAt === null);
  if (started) return started.id;

  const { name } = existing(await findPerson(tx, personId), "person");
  const id = newId();
  await insertArchive(tx, { id, personId, personName: name, createdAt: now });
  await replanReminders(change, personId);
  return id;
}
