import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { radius } from "@/theme/metrics";
import { themedStyles } from "@/theme/themed";

interface Props {
  label: string;
  value: number;
  max: number;
}

/** Glides to each new value, or jumps to it under Reduce Motion, which `withTiming` follows. */
export function ProgressBar({ label, value, max }: Props): ReactNode {
  const styles = useStyles();
  const percent = max === 0 ? 0 : (100 * value) / max;
  const width = useAnimatedStyle(() => ({ width: withTiming(`${percent}%` as const) }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      aria-valuetext={`${value} of ${max}`}
      style={styles.track}
    >
      <Animated.View style={[styles.fill, width]} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    height: 8,
    borderRadius: radius.round,
    backgroundColor: colors.line,
    overflow: "hidden",
  },
  fill: { height: "100%", borderRadius: radius.round, backgroundColor: colors.active },
}));
