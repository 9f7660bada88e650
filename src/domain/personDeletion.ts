import { counted } from "./wording";

/** The photos and contact notes of a person that no archive holds. */
export interface Unarchived {
  photos: number;
  notes: number;
  /** The notes on the person's own page, which an archive never takes. */
  hasOwnNotes: boolean;
  hasArchive: boolean;
  hasDraft: boolean;
}

/** What goes with a person and what stays. The system shows it, so it counts and never quotes. */
export function describeDeletion(unarchived: Unarchived): string {
  const { photos, notes, hasOwnNotes, hasArchive, hasDraft } = unarchived;
  const lost = [photos > 0 && counted(photos, "photo"), notes > 0 && counted(notes, "note")]
    .filter(Boolean)
    .join(" and ");
  return [
    "Their contacts, photos, trackers and reminder go with them.",
    hasOwnNotes && "So do the notes on their page.",
    lost !== "" && `${lost} that no archive holds will be gone for good.`,
    hasArchive && "Each farewell archive stays, with all that it holds.",
    hasDraft &&
      "Your farewell draft stays, and first takes in the trackers, photos and moments that finishing it would.",
  ]
    .filter(Boolean)
    .join(" ");
}
