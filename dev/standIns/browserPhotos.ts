import { existing } from "@/domain/failures";
import { encodeJpeg } from "@/platform/encodeJpeg";
import type { PhotoLibrary } from "@/services/photoLibrary";
import type { PhotoStore } from "@/services/photoStore";
import { launchImageLibraryAsync } from "expo-image-picker";
import type { PhotoBytes } from "./memoryBackups";
import { createEmptyLibrary } from "./memoryPhotos";

/** Keeps real images in the browser's Cache Storage, where they outlive a reload. */
export async function openBrowserPhotoStore(): Promise<PhotoStore & PhotoBytes> {
  const cache = await caches.open("dev-journal");
  const uris = new Map<string, string>();
  for (const request of await cache.keys()) {
    const response = await cache.match(request);
    if (response)
      uris.set(new URL(request.url).pathname.slice(1), URL.createObjectURL(await response.blob()));
  }

  async function write(path: string, bytes: BlobPart): Promise<void> {
    const image = new Blob([bytes], { type: "image/jpeg" });
    await cache.put(`/${path}`, new Response(image));
    uris.set(path, URL.createObjectURL(image));
  }

  return {
    write,
    read: async (path) =>
      new Uint8Array(await existing(await cache.match(`/${path}`), "photo").arrayBuffer()),
    uriOf: (path) => uris.get(path) ?? "",
    exists: (path) => uris.has(path),
    list: async () => [...uris.keys()],
    async importImage(sourceUri, path) {
      const { uri, width, height } = await encodeJpeg(sourceUri);
      await write(path, await (await fetch(uri)).blob());
      return { width, height };
    },
    async remove(path) {
      await cache.delete(`/${path}`);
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
