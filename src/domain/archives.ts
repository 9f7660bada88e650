export const FAREWELL_REASONS = ["died", "grew-apart", "moved", "other"] as const;
export type FarewellReason = (typeof FAREWELL_REASONS)[number];

export const ARCHIVE_TITLE_LIMIT = 80;
