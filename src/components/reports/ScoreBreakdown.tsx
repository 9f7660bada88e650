import type { ReactNode } from "react";
import type { PersonReport } from "@/domain/reports/personReport";
import { timeAgo } from "@/domain/reports/phrases";
import { FREQUENCY_WINDOW_DAYS, MAX_POINTS, type ScoreParts } from "@/domain/score";
import { counted } from "@/domain/wording";
import { Card } from "@/ui/Card";
import { Column, Row } from "@/ui/Layout";
import { ProgressBar } from "@/ui/ProgressBar";
import { Text } from "@/ui/Text";

interface Props {
  parts: ScoreParts;
  basis: NonNullable<PersonReport["basis"]>;
}

export function ScoreBreakdown({ parts, basis }: Props): ReactNode {
  const rows = [
    {
      part: "recency",
      label: "Recency",
      detail: `last contact ${timeAgo(basis.daysSinceContact)}`,
    },
    {
      part: "frequency",
      label: "Frequency",
      detail: `${basis.recentContacts || "none"} in the last ${FREQUENCY_WINDOW_DAYS} days`,
    },
    { part: "warmth", label: "Warmth", detail: `over ${counted(basis.warmthsCounted, "contact")}` },
  ] as const;
  return (
    <Card>
      {rows.map(({ part, label, detail }) => (
        <Column key={part} gap="tiny">
          <Row>
            <Column grow>
              <Text variant="rowTitle">
                {label} <Text variant="caption">{detail}</Text>
              </Text>
            </Column>
            <Text variant="caption" aria-hidden>
              {parts[part]} of {MAX_POINTS[part]}
            </Text>
          </Row>
          <ProgressBar label={label} value={parts[part]} max={MAX_POINTS[part]} />
        </Column>
      ))}
    </Card>
  );
}
