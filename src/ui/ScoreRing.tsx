import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";
import type { ColorName } from "@/theme/colors";
import { useColors } from "@/theme/themed";
import { Text } from "./Text";

export type RingTone = "plain" | "low" | "muted";

const arcColors: Record<RingTone, ColorName> = {
  plain: "secondary",
  low: "drifting",
  muted: "line",
};

const STROKE = 3.5;

interface Props {
  /** From 0 to 100. */
  score: number;
  tone?: RingTone;
  size?: 44 | 56;
}

/** A score inside its arc. The control or the text beside it carries the label. */
export function ScoreRing({ score, tone = "plain", size = 44 }: Props): ReactNode {
  const colors = useColors();
  const centre = size / 2;
  const radius = (size - STROKE) / 2;
  const length = 2 * Math.PI * radius;
  const circle = { cx: centre, cy: centre, r: radius, fill: "none", strokeWidth: STROKE };
  return (
    <View aria-hidden style={[styles.ring, { width: size, height: size }]}>
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle {...circle} stroke={colors.line} />
        {score > 0 && (
          <Circle
            {...circle}
            stroke={colors[arcColors[tone]]}
            strokeLinecap="round"
            strokeDasharray={[(length * score) / 100, length]}
            transform={`rotate(-90 ${centre} ${centre})`}
          />
        )}
      </Svg>
      <Text
        variant={size === 56 ? "heading" : "button"}
        color={tone === "muted" ? "caption" : "text"}
        allowFontScaling={false}
      >
        {score}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: "center", justifyContent: "center" },
});
