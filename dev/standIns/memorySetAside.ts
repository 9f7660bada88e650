import { existing } from "@/domain/failures";
import type { PhotoStore } from "@/services/photoStore";
import type { SetAside, SetAsideJournal } from "@/services/setAside";
import type { PhotoBytes } from "./memoryBackups";

/** `takeDatabase` removes the database's file, and returns what it held. */
export function createMemorySetAside(
  photos: PhotoStore & PhotoBytes,
  takeDatabase: () => Promise<Uint8Array>,
): SetAside {
  let journals: SetAsideJournal[] = [];
  return {
    async moveJournal() {
      const files = new Map([["journal.db", new Uint8Array(await takeDatabase())]]);
      for (const path of await photos.list()) {
        files.set(path, await photos.read(path));
        await photos.remove(path);
      }
      const read: SetAsideJournal["read"] = async (path) => existing(files.get(path), "file");
      journals = [...journals, { paths: [...files.keys()], read }];
    },
    list: async () => journals,
    clear: async () => void (journals = []),
  };
}
