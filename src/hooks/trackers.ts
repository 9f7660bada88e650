import {
  countTrackers,
  findTrackerWithItems,
  hasTrackers,
  listTrackerPage,
  listTrackers,
} from "@/db/trackers";
import type { Tracker, TrackerCount, TrackerKind, TrackerWithItems } from "@/domain/trackers";
import { type JournalPages, useJournalPages } from "./useJournalPages";
import { type JournalQuery, useJournalQuery } from "./useJournalQuery";

export const ANY_TRACKER_KEY = ["tracker"];
export const trackerKey = (id: string): string[] => [...ANY_TRACKER_KEY, id];

export function useTrackerCounts(): JournalQuery<{ counts: TrackerCount[]; hasAny: boolean }> {
  return useJournalQuery(["tracker-counts"], async (tx) => {
    const counts = await countTrackers(tx);
    return { counts, hasAny: counts.length > 0 || (await hasTrackers(tx)) };
  });
}

export function useTrackerPages(kind: TrackerKind | undefined): JournalPages<Tracker> {
  return useJournalPages(["tracker-pages", kind], (tx, page) => listTrackerPage(tx, page, kind));
}

export function useTrackers(personId: string): JournalQuery<Tracker[]> {
  return useJournalQuery(["trackers", personId], (tx) => listTrackers(tx, personId));
}

export function useTracker(id: string): JournalQuery<TrackerWithItems> {
  return useJournalQuery(trackerKey(id), (tx) => findTrackerWithItems(tx, id));
}
