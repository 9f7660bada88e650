import { Directory, File } from "expo-file-system";
import { PHOTO_FOLDER } from "@/domain/photos";
import type { SetAside, SetAsideJournal } from "@/services/setAside";
import { deleteIfPresent } from "./deleteIfPresent";
import { DATABASE_FILE } from "./sqliteDriver";

// The logs go first, so that a new database never finds those of the old one.
const DATABASE_FILES = ["-wal", "-shm", "-journal", ""].map((suffix) => DATABASE_FILE + suffix);

export function createSetAside(journalFolder: Directory): SetAside {
  // Inside the journal's folder, which is kept out of cloud backups.
  const shelf = new Directory(journalFolder, "damaged");
  return {
    async moveJournal(name) {
      const place = new Directory(shelf, name);
      new Directory(place, PHOTO_FOLDER).create({ intermediates: true, idempotent: true });
      // The photos go last. If this is cut short, those left behind still count as damage.
      for (const path of pathsIn(journalFolder))
        await new File(journalFolder, path).move(new File(place, path));
    },
    async list() {
      if (!shelf.exists) return [];
      return shelf
        .list()
        .map(({ name }) => journalIn(new Directory(shelf, name)))
        .filter(({ paths }) => paths.length > 0);
    },
    clear: async () => deleteIfPresent(shelf),
  };
}

function journalIn(folder: Directory): SetAsideJournal {
  return { paths: pathsIn(folder), read: (path) => new File(folder, path).bytes() };
}

function pathsIn(folder: Directory): string[] {
  const photos = new Directory(folder, PHOTO_FOLDER);
  return [
    ...DATABASE_FILES.filter((name) => new File(folder, name).exists),
    ...(photos.exists ? photos.list() : []).map(({ name }) => `${PHOTO_FOLDER}/${name}`),
  ];
}
