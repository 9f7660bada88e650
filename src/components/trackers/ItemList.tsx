import { type ReactNode, useCallback, useMemo, useRef } from "react";
import { type FlatList, type ListRenderItemInfo, StyleSheet } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import type { ListedItem, TrackerWithItems } from "@/domain/trackers";
import { counted } from "@/domain/wording";
import { useDropItem } from "@/hooks/trackerItems";
import { ROWS_AFTER_FOLDING, useRevealAdded } from "@/hooks/useRevealAdded";
import { space } from "@/theme/metrics";
import { TextButton } from "@/ui/Button";
import { DraggableList } from "@/ui/DraggableList";
import { Column } from "@/ui/Layout";
import { underTitle } from "@/ui/underTitle";
import { ArchiveLink } from "../archives/ArchiveLink";
import { ItemRow } from "./ItemRow";
import { ProgressCard } from "./ProgressCard";

// The default of 21 keeps some 250 rows drawn, each with its own animations.
const SCREENS_DRAWN = 7;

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
  const lastIndex = rows.length - 1;
  const renderRow = useCallback(
    ({ item, index }: ListRenderItemInfo<ListedItem>) => (
      <ItemRow
        item={item}
        kind={kind}
        position={folded + index}
        isFirst={index === 0}
        isLast={index === lastIndex}
      />
    ),
    [kind, folded, lastIndex],
  );

  return (
    <DraggableList
      ref={list}
      data={rows}
      keyExtractor={(item) => item.id}
      renderItem={renderRow}
      onReorder={({ from, to }) => drop(folded + from, folded + to)}
      windowSize={SCREENS_DRAWN}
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
