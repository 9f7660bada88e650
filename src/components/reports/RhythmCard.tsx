import type { ReactNode } from "react";
import { View } from "react-native";
import { type Warmth, warmthLabels } from "@/domain/contacts";
import type { PersonReport } from "@/domain/reports/personReport";
import { counted } from "@/domain/wording";
import { space } from "@/theme/metrics";
import { themedStyles } from "@/theme/themed";
import { Card } from "@/ui/Card";
import { Figures } from "@/ui/Figures";
import { Column, Row } from "@/ui/Layout";
import { Text } from "@/ui/Text";
import { KindMix } from "./KindMix";

export function RhythmCard({ report }: { report: PersonReport }): ReactNode {
  const { usualGap, person, kindCounts, recentWarmths } = report;
  return (
    <Card style={useStyles().card}>
      <Figures
        figures={[
          {
            value: usualGap === null ? "Too soon" : counted(usualGap, "day"),
            label: usualGap === null ? "to see a usual gap" : "usual gap",
          },
          { value: counted(person.reminderDays, "day"), label: "chosen interval" },
        ]}
      />
      {kindCounts.length > 0 && (
        <Column gap="small">
          <Text variant="overline">In the last year</Text>
          <KindMix counts={kindCounts} />
        </Column>
      )}
      <Column gap="small">
        <Text variant="overline">Recent warmth, latest last</Text>
        <WarmthBars warmths={recentWarmths} />
      </Column>
    </Card>
  );
}

function WarmthBars({ warmths }: { warmths: Warmth[] }): ReactNode {
  const styles = useStyles();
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
          <View style={[styles.bar, { height: warmth * 8, opacity: 0.25 + warmth * 0.15 }]} />
          <Text variant="caption" centered>
            {warmth}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { gap: space.screen },
  bars: { alignItems: "flex-end" },
  column: { maxWidth: 30 },
  bar: { borderRadius: 6, backgroundColor: colors.active },
}));
