import type { ReactNode } from "react";
import Svg, { Circle, Line, Polygon, Polyline } from "react-native-svg";
import type { ChartWeek } from "@/domain/reports/chartWeeks";
import { DRIFTING_BELOW } from "@/domain/reports/suggestions";
import { useColors } from "@/theme/themed";
import { ContactDots, heightOfDots } from "./ContactDots";
import { type Box, plotTrend, svgPoints, xOfWeek, yOfScore } from "./plot";

interface Props {
  weeks: ChartWeek[];
  selected: number;
  /** Where the line goes. The contacts hang beneath it. */
  box: Box;
}

export function ScorePlot({ weeks, selected, box }: Props): ReactNode {
  const colors = useColors();
  const points = plotTrend(
    weeks.map((week) => week.score),
    box,
  );
  const floor = yOfScore(0, box);
  const underLine = [...points, ...points.map(({ x }) => ({ x, y: floor })).reverse()];
  const selectedX = xOfWeek(selected, weeks.length, box);
  const selectedScore = weeks[selected]?.score ?? null;
  const level = (score: number): Record<"x2" | "y1" | "y2", number> => ({
    x2: box.width,
    y1: yOfScore(score, box),
    y2: yOfScore(score, box),
  });

  return (
    <Svg width={box.width} height={box.height + heightOfDots(weeks)}>
      <Line {...level(100)} stroke={colors.line} />
      <Line {...level(0)} stroke={colors.line} />
      <Line {...level(DRIFTING_BELOW)} stroke={colors.drifting} strokeDasharray="3 4" />
      <Line x1={selectedX} x2={selectedX} y1={box.inset} y2={floor} stroke={colors.line} />
      {points.length > 1 && (
        <>
          <Polygon points={svgPoints(underLine)} fill={colors.well} />
          <Polyline
            points={svgPoints(points)}
            fill="none"
            stroke={colors.text}
            strokeWidth={2.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </>
      )}
      <StageMarks weeks={weeks} box={box} />
      <ContactDots weeks={weeks} box={box} />
      {selectedScore !== null && (
        <Circle cx={selectedX} cy={yOfScore(selectedScore, box)} r={5} fill={colors.text} />
      )}
    </Svg>
  );
}

function StageMarks({ weeks, box }: Omit<Props, "selected">): ReactNode {
  const colors = useColors();
  return weeks.map(({ monday, movedTo }, week) => {
    if (!movedTo) return null;
    const x = xOfWeek(week, weeks.length, box);
    const y = yOfScore(0, box);
    const diamond = [
      { x, y: y - 6 },
      { x: x + 6, y },
      { x, y: y + 6 },
      { x: x - 6, y },
    ];
    return <Polygon key={monday} points={svgPoints(diamond)} fill={colors[movedTo]} />;
  });
}
