import { type ReactNode, useRef } from "react";
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";
import { touchSize } from "@/theme/metrics";

export interface TouchableProps extends Omit<PressableProps, "onPress" | "style" | "children"> {
  /** If it returns a promise, further presses are ignored until that settles. */
  onPress: () => unknown;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Anything that can be tapped: large enough for a thumb, and dimmed while it is pressed. */
export function Touchable({ onPress, style, disabled, ...props }: TouchableProps): ReactNode {
  const isBusy = useRef(false);

  function press(): void {
    if (isBusy.current) return;
    const result = onPress();
    if (!(result instanceof Promise)) return;
    isBusy.current = true;
    void result.finally(() => (isBusy.current = false));
  }

  return (
    <Pressable
      role="button"
      {...props}
      disabled={disabled}
      onPress={press}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: touchSize, minWidth: touchSize, justifyContent: "center" },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
