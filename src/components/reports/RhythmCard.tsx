import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { type Warmth, warmthLabels } from "@/domain/contacts";
import type { PersonReport } from "@/domain/reports/personReport";
import { counted } from "@/domain/wording";
import { space } from "@/theme/metrics";
import { useColors } from "@/theme/themed";
import { Card } from "@/ui/Card";
import { Figures } from "@/ui/Figures";
import { Column, Row } from "@/ui/Layout";
import { Text } from "@/ui/Text";
import { KindFeelings } from "./KindFeelings";

export function RhythmCard({ report }: { report: PersonReport }): ReactNode {
  const { usualGap, person, kinds, recentWarmths } = report;
  return (
    <Card style={styles.card}>
      <Figures
        figures={[
          {
            value: usualGap === null ? "Too soon" : counted(usualGap, "day"),
            label: usualGap === null ? "to see a usual gap" : "usual gap",
          },
          { value: counted(person.reminderDays, "day"), label: "chosen interval" },
        ]}
      />
      {kinds.length > 0 && (
        <Column gap="small">
          <Text variant="overline">How each kind felt, in the last year</Text>
          <KindFeelings kinds={kinds} />
        </Column>
      )}
      <Column gap="small">
        <Text variant="overline">The latest contacts, oldest first</Text>
        <WarmthBars warmths={recentWarmths} />
      </Column>
    </Card>
  );
}

function WarmthBars({ warmths }: { warmths: Warmth[] }): ReactNode {
  const colors = useColors();
  return (
    <Row
      gap="small"
      accessible
      role="img"
      aria-label={warmths.map((warmth) => warmthLabels[warmth]).join(", ")}
      style={styles.bars}
    >
      {warmths.map((warmth, index) => (
        <Column key={index} gap="tiny" grow style={styles.column}>
          <View
            style={[styles.bar, { height: warmth * 8, backgroundColor: colors[`warmth${warmth}`] }]}
          />
          <Text variant="caption" centered>
            {warmth}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.screen },
  bars: { alignItems: "flex-end" },
  column: { maxWidth: 30 },
  bar: { borderRadius: 6 },
});
