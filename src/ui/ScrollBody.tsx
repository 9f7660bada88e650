import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { space } from "@/theme/metrics";
import { Footer } from "./Footer";

interface Props {
  children: ReactNode;
  /** Stays at the foot of the screen, and above the keyboard. */
  footer?: ReactNode;
}

/** A screen's scrolling content. It keeps the field being typed in clear of keyboard and footer. */
export function ScrollBody({ children, footer }: Props): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + space.wide}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          { paddingBottom: space.screen + (footer ? 0 : bottom) },
        ]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer && <Footer onHeight={setFooterHeight}>{footer}</Footer>}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.screen, gap: space.gap },
});
