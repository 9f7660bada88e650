import type { KindCount } from "./contacts";
import { type DateText, dayToText } from "./days";
import type { Person } from "./people";
import type { Tracker, TrackerItem, TrackerKind } from "./trackers";

/** A person's trackers as they stood when the archive was saved. */
export type TrackerSnapshot = { title: string; kind: TrackerKind; items: FrozenItem[] }[];

export interface FrozenItem {
  text: string;
  doneOn: DateText | null;
  outcome: string;
}

export interface TimeTogether {
  firstOn: DateText;
  lastOn: DateText;
  /** The commonest first. */
  kinds: KindCount[];
}

export function freezeTrackers(trackers: Tracker[], items: TrackerItem[]): TrackerSnapshot {
  return trackers.map(({ id, title, kind }) => ({
    title,
    kind,
    items: items
      .filter((item) => item.trackerId === id)
      .map(({ text, doneOn, outcome }) => ({
        text,
        doneOn: doneOn === null ? null : dayToText(doneOn),
        outcome,
      })),
  }));
}

export function freezeTimeTogether(
  { firstContactDay, lastContactDay }: Person,
  kinds: KindCount[],
): TimeTogether | null {
  if (firstContactDay === null || lastContactDay === null) return null;
  return {
    firstOn: dayToText(firstContactDay),
    lastOn: dayToText(lastContactDay),
    kinds,
  };
}

const GROUPS = [
  { heading: "What was said", kind: "words", isDone: true },
  { heading: "What was shared", kind: "experiences", isDone: true },
  { heading: "Left to say", kind: "words", isDone: false },
  { heading: "Left to share", kind: "experiences", isDone: false },
] as const;

export interface SnapshotGroup {
  heading: string;
  items: (FrozenItem & { trackerTitle: string })[];
}

/** The snapshot as the keepsake tells it. An empty group is left out. */
export function groupSnapshot(snapshot: TrackerSnapshot): SnapshotGroup[] {
  return GROUPS.map(({ heading, kind, isDone }) => ({
    heading,
    items: snapshot
      .filter((tracker) => tracker.kind === kind)
      .flatMap(({ title, items }) => items.map((item) => ({ ...item, trackerTitle: title })))
      .filter(({ doneOn }) => (doneOn !== null) === isDone),
  })).filter(({ items }) => items.length > 0);
}
