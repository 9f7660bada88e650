/** The journal's photo files. A path is relative to the journal's folder: `photos/<name>.jpg`. */
export interface PhotoStore {
  /** An address that an image view can load. */
  uriOf: (path: string) => string;
}
