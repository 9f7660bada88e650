import type { Bytes } from "@/domain/bytes";
import type { Size } from "@/domain/photos";

/** The journal's photo files. A path is relative to the journal's folder: `photos/<name>.jpg`. */
export interface PhotoStore {
  /** An address that an image view can load. */
  uriOf: (path: string) => string;
  exists: (path: string) => boolean;
  /** In bytes. It is 0 if there is no such file. */
  sizeOf: (path: string) => number;
  read: (path: string) => Promise<Bytes>;
  list: () => Promise<string[]>;
  /** Saves an image as an upright JPEG within the size limit, without its location. */
  importImage: (sourceUri: string, path: string) => Promise<Size>;
  /** Does nothing if there is no such file. */
  remove: (path: string) => Promise<void>;
  /** Deletes every temporary copy that picking, converting or showing a photo leaves behind. */
  clearCaches: () => Promise<void>;
}
