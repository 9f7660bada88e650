import { memo, type ReactNode, useId } from "react";
import { StyleSheet } from "react-native";
import Svg, { Defs, Ellipse, RadialGradient, Rect, Stop } from "react-native-svg";
import { useColors } from "@/theme/themed";

const GLOWS = [
  { color: "washPeach", cx: 8, cy: 4, rx: 85, ry: 36 },
  { color: "washRose", cx: 102, cy: 24, rx: 70, ry: 32 },
  { color: "washLilac", cx: -2, cy: 60, rx: 82, ry: 38 },
  { color: "washSage", cx: 96, cy: 96, rx: 82, ry: 38 },
] as const;

/** The pastel ground behind every screen. */
export const Wash = memo(function Wash(): ReactNode {
  const colors = useColors();
  const id = useId();
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="0 0 100 100"
      preserveAspectRatio="none"
      style={StyleSheet.absoluteFill}
    >
      <Defs>
        {GLOWS.map(({ color }) => (
          <RadialGradient key={color} id={id + color}>
            <Stop offset={0.1} stopColor={colors[color]} />
            <Stop offset={1} stopColor={colors[color]} stopOpacity={0} />
          </RadialGradient>
        ))}
      </Defs>
      <Rect width={100} height={100} fill={colors.base} />
      {GLOWS.map(({ color, ...shape }) => (
        <Ellipse key={color} {...shape} fill={`url(#${id}${color})`} />
      ))}
    </Svg>
  );
});
