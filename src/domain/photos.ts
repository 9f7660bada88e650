import { z } from "zod";
import { type DateText, dateTextSchema, isDateText } from "./days";
import { optionalLine } from "./text";
import { formatDateText } from "./wording";

export const PHOTO_OWNER_TYPES = ["person", "archive"] as const;
export const PHOTO_FOLDER = "photos";
export const MAX_PHOTO_EDGE = 2048;
export const CAPTION_LIMIT = 280;
// Faces are mostly near the top, so a cover takes only this share of what it cuts from there.
const CUT_FROM_TOP = 0.2;

export interface PhotoOwner {
  ownerType: (typeof PHOTO_OWNER_TYPES)[number];
  ownerId: string;
}

export interface Size {
  width: number;
  height: number;
}

export interface PhotoDetails {
  caption: string;
  takenAt: DateText | null;
}

export interface PhotoFile {
  id: string;
  /** Relative to the journal's folder: `photos/<name>.jpg`. Several rows may share one file. */
  fileUri: string;
}

export type SizedPhoto = PhotoFile & Size;
export type Photo = SizedPhoto & PhotoOwner & PhotoDetails;

/** A temporary copy of a photo in the phone's library. */
export interface PickedPhoto {
  uri: string;
  takenAt: DateText | null;
}

export const photoSchema = z.object({
  caption: optionalLine(CAPTION_LIMIT),
  takenAt: dateTextSchema.nullable(),
});

/** The largest size at which a photo lies whole inside a box. */
export function fitInside({ width, height }: Size, box: Size): Size {
  const scale = Math.min(box.width / width, box.height / height);
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}

/**
 * The height of the box in which a cover photo is centred, where its frame's height is 1.
 * The box hangs below the frame, which so shows the upper part of a tall photo.
 */
export function coverBoxHeight({ width, height }: Size, frameAspectRatio: number): number {
  const cut = Math.max(0, (frameAspectRatio * height) / width - 1);
  return 1 + cut * (1 - 2 * CUT_FROM_TOP);
}

/** EXIF writes `2019:07:14 18:02:33`. It may be missing, or all zeros. */
export function readExifDate(value: unknown): DateText | null {
  const date = typeof value === "string" ? value.slice(0, 10).replaceAll(":", "-") : "";
  return isDateText(date) ? date : null;
}

/** What a photo is called where it must have a name. The index counts from 0. */
export function photoLabel({ caption }: PhotoDetails, index: number): string {
  return caption || `Photo ${index + 1}`;
}

/** Empty for a photo with no date. */
export function formatTakenAt({ takenAt }: PhotoDetails): string {
  return takenAt === null ? "" : formatDateText(takenAt);
}
