import { type ReactNode, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { space, tabBarHeight } from "@/theme/metrics";
import { EdgeFade } from "./EdgeFade";
import { Column, Row } from "./Layout";
import { useTabBarOffset } from "./tabSpace";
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
  const tabBarTop = useTabBarOffset() + tabBarHeight;
  const [height, setHeight] = useState(0);
  const [titleHeight, setTitleHeight] = useState(0);
  const isTab = !leading;
  return (
    <View style={styles.fill} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      <Wash />
      <Row
        style={[styles.titleBar, { marginTop: top }]}
        onLayout={({ nativeEvent }) => setTitleHeight(nativeEvent.layout.height)}
      >
        {leading}
        <Column gap="none" grow>
          {overline !== undefined && (
            <Text variant="overline" numberOfLines={1} maxFontSizeMultiplier={TITLE_GROWTH}>
              {overline}
            </Text>
          )}
          <Text
            variant={isTab ? "title" : "pageTitle"}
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
      <EdgeFade edge="top" covers={top + titleHeight} fades={space.gap} screenHeight={height} />
      {isTab && (
        <EdgeFade
          edge="bottom"
          covers={tabBarTop - space.gap}
          fades={3 * space.gap}
          screenHeight={height}
        />
      )}
    </View>
  );
}

/** A screen with no title bar and one thing in the middle. */
export function CenteredScreen({ children }: { children: ReactNode }): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  const padding = { paddingTop: space.screen, paddingBottom: bottom + space.screen };
  return (
    <Backdrop>
      <ScrollView style={{ marginTop: top }} contentContainerStyle={[styles.centered, padding]}>
        {children}
      </ScrollView>
    </Backdrop>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  titleBar: {
    zIndex: 1,
    paddingHorizontal: space.screen,
    paddingTop: space.gap,
    marginBottom: space.gap,
  },
  centered: { flexGrow: 1, justifyContent: "center", paddingHorizontal: space.screen },
});
