import type { ReactNode } from "react";
import { Pressable, StyleSheet } from "react-native";
import { useReorderableDrag } from "react-native-reorderable-list";
import { touchSize } from "@/theme/metrics";
import { Icon } from "./Icon";

// A drag started by the touch itself can stick, if JavaScript lags past the release.
const HOLD_MS = 80;

/** Starts dragging its row of a `ReorderableList`. The row must offer another way to move. */
export function DragHandle(): ReactNode {
  return (
    <Pressable
      aria-hidden
      accessible={false}
      tabIndex={-1}
      testID="drag-handle"
      delayLongPress={HOLD_MS}
      onLongPress={useReorderableDrag()}
      style={styles.handle}
    >
      <Icon name="reorder-two-outline" color="caption" />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  handle: {
    width: touchSize,
    alignSelf: "stretch",
    alignItems: "flex-end",
    justifyContent: "center",
  },
});
