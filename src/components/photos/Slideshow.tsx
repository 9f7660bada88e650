import type { ReactNode } from "react";
import { Gesture } from "react-native-gesture-handler";
import type { Photo } from "@/domain/photos";
import { useSlideTimer } from "@/hooks/useSlideTimer";
import { useStayAwake } from "@/hooks/useStayAwake";
import { useServices } from "@/state/ServicesProvider";
import { IconButton } from "@/ui/IconButton";
import { sidewaysSwipe, SWIPE_POINTS } from "./sidewaysSwipe";
import { Slide } from "./Slide";
import { CAPTION_LINES, Theatre } from "./Theatre";

const TURNS = ["previous", "current", "next"] as const;

export function Slideshow({ photos, seconds }: { photos: Photo[]; seconds: number }): ReactNode {
  useStayAwake(true);
  const store = useServices().photos;
  const durationMs = seconds * 1000;
  const { position, isPlaying, togglePause, skip } = useSlideTimer(durationMs);
  const photoAt = (place: number): Photo | undefined => photos.at(place % photos.length);
  const current = photoAt(position);
  if (!current) return null;

  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(SWIPE_POINTS)
    .onStart(togglePause)
    .withTestId("slide-tap");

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
      gesture={Gesture.Race(sidewaysSwipe(skip), tap)}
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
