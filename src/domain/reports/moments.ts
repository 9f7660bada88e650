import type { Day } from "../days";

/**
 * The user's own words about something good: the note of a contact that felt close, or how a done
 * item went. Warmth 4 is the form's default, so such a note may well be bad news.
 */
export interface Moment {
  source: "contact" | "item";
  /** The contact's or the item's. */
  id: string;
  day: Day;
  words: string;
  /** Everyone who was there. An item of a tracker that is for nobody has none. */
  names: string[];
}

export const MOMENT_WARMTH = 5;
/** What was last talked about is looked for among this many of the latest contacts. */
export const TALKS_RECALLED = 3;

/** The user's own words on the Reports tab. */
export interface Quotes {
  /** From the last 7 days. */
  moment: Moment | null;
  /** What was last noted about the person to try next. */
  lastTalkedAbout: string | null;
}
