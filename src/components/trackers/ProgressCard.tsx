import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { progressLabel } from "@/domain/itemWording";
import type { Tracker } from "@/domain/trackers";
import { dotted, formatNumber, formatShortDate } from "@/domain/wording";
import { useToday } from "@/state/now";
import { Card } from "@/ui/Card";
import { Column, Row } from "@/ui/Layout";
import { ProgressBar } from "@/ui/ProgressBar";
import { Text } from "@/ui/Text";

const EMPTY = {
  heading: "What comes to mind first?",
  message: "Write it below. You can also paste a list, and each line becomes an item.",
};
const CLOSED = {
  heading: "Closed",
  message: "Everything here has been let go. It stays as you wrote it, and can be reopened.",
};

export function ProgressCard({ tracker }: { tracker: Tracker }): ReactNode {
  const today = useToday();
  const { done, total, letGo, lastDoneOn, status } = tracker;
  if (total === 0) {
    const { heading, message } = status === "closed" ? CLOSED : EMPTY;
    return (
      <Card>
        <Text variant="heading">{heading}</Text>
        <Text color="secondary">{message}</Text>
      </Card>
    );
  }
  const details = dotted(
    lastDoneOn !== null && `Last one on ${formatShortDate(lastDoneOn, today)}`,
    letGo > 0 && `${formatNumber(letGo)} let go`,
  );
  return (
    <Card>
      <Row wrap>
        <Text variant="figure">
          {done}/{total}
        </Text>
        <Column gap="none" style={styles.words}>
          <Text variant="link" color="secondary">
            {progressLabel(tracker)}
          </Text>
          {details !== "" && <Text variant="caption">{details}</Text>}
        </Column>
      </Row>
      <ProgressBar label="Progress" value={done} max={total} />
    </Card>
  );
}

const styles = StyleSheet.create({
  words: { flexGrow: 1, flexBasis: 130 },
});
