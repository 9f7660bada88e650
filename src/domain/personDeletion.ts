import { counted } from "./wording";

/** The photos and contact notes of a person that no archive holds. */
interface AtStake {
  photos: number;
  notes: number;
  hasArchive: boolean;
  hasDraft: boolean;
}

/** What goes with a person and what stays. The system shows it, so it counts and never quotes. */
export function describeDeletion({ photos, notes, hasArchive, hasDraft }: AtStake): string {
  const lost = [photos > 0 && counted(photos, "photo"), notes > 0 && counted(notes, "note")]
    .filter(Boolean)
    .join(" and ");
  return [
    "Their contacts, photos, trackers and reminder go with them.",
    lost !== "" && `${lost} that no archive holds will be gone for good.`,
    hasArchive && "Each farewell archive stays, with all that it holds.",
    hasDraft &&
      "Your farewell draft stays, and first takes in the trackers, photos and moments that finishing it would.",
  ]
    .filter(Boolean)
    .join(" ");
}
