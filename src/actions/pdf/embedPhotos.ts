import { isStorageFull } from "@/domain/failures";
import type { Photo } from "@/domain/photos";
import type { OnProgress } from "@/domain/progress";
import type { EmbeddedPhoto } from "@/print/keepsakePage";
import type { Printer } from "@/services/printer";
import type { Services } from "@/services/services";

// Android's web view takes a page of 20 MiB at most, and that is after encoding it in base64.
const CHARACTERS_FOR_PHOTOS = 13_000_000;
const EDGE = 1024;
const SMALLER_EDGES = [832, 640, 448];

/** Embeds photos one at a time. One that is missing or cannot be read is left out. */
export async function embedPhotos(
  { printer, photos: store, errors }: Services,
  photos: Photo[],
  onProgress?: OnProgress,
): Promise<EmbeddedPhoto[]> {
  const embedded: EmbeddedPhoto[] = [];
  let room = CHARACTERS_FOR_PHOTOS;
  for (const [index, photo] of photos.entries()) {
    onProgress?.({ current: index + 1, total: photos.length });
    if (!store.exists(photo.fileUri)) continue;
    try {
      const dataUri = await embedWithin(room / (photos.length - index), printer, photo.fileUri);
      embedded.push({ ...photo, dataUri });
      room -= dataUri.length;
    } catch (error) {
      if (isStorageFull(error)) throw error;
      errors.report(error);
    }
  }
  return embedded;
}

async function embedWithin(characters: number, printer: Printer, path: string): Promise<string> {
  let dataUri = await printer.embedPhoto(path, EDGE);
  for (const edge of SMALLER_EDGES) {
    if (dataUri.length > characters) dataUri = await printer.embedPhoto(path, edge);
  }
  return dataUri;
}
