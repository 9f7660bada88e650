import { findArchive, updateArchive } from "@/db/archives";
import { countContactKinds } from "@/db/contacts";
import type { Tx } from "@/db/database";
import { findPerson } from "@/db/people";
import { listItemsFor } from "@/db/trackerItems";
import { listTrackers } from "@/db/trackers";
import { type ArchiveWords, archiveWordsSchema } from "@/domain/archives";
import { freezeTimeTogether, freezeTrackers } from "@/domain/archiveSnapshots";
import { checked, existing } from "@/domain/failures";
import type { Services } from "@/services/services";
import { moveToStage } from "../people/moveToStage";
import { replanReminders } from "../reminders/replanReminders";
import { syncNotifications } from "../reminders/syncNotifications";

export async function finishArchive(
  services: Services,
  archiveId: string,
  words: ArchiveWords,
): Promise<void> {
  await services.db.write(async (tx) => {
    const { personId, finishedAt } = existing(await findArchive(tx, archiveId), "archive");
    if (finishedAt !== null) return;
    await updateArchive(tx, archiveId, {
      ...checked(archiveWordsSchema, words),
      finishedAt: services.clock.now(),
    });
    if (personId === null) return;
    await takeSnapshots(tx, archiveId, personId);
    await moveToStage(services, tx, personId, "farewell");
    await replanReminders(services, tx, personId);
  });
  await syncNotifications(services);
}

async function takeSnapshots(tx: Tx, archiveId: string, personId: string): Promise<void> {
  const person = existing(await findPerson(tx, personId), "person");
  await updateArchive(tx, archiveId, {
    trackerSnapshot: freezeTrackers(
      await listTrackers(tx, personId),
      await listItemsFor(tx, personId),
    ),
    timeTogether: freezeTimeTogether(person, await countContactKinds(tx, personId)),
  });
}
