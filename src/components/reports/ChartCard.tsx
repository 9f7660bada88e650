import { type ReactNode, useState } from "react";
import { AccessibilityInfo } from "react-native";
import type { Day } from "@/domain/days";
import { HISTORY_WEEKS } from "@/domain/history";
import { type ChartWeek, describeWeek, explainChart } from "@/domain/reports/chartWeeks";
import { TREND_WEEKS } from "@/domain/reports/trend";
import { formatShortMonthDay } from "@/domain/wording";
import { useToday } from "@/state/now";
import { Card } from "@/ui/Card";
import { IconButton } from "@/ui/IconButton";
import { Column, Row } from "@/ui/Layout";
import { Segments } from "@/ui/Segments";
import { Text } from "@/ui/Text";
import { ScoreChart } from "./ScoreChart";
import { WarmthLegend } from "./WarmthLegend";

const RANGES = [
  { value: TREND_WEEKS, label: "12 weeks" },
  { value: HISTORY_WEEKS / 2, label: "6 months" },
  { value: HISTORY_WEEKS, label: "1 year" },
];

interface Props {
  weeks: ChartWeek[];
  firstContactDay: Day;
}

export function ChartCard({ weeks, firstContactDay }: Props): ReactNode {
  const today = useToday();
  const [range, setRange] = useState(TREND_WEEKS);
  const [selected, setSelected] = useState(range - 1);
  const shown = weeks.slice(-range);
  const week = shown[selected];
  const isThisWeek = selected === range - 1;

  function stepTo(index: number): void {
    const target = shown[index];
    if (!target) return;
    setSelected(index);
    AccessibilityInfo.announceForAccessibility(`${nameOf(target)}. ${describeWeek(target)}`);
  }

  function showRange(length: number): void {
    setRange(length);
    setSelected(length - 1);
  }

  return (
    <Card>
      <Segments label="Period" options={RANGES} value={range} onChange={showRange} />
      <ScoreChart weeks={shown} selected={selected} onSelect={setSelected} />
      <WarmthLegend />
      <Row gap="none">
        <IconButton
          icon="chevron-back"
          label="Earlier week"
          look="bare"
          repeats
          disabled={selected === 0}
          onPress={() => stepTo(selected - 1)}
        />
        {week && (
          <Column gap="none" grow accessible>
            <Text variant="link" centered>
              {isThisWeek ? "This week" : nameOf(week)}
            </Text>
            <Text variant="caption" centered>
              {describeWeek(week)}
            </Text>
          </Column>
        )}
        <IconButton
          icon="chevron-forward"
          label="Later week"
          look="bare"
          repeats
          disabled={isThisWeek}
          onPress={() => stepTo(selected + 1)}
        />
      </Row>
      <Text variant="caption" centered>
        {explainChart(shown, firstContactDay, today)}
      </Text>
    </Card>
  );
}

function nameOf({ monday }: ChartWeek): string {
  return `Week of ${formatShortMonthDay(monday)}`;
}
