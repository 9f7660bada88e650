import { readHoldings } from "@/db/archiveHoldings";
import { insertArchiveMoments } from "@/db/archiveMoments";
import { adoptCover, readTrackerSnapshot, updateArchive } from "@/db/archives";
import { countContactKinds } from "@/db/contacts";
import { findPerson } from "@/db/people";
import { insertPhotos } from "@/db/photos";
import { type ContactNote, defaultsToTake } from "@/domain/archiveDefaults";
import type { Archive } from "@/domain/archives";
import { freezeTimeTogether } from "@/domain/archiveSnapshots";
import { dayToText } from "@/domain/days";
import { existing } from "@/domain/failures";
import type { Photo } from "@/domain/photos";
import type { Change } from "./change";

/** Gives a draft its own copy of all that it takes from its person. */
export async function copyPerson(change: Change, draft: Archive, personId: string): Promise<void> {
  const { tx, today } = change;
  const person = existing(await findPerson(tx, personId), "person");
  const { photos, coverFile, notes } = defaultsToTake(draft, await readHoldings(tx, draft), today);
  await copyPhotos(change, draft.id, photos);
  await copyNotes(change, draft.id, notes);
  if (coverFile !== null) await adoptCover(tx, draft.id, coverFile);
  await updateArchive(tx, draft.id, {
    trackerSnapshot: await readTrackerSnapshot(tx, personId),
    timeTogether: freezeTimeTogether(person, await countContactKinds(tx, personId)),
  });
}

/** The archive gets rows of its own. The files are shared. */
export function copyPhotos(
  { tx, now, newId }: Change,
  archiveId: string,
  photos: Photo[],
): Promise<void> {
  return insertPhotos(
    tx,
    photos.map((photo) => ({
      ...photo,
      id: newId(),
      ownerType: "archive",
      ownerId: archiveId,
      createdAt: now,
    })),
  );
}

export function copyNotes(
  { tx, now, newId }: Change,
  archiveId: string,
  newestFirst: ContactNote[],
): Promise<void> {
  const moments = newestFirst.map(({ id, day, kind, note }) => ({
    id: newId(),
    archiveId,
    date: dayToText(day),
    text: note,
    kind,
    sourceId: id,
    createdAt: now,
  }));
  return insertArchiveMoments(tx, moments.reverse());
}
