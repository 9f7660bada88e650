import { type ReactNode, use } from "react";
import { Pressable, StyleSheet } from "react-native";
import { useReorderableDrag } from "react-native-reorderable-list";
import { touchSize } from "@/theme/metrics";
import { TouchEnded } from "./DraggableList";
import { Icon } from "./Icon";

// Shorter than any tap, so that a drag does not start just as the finger lifts.
const HOLD_MS = 30;

/** Starts dragging its row of a `DraggableList`. The row must offer another way to move. */
export function DragHandle(): ReactNode {
  const drag = useReorderableDrag();
  const hasTouchEnded = use(TouchEnded);

  // When JavaScript lags, this runs after the release, and nothing would end the drag.
  function dragIfHeld(): void {
    if (!hasTouchEnded?.get()) drag();
  }

  return (
    <Pressable
      aria-hidden
      accessible={false}
      tabIndex={-1}
      testID="drag-handle"
      delayLongPress={HOLD_MS}
      onLongPress={dragIfHeld}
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
