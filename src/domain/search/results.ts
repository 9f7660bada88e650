import type { ContactKind } from "../contacts";
import type { Day } from "../days";
import type { Excerpt } from "./excerpt";
import type { FindablePerson } from "./names";

/** Each kind of writing that is searched, in the order in which its hits are shown. */
export const sourceLabels = {
  personNotes: "Notes on people",
  contacts: "Contacts",
  trackers: "Trackers",
  items: "Tracker items",
  photos: "Photos",
  archives: "Archives and letters",
  archiveMoments: "Moments in archives",
  archiveNotes: "Notes in archives",
  keyDates: "Key dates",
  snapshots: "Trackers in archives",
  archivePhotos: "Photos in archives",
};
export type SourceName = keyof typeof sourceLabels;

export const HITS_AT_FIRST = 5;

export interface SearchRequest {
  typed: string;
  /** Whether the user has opened what was written about people at rest. */
  showsResting?: boolean;
  /** How many hits to show, by section id or under `people`, where the user has asked for more. */
  limits?: Record<string, number>;
}

export interface Hit {
  key: number;
  /** The id of the record that it opens. */
  placeId: string;
  isDraft: boolean;
  /** Whom it is about. A tracker or an archive may be about nobody. */
  whose: string;
  /** The title of the tracker or the archive that holds it. */
  holder: string;
  kind: ContactKind | null;
  day: Day | null;
  excerpt: Excerpt;
}

export interface HitSection {
  id: string;
  source: SourceName;
  isResting: boolean;
  hits: Hit[];
  hasMore: boolean;
}

export interface SearchResults {
  /** What was looked for. */
  words: string[];
  people: FindablePerson[];
  hasMorePeople: boolean;
  sections: HitSection[];
  hasResting: boolean;
}
