import { type ReactNode, useMemo, useRef } from "react";
import { type FlatList, StyleSheet } from "react-native";
import { Gesture } from "react-native-gesture-handler";
import { useKeyboardState } from "react-native-keyboard-controller";
import ReorderableList from "react-native-reorderable-list";
import { doneLine, type TrackerItem, type TrackerWithItems } from "@/domain/trackers";
import { useDropItem } from "@/hooks/trackerItems";
import { useToday } from "@/state/now";
import { space } from "@/theme/metrics";
import { Column } from "@/ui/Layout";
import { ItemRow } from "./ItemRow";
import { ProgressCard } from "./ProgressCard";

interface Props {
  tracker: TrackerWithItems;
  /** Follows the last item. */
  children: ReactNode;
}

export function ItemList({ tracker, children }: Props): ReactNode {
  const today = useToday();
  const drop = useDropItem(tracker);
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  const list = useRef<FlatList<TrackerItem>>(null);
  const drawnTotal = useRef(tracker.total);
  // Only an up-or-down pan is a drag, which leaves the swipe that goes back to the navigator.
  const dragGesture = useMemo(() => Gesture.Pan().activeOffsetY([-8, 8]), []);

  function revealAddedItems(): void {
    if (tracker.total > drawnTotal.current) list.current?.scrollToEnd();
    // It never falls, so that Undo, which puts an item back in its place, does not scroll.
    drawnTotal.current = Math.max(drawnTotal.current, tracker.total);
  }

  return (
    <ReorderableList
      ref={list}
      data={tracker.items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => (
        <ItemRow
          id={item.id}
          text={item.text}
          doneLine={doneLine(tracker.kind, item, today)}
          position={index}
          isLast={index === tracker.total - 1}
        />
      )}
      onReorder={({ from, to }) => drop(from, to)}
      panGesture={dragGesture}
      onContentSizeChange={revealAddedItems}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListHeaderComponent={<ProgressCard tracker={tracker} />}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponent={
        <Column style={{ paddingTop: space.gap, paddingBottom: space.gap + keyboardHeight }}>
          {children}
        </Column>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.screen },
  header: { paddingBottom: space.gap },
});
