import { finishArchive } from "@/actions/archives/finishArchive";
import { includePhotos } from "@/actions/archives/includePhotos";
import { startArchive } from "@/actions/archives/startArchive";
import { findArchive } from "@/db/archives";

export const someWords = (words = {}) => ({
  title: "The garden years",
  personName: "Tomas",
  reason: "died",
  letter: "",
  ...words,
});

export async function givenArchive(services, { personId = null, photoIds = [], ...words } = {}) {
  const { id } = await startArchive(services, personId);
  if (personId) await includePhotos(services, id, personId, photoIds);
  await finishArchive(services, id, someWords(words));
  return id;
}

export const archiveOf = (services, id) => services.db.read((tx) => findArchive(tx, id));
