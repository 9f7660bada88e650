import type { ReactNode } from "react";
import Svg, { Circle, Polyline } from "react-native-svg";
import type { Trend } from "@/domain/reports/trend";
import type { ColorName } from "@/theme/colors";
import { useColors } from "@/theme/themed";
import { plotTrend, svgPoints } from "./plot";

const BOX = { width: 56, height: 30, inset: 3 };

export function Sparkline({ trend, color }: { trend: Trend; color: ColorName }): ReactNode {
  const stroke = useColors()[color];
  const points = plotTrend(trend, BOX);
  const last = points.at(-1);
  return (
    <Svg aria-hidden width={BOX.width} height={BOX.height}>
      {points.length > 1 && (
        <Polyline
          points={svgPoints(points)}
          fill="none"
          stroke={stroke}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      )}
      {last && <Circle cx={last.x} cy={last.y} r={2.5} fill={stroke} />}
    </Svg>
  );
}
