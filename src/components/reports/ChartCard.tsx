import { type ReactNode, useState } from "react";
import { AccessibilityInfo } from "react-native";
import { HISTORY_WEEKS } from "@/domain/history";
import { stageLabels } from "@/domain/people";
import type { ChartWeek } from "@/domain/reports/personReport";
import { TREND_WEEKS } from "@/domain/reports/trend";
import { counted, formatShortMonthDay } from "@/domain/wording";
import { Card } from "@/ui/Card";
import { IconButton } from "@/ui/IconButton";
import { Column, Row } from "@/ui/Layout";
import { Segments } from "@/ui/Segments";
import { Text } from "@/ui/Text";
import { ScoreChart } from "./ScoreChart";

const RANGES = [
  { value: TREND_WEEKS, label: "12 weeks" },
  { value: HISTORY_WEEKS / 2, label: "6 months" },
  { value: HISTORY_WEEKS, label: "1 year" },
];

export function ChartCard({ weeks }: { weeks: ChartWeek[] }): ReactNode {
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
      <Row gap="none">
        <IconButton
          icon="chevron-back"
          label="Earlier week"
          look="bare"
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
          disabled={isThisWeek}
          onPress={() => stepTo(selected + 1)}
        />
      </Row>
    </Card>
  );
}

function nameOf({ monday }: ChartWeek): string {
  return `Week of ${formatShortMonthDay(monday)}`;
}

function describeWeek({ score, contacts, movedTo }: ChartWeek): string {
  const facts =
    score === null
      ? ["Before the first contact"]
      : [`Score ${score}`, counted(contacts, "contact")];
  if (movedTo) facts.push(`moved to ${stageLabels[movedTo]}`);
  return facts.join(" · ");
}
