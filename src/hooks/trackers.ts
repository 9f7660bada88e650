import { createTracker } from "@/actions/trackers/createTracker";
import { deleteTracker } from "@/actions/trackers/deleteTracker";
import { editTracker } from "@/actions/trackers/editTracker";
import { findTrackerWithItems, listTrackers } from "@/db/trackers";
import type { Tracker, TrackerWithItems } from "@/domain/trackers";
import { type Bound, useAction } from "./useAction";
import { type JournalQuery, useJournalQuery } from "./useJournalQuery";

export const trackerKey = (id: string): string[] => ["tracker", id];

export function useTrackers(personId?: string): JournalQuery<Tracker[]> {
  return useJournalQuery(["trackers", personId], (tx) => listTrackers(tx, personId));
}

export function useTracker(id: string): JournalQuery<TrackerWithItems> {
  return useJournalQuery(trackerKey(id), (tx) => findTrackerWithItems(tx, id));
}

export const useCreateTracker = (): Bound<typeof createTracker> => useAction(createTracker);
export const useEditTracker = (): Bound<typeof editTracker> => useAction(editTracker);
export const useDeleteTracker = (): Bound<typeof deleteTracker> => useAction(deleteTracker);
