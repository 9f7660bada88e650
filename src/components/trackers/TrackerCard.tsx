import { router } from "expo-router";
import { memo, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { plannedLabel, trackerFootnote } from "@/domain/itemWording";
import { type Tracker, trackerContext, trackerKindLabels } from "@/domain/trackers";
import { useToday } from "@/state/now";
import { space } from "@/theme/metrics";
import { Card } from "@/ui/Card";
import { Column, Row } from "@/ui/Layout";
import { ProgressBar } from "@/ui/ProgressBar";
import { Text } from "@/ui/Text";
import { Touchable } from "@/ui/Touchable";
import { ItemTick } from "./ItemTick";
import { ItemWords } from "./ItemWords";

interface Props {
  tracker: Tracker;
  showsPerson?: boolean;
  /** The same screen has a box for its next item higher up, so the card only names it. */
  isNextListed: boolean;
  /** Its next item has just been ticked, and `tracker` is as it was before that. */
  isTicked: boolean;
  onTick: (tracker: Tracker, isTicked: boolean) => void;
}

export const TrackerCard = memo(function TrackerCard({
  tracker,
  showsPerson,
  isNextListed,
  isTicked,
  onTick,
}: Props): ReactNode {
  const today = useToday();
  const { id, title, kind, total } = tracker;
  const done = tracker.done + Number(isTicked);
  const nextItem = tracker.isAtRest || isNextListed ? null : tracker.nextItem;
  const context = showsPerson ? trackerContext(tracker) : trackerKindLabels[kind];
  const isClosed = tracker.status === "closed";
  const footnote = trackerFootnote(tracker);
  return (
    <Card style={nextItem && styles.withNextItem}>
      <Touchable
        aria-label={`${title}, ${context}, ${isClosed ? footnote : `${done} of ${total} done`}`}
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
            {!isClosed && (
              <Text variant="rowTitle">
                {done}/{total}
              </Text>
            )}
          </Row>
          {!isClosed && <ProgressBar label="Progress" value={done} max={total} />}
          {!nextItem && footnote !== "" && (
            <Text variant="caption" numberOfLines={2}>
              {footnote}
            </Text>
          )}
        </Column>
      </Touchable>
      {nextItem && (
        <Row gap="none">
          <ItemTick
            item={nextItem}
            kind={kind}
            isTicked={isTicked}
            onTick={(ticked) => onTick(tracker, ticked)}
          />
          <ItemWords item={nextItem} isQuiet={isTicked} lines={3}>
            {nextItem.plannedOn !== null && (
              <Text variant="caption">{plannedLabel(nextItem.plannedOn, today)}</Text>
            )}
          </ItemWords>
        </Row>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  withNextItem: { gap: space.tiny, paddingBottom: space.tiny },
});
