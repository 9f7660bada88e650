import { useKeepAwake } from "expo-keep-awake";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { dayFromText } from "@/domain/days";
import type { Photo } from "@/domain/photos";
import { formatFullDate } from "@/domain/wording";
import { useCloseScreen } from "@/hooks/navigation";
import { useSlideTimer } from "@/hooks/useSlideTimer";
import { useServices } from "@/state/ServicesProvider";
import { space } from "@/theme/metrics";
import { themedStyles } from "@/theme/themed";
import { IconButton } from "@/ui/IconButton";
import { Column, Row } from "@/ui/Layout";
import { Text } from "@/ui/Text";
import { Slide } from "./Slide";

const SWIPE_POINTS = 30;
const TURNS = ["previous", "current", "next"] as const;

export function Slideshow({ photos, seconds }: { photos: Photo[]; seconds: number }): ReactNode {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const store = useServices().photos;
  const close = useCloseScreen();
  const durationMs = seconds * 1000;
  const { position, isPlaying, togglePause, skip } = useSlideTimer(durationMs);
  const photoAt = (place: number): Photo | undefined => photos.at(place % photos.length);
  const current = photoAt(position);

  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_POINTS, SWIPE_POINTS])
    .onEnd(({ translationX, velocityX }, isComplete) => {
      if (isComplete) skip((translationX || velocityX) < 0 ? 1 : -1);
    })
    .withTestId("slide-swipe");
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(SWIPE_POINTS)
    .onStart(togglePause)
    .withTestId("slide-tap");

  return (
    <View style={styles.theatre}>
      <StatusBar hidden />
      <GestureDetector gesture={Gesture.Race(swipe, tap)}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          {TURNS.map((turn, index) => {
            const place = position + index - 1;
            const photo = photoAt(place);
            return (
              photo && (
                <Slide
                  key={place}
                  uri={store.uriOf(photo.fileUri)}
                  turn={turn}
                  isPlaying={isPlaying}
                  durationMs={durationMs}
                  pansLeft={place % 2 === 0}
                />
              )
            );
          })}
        </View>
      </GestureDetector>
      <View style={[styles.close, { top: top + space.gap }]}>
        <IconButton icon="close" label="Close" look="theatre" onPress={close} />
      </View>
      {current && (
        <Column gap="tiny" style={[styles.captions, { paddingBottom: bottom + space.gap }]}>
          {current.caption !== "" && (
            <Text variant="letter" color="onTheatre" centered>
              {current.caption}
            </Text>
          )}
          <Text variant="caption" color="onTheatre" centered>
            {photos.indexOf(current) + 1} of {photos.length}
            {current.takenAt !== null && ` · ${formatFullDate(dayFromText(current.takenAt))}`}
          </Text>
          <Row gap="wide">
            <IconButton
              icon="play-skip-back-outline"
              label="Previous photo"
              look="theatre"
              onPress={() => skip(-1)}
            />
            <IconButton
              icon={isPlaying ? "pause-outline" : "play-outline"}
              label={isPlaying ? "Pause" : "Resume"}
              look="theatre"
              onPress={togglePause}
            />
            <IconButton
              icon="play-skip-forward-outline"
              label="Next photo"
              look="theatre"
              onPress={() => skip(1)}
            />
          </Row>
        </Column>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  theatre: { flex: 1, overflow: "hidden", backgroundColor: colors.theatre },
  close: { position: "absolute", right: space.screen },
  captions: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: 0,
    alignItems: "center",
    padding: space.card,
    backgroundColor: colors.theatreScrim,
  },
}));
