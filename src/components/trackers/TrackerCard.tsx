import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { type Tracker, trackerContext, trackerKindLabels } from "@/domain/trackers";
import { formatFullDate } from "@/domain/wording";
import { useTickItem } from "@/hooks/trackerItems";
import { space } from "@/theme/metrics";
import { Card } from "@/ui/Card";
import { Checkbox } from "@/ui/Checkbox";
import { Column, Row } from "@/ui/Layout";
import { ProgressBar } from "@/ui/ProgressBar";
import { Text } from "@/ui/Text";
import { Touchable } from "@/ui/Touchable";

interface Props {
  tracker: Tracker;
  showsPerson?: boolean;
}

export function TrackerCard({ tracker, showsPerson }: Props): ReactNode {
  const tick = useTickItem();
  const { id, title, done, total, nextItem, completedAt, lastDoneOn } = tracker;
  const context = showsPerson ? trackerContext(tracker) : trackerKindLabels[tracker.kind];
  return (
    <Card style={nextItem && styles.withNextItem}>
      <Touchable
        aria-label={`${title}, ${context}, ${done} of ${total} done`}
        onPress={() => router.navigate(`/trackers/${id}`)}
      >
        <Text variant="overline" numberOfLines={1}>
          {context}
        </Text>
        <Column gap="small">
          <Row>
            <Column grow>
              <Text variant="heading" numberOfLines={3}>
                {title}
              </Text>
            </Column>
            <Text variant="rowTitle">
              {done}/{total}
            </Text>
          </Row>
          {/* Keyed, so that a card reused for another tracker does not animate between the two. */}
          <ProgressBar key={id} label="Progress" value={done} max={total} />
          {completedAt && lastDoneOn !== null && (
            <Text variant="caption">Completed on {formatFullDate(lastDoneOn)}</Text>
          )}
          {total === 0 && <Text variant="caption">Nothing in it yet</Text>}
        </Column>
      </Touchable>
      {nextItem && (
        <Checkbox label={nextItem.text} checked={false} onChange={() => tick(nextItem.id, true)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  withNextItem: { gap: space.tiny, paddingBottom: space.small },
});
