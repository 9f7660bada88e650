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
import { commit } from "../commit";
import { moveToStage } from "../steps/moveToStage";

export async function finishArchive(
  services: Services,
  archiveId: string,
  words: ArchiveWords,
): Promise<void> {
  await commit(services, async (change) => {
    const { tx, now } = change;
    const { personId, finishedAt } = existing(await findArchive(tx, archiveId), "archive");
    if (finishedAt !== null) return;
    await updateArchive(tx, archiveId, {
      ...checked(archiveWordsSchema, words),
      finishedAt: now,
    });
    if (personId === null) return;
    await takeSnapshots(tx, archiveId, personId);
    await moveToStage(change, personId, "farewell");
  });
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
