import { createContext, type ReactNode, type Ref, useMemo } from "react";
import type { FlatList } from "react-native";
import { Gesture } from "react-native-gesture-handler";
import { type SharedValue, useSharedValue } from "react-native-reanimated";
import ReorderableList, { type ReorderableListProps } from "react-native-reorderable-list";

/** Whether the last touch on the list has ended. The UI thread sets it, so it never lags. */
export const TouchEnded = createContext<SharedValue<boolean> | null>(null);

// Without this FlatList draws every cell again, even for the same `renderItem`. Its types omit it.
const KEEPS_UNCHANGED_CELLS = { strictMode: true };

type Props<Item> = Omit<ReorderableListProps<Item>, "panGesture"> & { ref?: Ref<FlatList<Item>> };

/** A list whose rows are dragged by their `DragHandle`. */
export function DraggableList<Item>(props: Props<Item>): ReactNode {
  const hasTouchEnded = useSharedValue(false);
  const pan = useMemo(
    () =>
      Gesture.Pan()
        // Only an up-or-down pan is a drag, which leaves the swipe that goes back to the navigator.
        .activeOffsetY([-8, 8])
        .onTouchesDown(() => hasTouchEnded.set(false))
        .onTouchesUp(() => hasTouchEnded.set(true))
        .onTouchesCancelled(() => hasTouchEnded.set(true)),
    [hasTouchEnded],
  );
  return (
    <TouchEnded value={hasTouchEnded}>
      <ReorderableList {...props} {...KEEPS_UNCHANGED_CELLS} panGesture={pan} />
    </TouchEnded>
  );
}
