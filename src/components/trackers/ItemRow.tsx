import { router } from "expo-router";
import { memo, type ReactNode } from "react";
import { Pressable, StyleSheet } from "react-native";
import { useReorderableDrag } from "react-native-reorderable-list";
import { moveItem } from "@/actions/trackers/moveItem";
import { useTickItem } from "@/hooks/trackerItems";
import { useAction } from "@/hooks/useAction";
import { space, touchSize } from "@/theme/metrics";
import { CardSlice } from "@/ui/Card";
import { Checkbox } from "@/ui/Checkbox";
import { Icon } from "@/ui/Icon";
import { Row } from "@/ui/Layout";
import { Text } from "@/ui/Text";
import { Touchable } from "@/ui/Touchable";

// Plain values only, so that ticking one item leaves every other row's props equal.
interface Props {
  id: string;
  text: string;
  doneLine: string | null;
  position: number;
  isLast: boolean;
}

const MOVES = [
  { name: "moveUp", label: "Move up" },
  { name: "moveDown", label: "Move down" },
];

export const ItemRow = memo(function ItemRow({
  id,
  text,
  doneLine,
  position,
  isLast,
}: Props): ReactNode {
  const tick = useTickItem();
  const move = useAction(moveItem);
  const startDrag = useReorderableDrag();
  const isDone = doneLine !== null;
  return (
    <CardSlice isFirst={position === 0} isLast={isLast}>
      <Row gap="none">
        <Checkbox
          label={text}
          hideLabel
          checked={isDone}
          onChange={(checked) => tick(id, checked)}
        />
        <Touchable
          accessibilityHint="Edits the item"
          accessibilityActions={MOVES}
          onAccessibilityAction={({ nativeEvent }) =>
            void move(id, position + (nativeEvent.actionName === "moveUp" ? -1 : 1))
          }
          onPress={() => router.navigate(`/items/${id}`)}
          style={styles.words}
        >
          <Text color={isDone ? "secondary" : "text"}>{text}</Text>
          {isDone && <Text variant="caption">{doneLine}</Text>}
        </Touchable>
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          testID="drag-handle"
          onPressIn={startDrag}
          style={styles.handle}
        >
          <Icon name="reorder-two-outline" color="caption" />
        </Pressable>
      </Row>
    </CardSlice>
  );
});

const styles = StyleSheet.create({
  words: { flex: 1, paddingVertical: space.gap + 2 },
  handle: {
    width: touchSize,
    alignSelf: "stretch",
    alignItems: "flex-end",
    justifyContent: "center",
  },
});
