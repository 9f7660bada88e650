import { deletePersonRow } from "@/db/people";
import { listPhotos } from "@/db/photos";
import type { Services } from "@/services/services";
import { scrubDatabase } from "../commit";
import { deleteWithFiles } from "../photos/photoFiles";
import { keepInDrafts } from "../steps/keepInDrafts";

export async function deletePerson(services: Services, personId: string): Promise<void> {
  await deleteWithFiles(services, async (change) => {
    const { tx } = change;
    await keepInDrafts(change, personId);
    const photos = await listPhotos(tx, personId);
    await deletePersonRow(tx, personId);
    return photos;
  });
  await scrubDatabase(services);
}
