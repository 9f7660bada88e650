import { type ReactNode, useState } from "react";
import {
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";
import { touchSize } from "@/theme/metrics";
import { countsAsTap } from "./doubleTap";

export interface TouchableProps extends Omit<PressableProps, "onPress" | "style" | "children"> {
  /** If it returns a promise, the control is busy and ignores presses until that settles. */
  onPress: () => unknown;
  /** For a stepper, where every quick press counts. */
  repeats?: boolean | undefined;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Anything that can be tapped: large enough for a thumb, and dimmed while it is pressed. */
export function Touchable({
  onPress,
  repeats,
  style,
  disabled,
  ...props
}: TouchableProps): ReactNode {
  const [isBusy, setIsBusy] = useState(false);

  function press(event?: GestureResponderEvent): void {
    if (repeats) return void onPress();
    if (isBusy || !countsAsPress(event)) return;
    const result = onPress();
    if (!(result instanceof Promise)) return;
    setIsBusy(true);
    void result.finally(() => setIsBusy(false));
  }

  return (
    <Pressable
      role="button"
      aria-busy={isBusy}
      {...props}
      disabled={disabled}
      onPress={press}
      // Without this, VoiceOver would press by faking a touch in the middle of the control.
      onAccessibilityTap={disabled ? undefined : () => press()}
      style={({ pressed }) => [
        styles.target,
        style,
        (pressed || isBusy) && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}

function countsAsPress(event: GestureResponderEvent | undefined): boolean {
  // A screen reader's press, like a keyboard's, has no place on the screen. It always counts.
  if (!event?.nativeEvent.pageX) return true;
  const { pageX, pageY } = event.nativeEvent;
  return countsAsTap({ time: event.timeStamp, x: pageX, y: pageY });
}

const styles = StyleSheet.create({
  target: { minHeight: touchSize, minWidth: touchSize, justifyContent: "center" },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
