import { type ReactNode, useState } from "react";
import { type GestureResponderEvent, StyleSheet, View } from "react-native";
import type { ChartWeek } from "@/domain/reports/personReport";
import { DRIFTING_BELOW } from "@/domain/reports/suggestions";
import { describeTrend } from "@/domain/reports/trend";
import { formatShortMonthDay } from "@/domain/wording";
import { Column, Row } from "@/ui/Layout";
import { Text } from "@/ui/Text";
import { weekAtX, yOfScore } from "./plot";
import { BARS_HEIGHT, ScorePlot } from "./ScorePlot";

const LINE_HEIGHT = 140;
const AXIS_WIDTH = 32;

interface Props {
  weeks: ChartWeek[];
  selected: number;
  onSelect: (week: number) => void;
}

/** The weekly score with its axes. Touching it selects the nearest week. */
export function ScoreChart({ weeks, selected, onSelect }: Props): ReactNode {
  const [width, setWidth] = useState(0);
  const box = { width, height: LINE_HEIGHT, inset: 7 };
  const labelledWeeks = weeks.filter((_, week) => week % (weeks.length / 2) === 0);
  const select = ({ nativeEvent }: GestureResponderEvent): void =>
    onSelect(weekAtX(nativeEvent.locationX, weeks.length, box));

  return (
    <Column gap="tiny" style={styles.chart}>
      {[100, DRIFTING_BELOW, 0].map((score) => (
        <Text
          key={score}
          aria-hidden
          variant="caption"
          maxFontSizeMultiplier={1.1}
          style={[styles.scoreLabel, { top: yOfScore(score, box) - 9 }]}
        >
          {score}
        </Text>
      ))}
      <View
        accessible
        role="img"
        aria-label={`Weekly score. ${describeTrend(weeks.map((week) => week.score))}`}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={select}
        onResponderMove={select}
        style={styles.plot}
      >
        {width > 0 && <ScorePlot weeks={weeks} selected={selected} box={box} />}
      </View>
      <Row aria-hidden style={styles.dates}>
        {labelledWeeks.map(({ monday }) => (
          <Text key={monday} variant="caption">
            {formatShortMonthDay(monday)}
          </Text>
        ))}
        <Text variant="caption">This week</Text>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  chart: { paddingLeft: AXIS_WIDTH },
  scoreLabel: { position: "absolute", left: 0, width: AXIS_WIDTH - 5, textAlign: "right" },
  // A touch must land on this view itself, for its position to be measured from this view's edge.
  plot: { height: LINE_HEIGHT + BARS_HEIGHT, pointerEvents: "box-only" },
  dates: { justifyContent: "space-between" },
});
