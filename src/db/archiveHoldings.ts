import { and, desc, eq, ne, type SQL, sql } from "drizzle-orm";
import {
  type ContactNote,
  defaultsToTake,
  type Holdings,
  notesNotHeld,
  photosNotHeld,
} from "@/domain/archiveDefaults";
import type { ListedArchive } from "@/domain/archives";
import type { Day } from "@/domain/days";
import type { Unarchived } from "@/domain/personDeletion";
import type { Photo } from "@/domain/photos";
import { findDraftWorthKeeping } from "./archiveDrafts";
import { listArchiveMoments } from "./archiveMoments";
import { listArchives } from "./archives";
import type { Tx } from "./database";
import { findProfile } from "./people";
import { listPhotos } from "./photos";
import { interactions } from "./schema";

/** A person's contacts that have a note, newest first. */
function listContactNotes(tx: Tx, personId: string, only?: SQL): Promise<ContactNote[]> {
  const { id, day, kind, warmth, note } = interactions;
  return tx
    .select({ id, day, kind, warmth, note })
    .from(interactions)
    .where(and(eq(interactions.personId, personId), ne(note, ""), only))
    .orderBy(desc(day), desc(interactions.at), desc(interactions.sequence));
}

export async function readHoldings(
  tx: Tx,
  { id, personId }: Pick<ListedArchive, "id" | "personId">,
): Promise<Holdings> {
  const held = { photos: await listPhotos(tx, id), moments: await listArchiveMoments(tx, id) };
  if (personId === null) return { ...held, theirPhotos: [], theirCoverFile: null, theirNotes: [] };
  return {
    ...held,
    theirPhotos: await listPhotos(tx, personId),
    theirCoverFile: (await findProfile(tx, personId))?.coverPath ?? null,
    theirNotes: await listContactNotes(tx, personId),
  };
}

/** True of a person's photo that their draft shows, but would copy only when it is finished. */
export async function isAwaitedByDraft(tx: Tx, photo: Photo, today: Day): Promise<boolean> {
  const draft = await findDraftWorthKeeping(tx, photo.ownerId);
  if (!draft) return false;
  const { photos } = defaultsToTake(draft, await readHoldings(tx, draft), today);
  return photos.some(({ id }) => id === photo.id);
}

// A gathering's note stays with the others who were there.
const isTheirsAlone = sql`not exists (
  select 1 from interactions as other
  where other.gathering_id = interactions.gathering_id and other.id <> interactions.id
)`;

/** Counts the photos and contact notes that would go with a person. What a draft will take stays. */
export async function countUnarchived(tx: Tx, personId: string, today: Day): Promise<Unarchived> {
  const theirArchives = await listArchives(tx, personId);
  let photos = await listPhotos(tx, personId);
  let notes = await listContactNotes(tx, personId, isTheirsAlone);
  for (const { id } of theirArchives) {
    photos = photosNotHeld(photos, await listPhotos(tx, id));
    notes = notesNotHeld(notes, await listArchiveMoments(tx, id));
  }

  const draft = await findDraftWorthKeeping(tx, personId);
  if (draft) {
    const taken = defaultsToTake(draft, await readHoldings(tx, draft), today);
    photos = photosNotHeld(photos, taken.photos);
    notes = notes.filter((note) => !taken.notes.some(({ id }) => id === note.id));
  }
  return {
    photos: photos.length,
    notes: notes.length,
    hasOwnNotes: Boolean((await findProfile(tx, personId))?.notes),
    hasArchive: theirArchives.some(({ finishedAt }) => finishedAt !== null),
    hasDraft: draft !== undefined,
  };
}
