import type { FarewellReason } from "./archives";
import type { Closing } from "./closings";
import type { KindCount } from "./contacts";
import { type DateText, dayToText } from "./days";
import { type ItemState, itemState } from "./itemState";
import type { Person } from "./people";
import type { Tracker, TrackerItem, TrackerKind } from "./trackers";

/** A person's trackers as they stood when the archive was saved. */
export type TrackerSnapshot = { title: string; kind: TrackerKind; items: FrozenItem[] }[];

export interface FrozenItem {
  text: string;
  doneOn: DateText | null;
  outcome: string;
  privateNote?: string | undefined;
  /** Set if it had been let go in its tracker. */
  letGo?: { on: DateText; why: string } | undefined;
  /** The one part that can change later. It belongs to this archive alone. */
  closing?: Closing | undefined;
}

/** Where an item stands in a snapshot, which never changes its order. */
export interface ItemPlace {
  tracker: number;
  item: number;
}

export interface KeptItem extends FrozenItem {
  place: ItemPlace;
  trackerTitle: string;
  kind: TrackerKind;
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
    items: items.filter((item) => item.trackerId === id).map(freezeItem),
  }));
}

function freezeItem(item: TrackerItem): FrozenItem {
  const { text, doneOn, outcome, privateNote, letGoOn, letGoReason } = item;
  return {
    text,
    doneOn: doneOn === null ? null : dayToText(doneOn),
    outcome,
    privateNote,
    letGo: letGoOn === null ? undefined : { on: dayToText(letGoOn), why: letGoReason },
  };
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

export function keptItems(snapshot: TrackerSnapshot): KeptItem[] {
  return snapshot.flatMap(({ title, kind, items }, tracker) =>
    items.map((frozen, item) => ({
      ...frozen,
      kind,
      trackerTitle: title,
      place: { tracker, item },
    })),
  );
}

export function itemAt(snapshot: TrackerSnapshot, wanted: ItemPlace): KeptItem | undefined {
  return keptItems(snapshot).find(({ place }) => isSamePlace(place, wanted));
}

function isSamePlace(a: ItemPlace, b: ItemPlace): boolean {
  return a.tracker === b.tracker && a.item === b.item;
}

/** True of an item that was open at the farewell, whether or not it has a closing by now. */
export function wasLeftOpen(item: FrozenItem): boolean {
  return stateOf(item) === "open";
}

function stateOf({ doneOn, letGo }: FrozenItem): ItemState {
  return itemState({ doneOn, letGoOn: letGo?.on ?? null });
}

export function unsaidItems(snapshot: TrackerSnapshot): KeptItem[] {
  return keptItems(snapshot).filter(
    (item) => item.kind === "words" && wasLeftOpen(item) && !item.closing,
  );
}

/** Closes one item, or without a closing opens it again. */
export function withClosing(
  snapshot: TrackerSnapshot,
  place: ItemPlace,
  closing: Closing | undefined,
): TrackerSnapshot {
  return snapshot.map((frozen, tracker) => ({
    ...frozen,
    items: frozen.items.map((one, item) =>
      isSamePlace({ tracker, item }, place) ? { ...one, closing } : one,
    ),
  }));
}

const SETTLED: Record<string, (item: KeptItem) => boolean> = {
  "What was said": (item) => item.kind === "words" && stateOf(item) === "done",
  "What was shared": (item) => item.kind === "experiences" && stateOf(item) === "done",
  "What was let go": (item) => stateOf(item) === "letGo",
};

export interface SnapshotGroup {
  heading: string;
  items: KeptItem[];
}

/** The snapshot as the keepsake tells it. An empty group is left out. */
export function groupSnapshot(snapshot: TrackerSnapshot, reason: FarewellReason): SnapshotGroup[] {
  const all = keptItems(snapshot);
  const unfinished = reason === "had-to-leave" ? "Left unfinished" : "Still with you";
  return Object.entries({ ...SETTLED, [unfinished]: wasLeftOpen })
    .map(([heading, belongs]) => ({ heading, items: all.filter(belongs) }))
    .filter(({ items }) => items.length > 0);
}
