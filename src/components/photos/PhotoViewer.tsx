import { router } from "expo-router";
import { type ReactNode, useEffect, useState } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import type { Photo } from "@/domain/photos";
import { themedStyles } from "@/theme/themed";
import { IconButton } from "@/ui/IconButton";
import { PhotoFrame } from "./PhotoFrame";
import { sidewaysSwipe } from "./sidewaysSwipe";
import { Theatre } from "./Theatre";

// From one photo to the next: the screen's width, and a gap.
const PITCH_PERCENT = 105;

/** Shows each photo whole, on a strip that follows the finger. Only three are held at a time. */
export function PhotoViewer({ photos, startId }: { photos: Photo[]; startId: string }): ReactNode {
  const { width } = useWindowDimensions();
  const [wanted, setWanted] = useState(() => photos.findIndex(({ id }) => id === startId));
  const index = Math.max(0, Math.min(wanted, photos.length - 1));
  const scrolled = useSharedValue(index);
  useEffect(() => scrolled.set(withTiming(index)), [scrolled, index]);

  const current = photos[index];
  if (!current) return null;

  const step = (by: number): void => setWanted(index + by);
  const swipe = sidewaysSwipe(step)
    .onUpdate(({ translationX }) => scrolled.set(index - translationX / width))
    .onFinalize(() => scrolled.set(withTiming(index)));

  const controls = (
    <>
      <IconButton
        icon="chevron-back"
        label="Previous photo"
        look="theatre"
        repeats
        disabled={index === 0}
        onPress={() => step(-1)}
      />
      <IconButton
        icon="create-outline"
        label="Edit photo"
        look="theatre"
        onPress={() => router.navigate(`/photos/${current.id}/edit`)}
      />
      <IconButton
        icon="chevron-forward"
        label="Next photo"
        look="theatre"
        repeats
        disabled={index === photos.length - 1}
        onPress={() => step(1)}
      />
    </>
  );

  return (
    <Theatre photos={photos} current={current} swipe={swipe} controls={controls}>
      {[index - 1, index, index + 1].map((place) => {
        const photo = photos[place];
        return photo && <Pane key={photo.id} photo={photo} place={place} scrolled={scrolled} />;
      })}
    </Theatre>
  );
}

interface PaneProps {
  photo: Photo;
  place: number;
  /** Which place is in view. It is a fraction while the strip moves. */
  scrolled: SharedValue<number>;
}

function Pane({ photo, place, scrolled }: PaneProps): ReactNode {
  const offset = useAnimatedStyle(() => ({
    transform: [{ translateX: `${(place - scrolled.get()) * PITCH_PERCENT}%` }],
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, offset]}>
      <PhotoFrame photo={photo} fit="contain" style={useStyles().photo} />
    </Animated.View>
  );
}

const useStyles = themedStyles((colors) => ({
  photo: { flex: 1, backgroundColor: colors.theatre },
}));
