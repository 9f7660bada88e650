import { useQueryClient } from "@tanstack/react-query";
import { deleteItem } from "@/actions/trackers/deleteItem";
import { moveItem } from "@/actions/trackers/moveItem";
import { undoDeleteItem } from "@/actions/trackers/undoDeleteItem";
import { findItem, listOpenItemsFor } from "@/db/trackerItems";
import { findTracker } from "@/db/trackers";
import { listComingUp, listNextTimeItems } from "@/db/waitingItems";
import { type Day, dayOf } from "@/domain/days";
import type {
  ComingItem,
  Tracker,
  TrackerItem,
  TrackerWithItems,
  WaitingItem,
} from "@/domain/trackers";
import { showToast } from "@/state/toast";
import { ANY_TRACKER_KEY, trackerKey } from "./trackers";
import { useAction } from "./useAction";
import { type JournalQuery, useJournalQuery } from "./useJournalQuery";

export function useItem(id: string): JournalQuery<{ item: TrackerItem; tracker: Tracker }> {
  return useJournalQuery(["item", id], async (tx) => {
    const item = await findItem(tx, id);
    const tracker = item && (await findTracker(tx, item.trackerId));
    return item && tracker && { item, tracker };
  });
}

export function useOpenItems(personId: string): JournalQuery<TrackerItem[]> {
  return useJournalQuery(["open-items", personId], (tx) => listOpenItemsFor(tx, personId));
}

export function useComingUp(): JournalQuery<ComingItem[]> {
  return useJournalQuery(["coming-items"], (tx, now) => listComingUp(tx, dayOf(now)));
}

export function useNextTimeItems(personId: string): JournalQuery<WaitingItem[]> {
  return useJournalQuery(["next-time-items", personId], (tx, now) =>
    listNextTimeItems(tx, personId, dayOf(now)),
  );
}

/** Shows the new order before it is saved, so that a dropped item does not jump back first. */
export function useDropItem(tracker: TrackerWithItems): (from: number, to: number) => void {
  const queryClient = useQueryClient();
  const move = useAction(moveItem);
  return (from, to) => {
    const items = [...tracker.items];
    const [dropped] = items.splice(from, 1);
    if (!dropped) return;
    items.splice(to, 0, dropped);
    queryClient.setQueriesData({ queryKey: trackerKey(tracker.id) }, { ...tracker, items });
    void move(dropped.id, to);
  };
}

/** Shows a tick or untick on its tracker's page at once. The read that follows the save corrects it. */
export function useShowTick(itemId: string): (doneOn: Day | null) => void {
  const queryClient = useQueryClient();
  return (doneOn) =>
    queryClient.setQueriesData<TrackerWithItems | null>(
      { queryKey: ANY_TRACKER_KEY, type: "active" },
      (tracker) =>
        tracker && {
          ...tracker,
          items: tracker.items.map((item) => (item.id === itemId ? { ...item, doneOn } : item)),
        },
    );
}

/** Deletes at once, and offers Undo. Returns whether it was deleted. */
export function useDeleteItem(): (itemId: string) => Promise<boolean> {
  const remove = useAction(deleteItem);
  const undo = useAction(undoDeleteItem);
  return async (itemId) => {
    const outcome = await remove(itemId);
    if (!outcome.ok) return false;
    showToast("Item deleted", { label: "Undo", onPress: () => undo(outcome.value.item) });
    return true;
  };
}
