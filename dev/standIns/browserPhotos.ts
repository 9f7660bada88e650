import type { Bytes } from "@/domain/bytes";
import { existing } from "@/domain/failures";
import { encodeJpeg } from "@/platform/encodeJpeg";
import type { PhotoLibrary } from "@/services/photoLibrary";
import type { PhotoStore } from "@/services/photoStore";
import { launchImageLibraryAsync } from "expo-image-picker";
import { openBrowserFiles } from "./browserFiles";
import type { PhotoBytes } from "./memoryBackups";
import { createEmptyLibrary } from "./memoryPhotos";

/** Keeps real images, which outlive a reload. */
export async function openBrowserPhotoStore(): Promise<PhotoStore & PhotoBytes> {
  const { files, keep, drop } = await openBrowserFiles("dev-journal");
  const uris = new Map<string, string>();

  function show(path: string, bytes: Bytes): void {
    files.set(path, bytes);
    uris.set(path, URL.createObjectURL(new Blob([bytes], { type: "image/jpeg" })));
  }

  async function write(path: string, bytes: Bytes): Promise<void> {
    await keep(path, bytes);
    show(path, bytes);
  }

  for (const [path, bytes] of files) show(path, bytes);
  return {
    write,
    read: async (path) => existing(files.get(path), "photo"),
    // An empty image, so that the view reports its error as it does on a phone.
    uriOf: (path) => uris.get(path) ?? "data:,",
    exists: (path) => files.has(path),
    sizeOf: (path) => files.get(path)?.length ?? 0,
    list: async () => [...files.keys()],
    async importImage(sourceUri, path) {
      const { uri, width, height } = await encodeJpeg(sourceUri);
      await write(path, new Uint8Array(await (await fetch(uri)).arrayBuffer()));
      return { width, height };
    },
    async remove(path) {
      await drop(path);
      files.delete(path);
      uris.delete(path);
    },
    clearCaches: async () => {},
  };
}

export const browserPhotoLibrary: PhotoLibrary = {
  ...createEmptyLibrary(),
  async pick(howMany) {
    const { assets } = await launchImageLibraryAsync({
      allowsMultipleSelection: howMany === "several",
    });
    return (assets ?? []).map(({ uri }) => ({ uri, takenAt: null }));
  },
};
