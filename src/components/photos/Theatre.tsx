import { useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { GestureDetector, type PanGesture } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { formatTakenAt, type Photo } from "@/domain/photos";
import { dotted } from "@/domain/wording";
import { useCloseScreen } from "@/hooks/navigation";
import { space } from "@/theme/metrics";
import { themedStyles } from "@/theme/themed";
import { typography } from "@/theme/typography";
import { IconButton } from "@/ui/IconButton";
import { Column, Row } from "@/ui/Layout";
import { Text } from "@/ui/Text";

/** A caption always has room for this many lines, so that a short one never moves the photo. */
export const CAPTION_LINES = 2;

interface Props {
  photos: Photo[];
  current: Photo;
  /** Works on the caption as well as on the photo. */
  swipe: PanGesture;
  /** Is laid over the photo, and over the caption. */
  tapArea?: ReactNode;
  /** Without it, the caption is shown whole. */
  captionLines?: number | undefined;
  controls: ReactNode;
  children: ReactNode;
}

/** The dark, full screen on which photos are viewed and played. Nothing hides the photo. */
export function Theatre({
  photos,
  current,
  swipe,
  tapArea,
  captionLines,
  controls,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const place = `${photos.indexOf(current) + 1} of ${photos.length}`;
  return (
    <View style={[styles.theatre, { paddingTop: top, paddingBottom: bottom }]}>
      {useIsFocused() && <StatusBar hidden />}
      <Row style={styles.top}>
        <IconButton icon="close" label="Close" look="theatre" onPress={useCloseScreen()} />
      </Row>
      <GestureDetector gesture={swipe}>
        <View collapsable={false} testID="gesture-area" style={styles.stage}>
          <View style={styles.stage}>
            {children}
            {tapArea}
          </View>
          <ScrollView
            indicatorStyle="white"
            persistentScrollbar
            alwaysBounceVertical={false}
            style={styles.captionScroller}
          >
            <Column gap="tiny" style={styles.caption}>
              {current.caption !== "" && (
                <Text color="onTheatre" centered numberOfLines={captionLines}>
                  {current.caption}
                </Text>
              )}
              <Text variant="caption" color="onTheatre" centered style={styles.place}>
                {dotted(place, formatTakenAt(current))}
              </Text>
              {tapArea}
            </Column>
          </ScrollView>
        </View>
      </GestureDetector>
      <Row gap="wide" style={styles.controls}>
        {controls}
      </Row>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  theatre: { flex: 1, backgroundColor: colors.theatre },
  top: { justifyContent: "flex-end", paddingHorizontal: space.screen, paddingVertical: space.gap },
  stage: { flex: 1, overflow: "hidden" },
  // The longest caption in the largest text still leaves room for its photo.
  captionScroller: { flexGrow: 0, maxHeight: "30%", marginTop: space.gap },
  caption: {
    minHeight:
      CAPTION_LINES * typography.body.lineHeight + space.tiny + typography.caption.lineHeight,
    justifyContent: "flex-end",
    paddingHorizontal: space.screen,
  },
  place: { opacity: 0.7 },
  controls: { justifyContent: "center", paddingVertical: space.gap },
}));
