import type { PickedPhoto } from "@/domain/photos";
import type { PhotoLibrary } from "@/services/photoLibrary";
import type { PhotoStore } from "@/services/photoStore";

export interface MemoryPhotoStore extends PhotoStore {
  files: Map<string, Uint8Array>;
}

/** Decodes nothing: a photo's bytes are the address that it came from. */
export function createMemoryPhotoStore(): MemoryPhotoStore {
  const files = new Map<string, Uint8Array>();
  return {
    files,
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
  const nothing = async (): Promise<PickedPhoto[]> => [];
  return {
    requestAccess: async () => true,
    pick: nothing,
    recoverSelection: nothing,
    discardCopies: async () => {},
  };
}
