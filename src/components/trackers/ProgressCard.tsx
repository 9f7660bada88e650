import type { ReactNode } from "react";
import { doneLabels, type Tracker } from "@/domain/trackers";
import { formatShortDate } from "@/domain/wording";
import { useToday } from "@/state/now";
import { Card } from "@/ui/Card";
import { Column, Row } from "@/ui/Layout";
import { ProgressBar } from "@/ui/ProgressBar";
import { Text } from "@/ui/Text";

export function ProgressCard({ tracker }: { tracker: Tracker }): ReactNode {
  const today = useToday();
  const { done, total, kind, lastDoneOn, completedAt } = tracker;
  if (total === 0) {
    return (
      <Card>
        <Text variant="heading">What comes to mind first?</Text>
        <Text color="secondary">
          Write it below. You can also paste a list, and each line becomes an item.
        </Text>
      </Card>
    );
  }
  return (
    <Card>
      <Row>
        <Text variant="figure">
          {done}/{total}
        </Text>
        <Column gap="none" grow>
          <Text variant="link" color="secondary">
            {completedAt ? "Complete" : `${doneLabels[kind]} so far`}
          </Text>
          {lastDoneOn !== null && (
            <Text variant="caption">Last one on {formatShortDate(lastDoneOn, today)}</Text>
          )}
        </Column>
      </Row>
      <ProgressBar label="Progress" value={done} max={total} />
    </Card>
  );
}
