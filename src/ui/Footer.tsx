import type { ReactNode } from "react";
import { KeyboardStickyView, useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { space } from "@/theme/metrics";
import { themedStyles } from "@/theme/themed";

interface Props {
  children: ReactNode;
  onHeight?: (height: number) => void;
}

/** The foot of a screen, which rides up on the keyboard. */
export function Footer({ children, onHeight }: Props): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const isOverContent = useKeyboardState((keyboard) => keyboard.isVisible);
  return (
    <KeyboardStickyView
      offset={{ opened: bottom }}
      onLayout={({ nativeEvent }) => onHeight?.(nativeEvent.layout.height - bottom)}
      style={[styles.footer, { paddingBottom: bottom + space.gap }, isOverContent && styles.opaque]}
    >
      {children}
    </KeyboardStickyView>
  );
}

const useStyles = themedStyles((colors) => ({
  footer: { paddingHorizontal: space.screen, paddingTop: space.small, gap: space.small },
  opaque: { backgroundColor: colors.base },
}));
