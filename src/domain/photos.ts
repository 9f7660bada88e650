import type { DateText } from "./days";

export const PHOTO_OWNER_TYPES = ["person", "archive"] as const;
export const CAPTION_LIMIT = 280;

export interface PhotoOwner {
  ownerType: (typeof PHOTO_OWNER_TYPES)[number];
  ownerId: string;
}

export interface Photo extends PhotoOwner {
  id: string;
  /** Relative to the journal's folder: `photos/<name>.jpg`. Several rows may share one file. */
  fileUri: string;
  width: number;
  height: number;
  caption: string;
  takenAt: DateText | null;
}
