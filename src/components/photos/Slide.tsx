import { type ReactNode, useEffect } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { Picture } from "@/ui/Picture";

const FADE_MS = 900;
const ZOOM = 0.12;
const PAN_POINTS = 16;

interface Props {
  uri: string;
  turn: "previous" | "current" | "next";
  isPlaying: boolean;
  durationMs: number;
  pansLeft: boolean;
}

export function Slide({ uri, turn, isPlaying, durationMs, pansLeft }: Props): ReactNode {
  const opacity = useSharedValue(0);
  const drift = useSharedValue(0);
  const isCurrent = turn === "current";
  // The previous slide drifts on while it fades out.
  const isMoving = !useReducedMotion() && isPlaying && turn !== "next";

  useEffect(() => {
    if (isCurrent) drift.set(0);
    // A dissolve is what Reduce Motion asks for in place of movement, so it stays.
    opacity.set(
      withTiming(isCurrent ? 1 : 0, { duration: FADE_MS, reduceMotion: ReduceMotion.Never }),
    );
  }, [isCurrent, drift, opacity]);

  useEffect(() => {
    if (!isMoving) return;
    const duration = (1 - drift.get()) * (durationMs + FADE_MS);
    drift.set(withTiming(1, { duration, easing: Easing.linear }));
    return () => cancelAnimation(drift);
  }, [isMoving, isCurrent, drift, durationMs]);

  const motion = useAnimatedStyle(() => ({
    opacity: opacity.get(),
    transform: [
      { scale: 1 + ZOOM * drift.get() },
      { translateX: (pansLeft ? -PAN_POINTS : PAN_POINTS) * drift.get() },
    ],
  }));

  return (
    <Animated.View testID={`${turn}-slide`} style={[styles.slide, motion]}>
      <Picture uri={uri} fit="contain" size="full" />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  slide: { ...StyleSheet.absoluteFill, pointerEvents: "none" },
});
