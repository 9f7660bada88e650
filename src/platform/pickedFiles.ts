import { Directory, File } from "expo-file-system";
import { PHOTO_FOLDER } from "@/domain/photos";

// A backup has two or three entries. Among many without names, none is worth copying to find out.
const MAX_UNNAMED_ENTRIES = 8;

export function splitPath(path: string): { isPhoto: boolean; name: string } {
  const isPhoto = path.startsWith(`${PHOTO_FOLDER}/`);
  return { isPhoto, name: isPhoto ? path.slice(PHOTO_FOLDER.length + 1) : path };
}

/** Android adds an ending to a new file's name unless the name and the type agree. */
export function mimeTypeOf(name: string): string {
  if (name.endsWith(".json")) return "application/json";
  if (name.endsWith(".pdf")) return "application/pdf";
  return name.endsWith(".jpg") ? "image/jpeg" : "application/octet-stream";
}

/** The files of a picked folder that may be those at these paths. It reads and copies none. */
export function findPickedFiles(
  picked: Directory,
  paths: string[],
): { file: File; isPhoto: boolean }[] {
  const listed = picked.list();
  const top = listed.length > MAX_UNNAMED_ENTRIES ? listed.filter(showsItsName) : listed;
  const wanted = paths.map(splitPath);

  return [false, true].flatMap((isPhoto) => {
    const names = wanted.filter((one) => one.isPhoto === isPhoto).map(({ name }) => name);
    if (names.length === 0) return [];
    return filesAmong(isPhoto ? listPhotos(top) : top, names).map((file) => ({ file, isPhoto }));
  });
}

function listPhotos(top: (File | Directory)[]): (File | Directory)[] {
  return top
    .filter((entry) => entry instanceof Directory)
    .filter((folder) => folder.name === PHOTO_FOLDER || !showsItsName(folder))
    .flatMap((folder) => folder.list());
}

function filesAmong(entries: (File | Directory)[], names: string[]): File[] {
  const wantedNames = new Set(names);
  const wantedTypes = new Set(names.map(mimeTypeOf));
  return entries
    .filter((entry) => entry instanceof File)
    .filter((file) =>
      showsItsName(file) ? wantedNames.has(file.name) : wantedTypes.has(file.type),
    );
}

// On Android a listed entry's name can be an opaque id, which leaves only its type to go by.
function showsItsName({ uri, name }: File | Directory): boolean {
  return !uri.startsWith("content://") || name === PHOTO_FOLDER || /\.\w{1,8}$/.test(name);
}
