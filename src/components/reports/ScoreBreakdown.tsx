import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { PersonReport } from "@/domain/reports/personReport";
import { timeAgo } from "@/domain/reports/phrases";
import { FREQUENCY_WINDOW_DAYS, MAX_POINTS, type ScoreParts } from "@/domain/score";
import { counted } from "@/domain/wording";
import { space } from "@/theme/metrics";
import { Card } from "@/ui/Card";
import { Column, Row } from "@/ui/Layout";
import { ProgressBar } from "@/ui/ProgressBar";
import { Text } from "@/ui/Text";

interface Props {
  parts: ScoreParts;
  basis: NonNullable<PersonReport["basis"]>;
}

export function ScoreBreakdown({ parts, basis }: Props): ReactNode {
  const { daysSinceContact, recentContacts, warmthsCounted } = basis;
  const rows = [
    {
      part: "recency",
      label: "Recency",
      detail: `Last contact ${timeAgo(daysSinceContact)}`,
    },
    {
      part: "frequency",
      label: "Frequency",
      detail: `${recentContacts === 0 ? "No contact" : counted(recentContacts, "contact")} in the last ${FREQUENCY_WINDOW_DAYS} days`,
    },
    {
      part: "warmth",
      label: "Warmth",
      detail: `How the ${warmthsCounted === 1 ? "one contact" : `last ${warmthsCounted} contacts`} felt`,
    },
  ] as const;
  return (
    <Card>
      {rows.map(({ part, label, detail }) => (
        <Column key={part} gap="tiny">
          <Row gap="none" wrap style={styles.heading}>
            <Text variant="rowTitle">{label}</Text>
            <Text variant="caption" aria-hidden>
              {parts[part]} of {MAX_POINTS[part]}
            </Text>
          </Row>
          <ProgressBar label={label} value={parts[part]} max={MAX_POINTS[part]} />
          <Text variant="caption">{detail}</Text>
        </Column>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { justifyContent: "space-between", columnGap: space.gap },
});
