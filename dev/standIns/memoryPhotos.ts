import { type Bytes, toUtf8 } from "@/domain/bytes";
import { existing } from "@/domain/failures";
import type { PhotoLibrary } from "@/services/photoLibrary";
import type { PhotoStore } from "@/services/photoStore";
import type { PhotoBytes } from "./memoryBackups";

export interface MemoryPhotoStore extends PhotoStore, PhotoBytes {
  files: Map<string, Bytes>;
}

/** Decodes nothing: a photo's bytes are the address that it came from, between a JPEG's two ends. */
export function createMemoryPhotoStore(): MemoryPhotoStore {
  const files: MemoryPhotoStore["files"] = new Map();
  return {
    files,
    read: async (path) => existing(files.get(path), "photo"),
    write: async (path, bytes) => void files.set(path, bytes),
    uriOf: (path) => `file:///journal/${path}`,
    exists: (path) => files.has(path),
    sizeOf: (path) => files.get(path)?.length ?? 0,
    list: async () => [...files.keys()],
    async importImage(sourceUri, path) {
      files.set(path, Uint8Array.of(0xff, 0xd8, ...toUtf8(sourceUri), 0xff, 0xd9));
      return { width: 2048, height: 1536 };
    },
    remove: async (path) => void files.delete(path),
    clearCaches: async () => {},
  };
}

/** A library in which the user picks nothing, until a test says otherwise. */
export function createEmptyLibrary(): PhotoLibrary {
  return {
    requestAccess: async () => true,
    pick: async () => [],
    discardCopies: async () => {},
  };
}
