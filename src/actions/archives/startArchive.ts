import { insertArchive, listArchives } from "@/db/archives";
import { findPerson } from "@/db/people";
import { existing } from "@/domain/failures";
import type { Services } from "@/services/services";
import { commitQuietly } from "../commitQuietly";
import type { Change } from "../steps/change";

/** Starts a draft, or finds the one that the person already has. An empty one pauses nothing. */
export function startArchive(services: Services, personId: string | null): Promise<{ id: string }> {
  return commitQuietly(services, async (change) => {
    if (personId === null) return insertDraft(change, null, "");
    const theirs = await listArchives(change.tx, personId);
    const started = theirs.find(({ finishedAt }) => finishedAt === null);
    if (started) return { id: started.id };

    const { name } = existing(await findPerson(change.tx, personId), "person");
    return insertDraft(change, personId, name);
  });
}

async function insertDraft(
  { tx, now, newId }: Change,
  personId: string | null,
  personName: string,
): Promise<{ id: string }> {
  const id = newId();
  await insertArchive(tx, { id, personId, personName, isBegun: false, createdAt: now });
  return { id };
}
