import { useIsFocused } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useSharedValue } from "react-native-reanimated";
import type { Photo } from "@/domain/photos";
import { useSlideTimer } from "@/hooks/useSlideTimer";
import { useStayAwake } from "@/hooks/useStayAwake";
import { useServices } from "@/state/ServicesProvider";
import { IconButton } from "@/ui/IconButton";
import { Touchable } from "@/ui/Touchable";
import { sidewaysSwipe } from "./sidewaysSwipe";
import { Slide } from "./Slide";
import { CAPTION_LINES, Theatre } from "./Theatre";

const TURNS = ["previous", "current", "next"] as const;

export function Slideshow({ photos, seconds }: { photos: Photo[]; seconds: number }): ReactNode {
  useStayAwake(useIsFocused());
  // Not state: a quick swipe ends before the next render.
  const hasSwiped = useSharedValue(false);
  const store = useServices().photos;
  const durationMs = seconds * 1000;
  const { position, isPlaying, togglePause, skip } = useSlideTimer(durationMs);
  const photoAt = (place: number): Photo | undefined => photos.at(place % photos.length);
  const current = photoAt(position);
  if (!current) return null;

  const swipe = sidewaysSwipe(skip)
    .onBegin(() => hasSwiped.set(false))
    .onStart(() => hasSwiped.set(true));

  // A `Touchable` and not a tap gesture, so that a double tap on "Play slideshow" does not pause.
  const tapArea = (
    <Touchable
      aria-hidden
      accessible={false}
      tabIndex={-1}
      testID="tap-area"
      onPress={() => !hasSwiped.get() && togglePause()}
      style={StyleSheet.absoluteFill}
    />
  );

  const controls = (
    <>
      <IconButton
        icon="play-skip-back-outline"
        label="Previous photo"
        look="theatre"
        repeats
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
        repeats
        onPress={() => skip(1)}
      />
    </>
  );

  return (
    <Theatre
      photos={photos}
      current={current}
      swipe={swipe}
      tapArea={tapArea}
      captionLines={isPlaying ? CAPTION_LINES : undefined}
      controls={controls}
    >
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
    </Theatre>
  );
}
