import { existing } from "@/domain/failures";
import type { PhotoLibrary } from "@/services/photoLibrary";
import type { PhotoStore } from "@/services/photoStore";
import type { PhotoBytes } from "./memoryBackups";

export interface MemoryPhotoStore extends PhotoStore, PhotoBytes {
  files: Map<string, Uint8Array<ArrayBuffer>>;
}

/** Decodes nothing: a photo's bytes are the address that it came from. */
export function createMemoryPhotoStore(): MemoryPhotoStore {
  const files: MemoryPhotoStore["files"] = new Map();
  return {
    files,
    read: async (path) => existing(files.get(path), "photo"),
    write: async (path, bytes) => void files.set(path, bytes),
    uriOf: (path) => `file:///journal/${path}`,
    exists: (path) => files.has(path),
    list: async () => [...files.keys()],
    async importImage(sourceUri, path) {
      files.set(path, new TextEncoder().encode(sourceUri));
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
