import { finishArchive } from "@/actions/archives/finishArchive";
import { includePhotos } from "@/actions/archives/includePhotos";
import { saveArchiveWords } from "@/actions/archives/saveArchiveWords";
import { startArchive } from "@/actions/archives/startArchive";
import { logContact } from "@/actions/contacts/logContact";
import { listArchiveMoments } from "@/db/archiveMoments";
import { findArchive } from "@/db/archives";
import { listPhotos } from "@/db/photos";
import { aContact, ago } from "./builders";
import { select } from "./services";

export const someWords = (words = {}) => ({
  title: "The garden years",
  personName: "Tomas",
  reason: "died",
  letter: "",
  ...words,
});

/** An archive takes all of the person's photos by default. `photoIds` are chosen on top of that. */
export async function givenArchive(services, { personId = null, photoIds = [], ...words } = {}) {
  const { id } = await startArchive(services, personId);
  if (personId) await includePhotos(services, id, personId, photoIds);
  await finishArchive(services, id, someWords(words));
  return id;
}

/** A draft with something written in it, which puts its person at rest. */
export async function givenDraft(services, personId, words = {}) {
  const { id } = await startArchive(services, personId);
  await saveArchiveWords(services, id, someWords(words), "letter");
  return id;
}

/** Logs a contact with a note, a close one by default. Returns its id. */
export async function givenNote(services, personId, note, { daysAgo = 1, ...details } = {}) {
  await logContact(services, personId, aContact({ at: ago(daysAgo), warmth: 5, note, ...details }));
  const [[id]] = await select(services, "select id from interactions order by sequence desc");
  return id;
}

export const archiveOf = (services, id) => services.db.read((tx) => findArchive(tx, id));

export const momentsOf = (services, id) => services.db.read((tx) => listArchiveMoments(tx, id));

export const momentTextsOf = async (services, id) =>
  (await momentsOf(services, id)).map(({ text }) => text);

export const filesOf = async (services, ownerId) =>
  (await services.db.read((tx) => listPhotos(tx, ownerId))).map(({ fileUri }) => fileUri);

export const fileOf = (photoId) => `photos/${photoId}.jpg`;
