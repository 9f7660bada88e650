import { type ReactNode, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { space } from "@/theme/metrics";
import { ShownErrors, useErrorReveal } from "./errorReveal";
import { Footer } from "./Footer";
import { underTitle } from "./underTitle";

interface Props {
  children: ReactNode;
  /** Stays at the foot of the screen, and above the keyboard. */
  footer?: ReactNode;
}

/** A screen's scrolling content. It keeps the field being typed in clear of keyboard and footer. */
export function ScrollBody({ children, footer }: Props): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const scroller = useRef<KeyboardAwareScrollViewRef>(null);
  const content = useRef<View>(null);
  const errors = useErrorReveal(scroller, content);
  return (
    <>
      <KeyboardAwareScrollView
        ref={scroller}
        bottomOffset={footerHeight + space.wide}
        keyboardShouldPersistTaps="handled"
        style={underTitle.scroller}
        contentContainerStyle={[
          underTitle.content,
          { paddingBottom: space.screen + (footer ? 0 : bottom) },
        ]}
      >
        <View ref={content} collapsable={false} style={styles.content}>
          <ShownErrors value={errors}>{children}</ShownErrors>
        </View>
      </KeyboardAwareScrollView>
      {footer && <Footer onHeight={setFooterHeight}>{footer}</Footer>}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.screen, gap: space.gap },
});
