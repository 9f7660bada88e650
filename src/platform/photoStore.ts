import { Directory, File, Paths } from "expo-file-system";
import { Image } from "expo-image";
import { PHOTO_FOLDER } from "@/domain/photos";
import type { PhotoStore } from "@/services/photoStore";
import { deleteIfPresent } from "./deleteIfPresent";
import { encodeJpeg } from "./encodeJpeg";

const MIN_FREE_BYTES = 20_000_000;
const CACHE_FOLDERS = ["ImagePicker", "ImageManipulator"];

export function createPhotoStore(journalFolder: Directory): PhotoStore {
  const folder = new Directory(journalFolder, PHOTO_FOLDER);
  folder.create({ intermediates: true, idempotent: true });
  const fileAt = (path: string): File => new File(journalFolder, path);

  return {
    uriOf: (path) => fileAt(path).uri,
    exists: (path) => fileAt(path).exists,
    sizeOf: (path) => (fileAt(path).exists ? fileAt(path).size : 0),
    read: (path) => fileAt(path).bytes(),
    list: async () => folder.list().map(({ name }) => `${PHOTO_FOLDER}/${name}`),
    remove: async (path) => deleteIfPresent(fileAt(path)),

    async importImage(sourceUri, path) {
      // Checked first, because Android reports a write that ran out of room as a success.
      if (Paths.availableDiskSpace < MIN_FREE_BYTES) throw new Error("The disk is full.");
      const { uri, width, height } = await encodeJpeg(sourceUri);
      try {
        await new File(uri).move(fileAt(path));
        return { width, height };
      } finally {
        deleteIfPresent(new File(uri));
      }
    },

    async clearCaches() {
      for (const name of CACHE_FOLDERS) deleteIfPresent(new Directory(Paths.cache, name));
      await Image.clearMemoryCache();
    },
  };
}
