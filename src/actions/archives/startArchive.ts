import { insertArchive, listArchives } from "@/db/archives";
import type { Tx } from "@/db/database";
import { findPerson } from "@/db/people";
import { existing } from "@/domain/failures";
import type { Services } from "@/services/services";
import { replanReminders } from "../reminders/replanReminders";
import { syncNotifications } from "../reminders/syncNotifications";

/** Starts a draft, or finds the one that the person already has. It pauses their reminders. */
export async function startArchive(
  services: Services,
  personId: string | null,
): Promise<{ id: string }> {
  const id = await services.db.write(async (tx) => {
    if (personId !== null) return draftFor(services, tx, personId);
    const draft = { id: services.newId(), createdAt: services.clock.now() };
    await insertArchive(tx, draft);
    return draft.id;
  });
  await syncNotifications(services);
  return { id };
}

async function draftFor(services: Services, tx: Tx, personId: string): Promise<string> {
  const started = (await listArchives(tx, personId)).find(({ finishedAt }) => finishedAt === null);
  if (started) return started.id;

  const { name } = existing(await findPerson(tx, personId), "person");
  const id = services.newId();
  await insertArchive(tx, { id, personId, personName: name, createdAt: services.clock.now() });
  await replanReminders(services, tx, personId);
  return id;
}
