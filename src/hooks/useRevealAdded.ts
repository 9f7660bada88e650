import { type RefObject, useEffect, useRef, useState } from "react";
import type { FlatList } from "react-native";
import type { ListedItem } from "@/domain/trackers";

const MOST_ROWS_ABOVE = 40;
export const ROWS_AFTER_FOLDING = 12;

interface Reveal {
  /** How many of the first items are folded away. */
  folded: number;
  unfold: () => void;
  /** For the list's `onContentSizeChange`. */
  followEnd: (width: number, height: number) => void;
  stopFollowing: () => void;
}

/**
 * Brings an added item into view. A list can scroll only past rows that it has drawn, which takes
 * seconds for hundreds, so a long one folds its earlier items away instead.
 */
export function useRevealAdded(
  list: RefObject<FlatList<ListedItem> | null>,
  items: ListedItem[],
  addedId: string | undefined,
): Reveal {
  const [{ revealedId, folded }, setFold] = useState({ revealedId: addedId, folded: 0 });
  if (addedId !== revealedId && items.at(-1)?.id === addedId) {
    const isFar = items.length - folded > MOST_ROWS_ABOVE;
    setFold({ revealedId: addedId, folded: isFar ? items.length - ROWS_AFTER_FOLDING : folded });
  }

  // Rows are drawn in batches, so the end is followed until the items change or the user scrolls.
  const isFollowing = useRef(false);
  const followedId = useRef(revealedId);
  useEffect(() => {
    isFollowing.current = followedId.current !== revealedId;
    followedId.current = revealedId;
    if (isFollowing.current) list.current?.scrollToEnd({ animated: false });
  }, [list, items, revealedId]);

  function stopFollowing(): void {
    isFollowing.current = false;
  }

  return {
    folded: folded < items.length ? folded : 0,
    stopFollowing,
    unfold() {
      stopFollowing();
      setFold({ revealedId, folded: 0 });
    },
    followEnd(_width, height) {
      if (isFollowing.current) list.current?.scrollToOffset({ offset: height, animated: false });
    },
  };
}
