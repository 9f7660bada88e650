import { type ReactNode, useState } from "react";
import { type GestureResponderEvent, StyleSheet, View } from "react-native";
import type { ChartWeek } from "@/domain/reports/chartWeeks";
import { DRIFTING_BELOW } from "@/domain/reports/suggestions";
import { describeTrend } from "@/domain/reports/trend";
import { formatShortMonthDay } from "@/domain/wording";
import { Column, Row } from "@/ui/Layout";
import { Text } from "@/ui/Text";
import { heightOfDots } from "./ContactDots";
import { weekAtX, xOfWeek, yOfScore } from "./plot";
import { ScorePlot } from "./ScorePlot";

const LINE_HEIGHT = 140;
const AXIS_WIDTH = 32;
// Larger labels would collide. The readout beneath the chart grows in full.
const LABEL_GROWTH = 1.1;

interface Props {
  weeks: ChartWeek[];
  selected: number;
  onSelect: (week: number) => void;
}

/** The weekly score with its axes. Touching it selects the nearest week. */
export function ScoreChart({ weeks, selected, onSelect }: Props): ReactNode {
  const [width, setWidth] = useState(0);
  const box = { width, height: LINE_HEIGHT, inset: 7 };
  const middle = weeks.length / 2 - 1;
  const [firstDate, middleDate] = [weeks[0], weeks[middle]].map(
    (week) => week && formatShortMonthDay(week.monday),
  );
  const select = ({ nativeEvent }: GestureResponderEvent): void =>
    onSelect(weekAtX(nativeEvent.locationX, weeks.length, box));

  return (
    <Column gap="tiny" style={styles.chart}>
      {[100, DRIFTING_BELOW, 0].map((score) => (
        <Text
          key={score}
          aria-hidden
          variant="caption"
          maxFontSizeMultiplier={LABEL_GROWTH}
          style={[styles.scoreLabel, { top: yOfScore(score, box) - 9 }]}
        >
          {score}
        </Text>
      ))}
      <Text
        aria-hidden
        variant="caption"
        color="drifting"
        maxFontSizeMultiplier={LABEL_GROWTH}
        style={[styles.threshold, { top: yOfScore(DRIFTING_BELOW, box) + 2 }]}
      >
        May be drifting below here
      </Text>
      <View
        accessible
        role="img"
        aria-label={`Weekly score. ${describeTrend(weeks.map((week) => week.score))}`}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={select}
        onResponderMove={select}
        style={[styles.plot, { height: LINE_HEIGHT + heightOfDots(weeks) }]}
      >
        {width > 0 && <ScorePlot weeks={weeks} selected={selected} box={box} />}
      </View>
      <Row aria-hidden style={styles.dates}>
        <Text variant="caption" maxFontSizeMultiplier={LABEL_GROWTH}>
          {firstDate}
        </Text>
        {/* Twice as wide as its week is far from the edge, so that it is centred on that week. */}
        <Text
          variant="caption"
          centered
          maxFontSizeMultiplier={LABEL_GROWTH}
          numberOfLines={1}
          style={[styles.middleDate, { width: 2 * xOfWeek(middle, weeks.length, box) }]}
        >
          {middleDate}
        </Text>
        <Text variant="caption" maxFontSizeMultiplier={LABEL_GROWTH}>
          This week
        </Text>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  chart: { paddingLeft: AXIS_WIDTH },
  scoreLabel: { position: "absolute", left: 0, width: AXIS_WIDTH - 5, textAlign: "right" },
  // A touch must land on this view itself, for its position to be measured from this view's edge.
  plot: { pointerEvents: "box-only" },
  threshold: { position: "absolute", left: AXIS_WIDTH + 10 },
  middleDate: { position: "absolute", left: 0 },
  dates: { justifyContent: "space-between" },
});
