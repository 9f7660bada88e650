export const TRACKER_KINDS = ["words", "experiences"] as const;
export type TrackerKind = (typeof TRACKER_KINDS)[number];

export const trackerKindLabels: Record<TrackerKind, string> = {
  words: "Words to share",
  experiences: "Experiences",
};

export const TRACKER_TITLE_LIMIT = 80;
export const ITEM_TEXT_LIMIT = 280;
export const ITEM_OUTCOME_LIMIT = 280;
