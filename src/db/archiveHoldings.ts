import { and, desc, eq, ne } from "drizzle-orm";
import {
  type ContactNote,
  defaultsToTake,
  type Holdings,
  notesNotHeld,
  photosNotHeld,
} from "@/domain/archiveDefaults";
import type { ListedArchive } from "@/domain/archives";
import type { Day } from "@/domain/days";
import { findDraftWorthKeeping } from "./archiveDrafts";
import { listArchiveMoments } from "./archiveMoments";
import { listArchives } from "./archives";
import type { Tx } from "./database";
import { findProfile } from "./people";
import { listPhotos } from "./photos";
import { interactions } from "./schema";

/** A person's contacts that have a note, newest first. */
function listContactNotes(tx: Tx, personId: string): Promise<ContactNote[]> {
  const { id, day, kind, warmth, note } = interactions;
  return tx
    .select({ id, day, kind, warmth, note })
    .from(interactions)
    .where(and(eq(interactions.personId, personId), ne(note, "")))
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

export interface Unarchived {
  photos: number;
  notes: number;
  hasArchive: boolean;
  hasDraft: boolean;
}

/** Counts the photos and contact notes that would go with a person. What a draft will take stays. */
export async function countUnarchived(tx: Tx, personId: string, today: Day): Promise<Unarchived> {
  const theirArchives = await listArchives(tx, personId);
  let photos = await listPhotos(tx, personId);
  let notes = await listContactNotes(tx, personId);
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
    hasArchive: theirArchives.some(({ finishedAt }) => finishedAt !== null),
    hasDraft: draft !== undefined,
  };
}
