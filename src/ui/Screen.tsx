import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { space } from "@/theme/metrics";
import { Column, Row } from "./Layout";
import { Text } from "./Text";
import { Wash } from "./Wash";

export function Backdrop({ children }: { children?: ReactNode }): ReactNode {
  return (
    <View style={styles.fill}>
      <Wash />
      {children}
    </View>
  );
}

export interface ScreenProps {
  overline?: string | undefined;
  title: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  children: ReactNode;
}

// The title bar does not scroll, so at the largest text sizes it must leave room for what does.
const TITLE_GROWTH = 1.4;

/** A title bar on the wash, above the screen's content. */
export function Screen({ overline, title, leading, trailing, children }: ScreenProps): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    <Backdrop>
      <Row style={[styles.titleBar, { marginTop: top }]}>
        {leading}
        <Column gap="none" grow>
          {overline !== undefined && (
            <Text variant="overline" numberOfLines={1} maxFontSizeMultiplier={TITLE_GROWTH}>
              {overline}
            </Text>
          )}
          <Text
            variant={leading ? "pageTitle" : "title"}
            role="heading"
            numberOfLines={2}
            maxFontSizeMultiplier={TITLE_GROWTH}
          >
            {title}
          </Text>
        </Column>
        {trailing}
      </Row>
      {children}
    </Backdrop>
  );
}

/** A screen with no title bar and one thing in the middle. */
export function CenteredScreen({ children }: { children: ReactNode }): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  const padding = { paddingTop: top + space.screen, paddingBottom: bottom + space.screen };
  return (
    <Backdrop>
      <ScrollView contentContainerStyle={[styles.centered, padding]}>{children}</ScrollView>
    </Backdrop>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  titleBar: { paddingHorizontal: space.screen, paddingVertical: space.gap },
  centered: { flexGrow: 1, justifyContent: "center", paddingHorizontal: space.screen },
});
