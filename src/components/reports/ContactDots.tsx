import type { ReactNode } from "react";
import { Circle } from "react-native-svg";
import type { ChartWeek } from "@/domain/reports/chartWeeks";
import { useColors } from "@/theme/themed";
import { type Box, xOfWeek } from "./plot";

const ROW_HEIGHT = 12;
const MAX_RADIUS = 5;
/** A busier week's dots move closer together. */
const MAX_ROWS = 7;

export function heightOfDots(weeks: ChartWeek[]): number {
  const busiest = Math.max(1, ...weeks.map(({ contacts }) => contacts.length));
  return Math.min(MAX_ROWS, busiest) * ROW_HEIGHT;
}

/** Each contact in its warmth's colour, hanging beneath its week. */
export function ContactDots({ weeks, box }: { weeks: ChartWeek[]; box: Box }): ReactNode {
  const colors = useColors();
  const radius = Math.min(MAX_RADIUS, (0.5 * box.width) / weeks.length);
  return weeks.flatMap(({ monday, contacts }, week) => {
    const spacing = Math.min(2 * radius + 2, (ROW_HEIGHT * (MAX_ROWS - 1)) / (contacts.length - 1));
    return contacts.map(({ warmth }, row) => (
      <Circle
        key={`${monday} ${row}`}
        cx={xOfWeek(week, weeks.length, box)}
        cy={box.height + ROW_HEIGHT / 2 + row * spacing}
        r={radius}
        fill={colors[`warmth${warmth}`]}
      />
    ));
  });
}
