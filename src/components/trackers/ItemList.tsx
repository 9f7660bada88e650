import { type ReactNode, useMemo, useRef } from "react";
import { type FlatList, StyleSheet } from "react-native";
import { Gesture } from "react-native-gesture-handler";
import { useKeyboardState } from "react-native-keyboard-controller";
import ReorderableList from "react-native-reorderable-list";
import type { ListedItem, TrackerWithItems } from "@/domain/trackers";
import { counted } from "@/domain/wording";
import { useDropItem } from "@/hooks/trackerItems";
import { ROWS_AFTER_FOLDING, useRevealAdded } from "@/hooks/useRevealAdded";
import { space } from "@/theme/metrics";
import { TextButton } from "@/ui/Button";
import { Column } from "@/ui/Layout";
import { underTitle } from "@/ui/underTitle";
import { ArchiveLink } from "../archives/ArchiveLink";
import { ItemRow } from "./ItemRow";
import { ProgressCard } from "./ProgressCard";

interface Props {
  tracker: TrackerWithItems;
  /** The item that the user added last, which is brought into view. */
  addedId: string | undefined;
  /** Follows the last item. */
  children: ReactNode;
}

export function ItemList({ tracker, addedId, children }: Props): ReactNode {
  const { items, kind, personId } = tracker;
  const drop = useDropItem(tracker);
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  const list = useRef<FlatList<ListedItem>>(null);
  const { folded, unfold, followEnd, stopFollowing } = useRevealAdded(list, items, addedId);
  const rows = useMemo(() => items.slice(folded), [items, folded]);
  // Only an up-or-down pan is a drag, which leaves the swipe that goes back to the navigator.
  const dragGesture = useMemo(() => Gesture.Pan().activeOffsetY([-8, 8]), []);

  return (
    <ReorderableList
      ref={list}
      data={rows}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => (
        <ItemRow
          item={item}
          kind={kind}
          position={folded + index}
          isFirst={index === 0}
          isLast={index === rows.length - 1}
        />
      )}
      onReorder={({ from, to }) => drop(folded + from, folded + to)}
      panGesture={dragGesture}
      initialNumToRender={ROWS_AFTER_FOLDING}
      onContentSizeChange={followEnd}
      onScrollBeginDrag={stopFollowing}
      keyboardShouldPersistTaps="handled"
      style={underTitle.scroller}
      contentContainerStyle={[underTitle.content, styles.content]}
      ListHeaderComponent={
        <Column style={styles.header}>
          <ProgressCard tracker={tracker} />
          {personId !== null && <ArchiveLink personId={personId} />}
          {folded > 0 && (
            <TextButton label={`Show ${counted(folded, "earlier item")}`} onPress={unfold} />
          )}
        </Column>
      }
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
