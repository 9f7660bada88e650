import type { ReactNode } from "react";
import { itemState } from "@/domain/itemState";
import { doneLabels, type TrackerItem, type TrackerKind } from "@/domain/trackers";
import { useItemStanding } from "@/hooks/itemStanding";
import { Button } from "@/ui/Button";
import { Row } from "@/ui/Layout";

/** These act at once, with Undo, and leave the form around them as it is. */
export function StandingButtons({
  item,
  kind,
}: {
  item: TrackerItem;
  kind: TrackerKind;
}): ReactNode {
  const { tick, letGo, reopen } = useItemStanding(item.id, kind);
  if (itemState(item) !== "open") {
    return <Button label="Reopen" icon="arrow-undo-outline" emphasis="quiet" onPress={reopen} />;
  }
  return (
    <Row gap="small" wrap>
      <Button
        label={`Mark as ${doneLabels[kind].toLowerCase()}`}
        icon="checkmark"
        emphasis="quiet"
        grow
        onPress={() => tick()}
      />
      <Button label="Let it go" icon="leaf-outline" emphasis="quiet" grow onPress={letGo} />
    </Row>
  );
}
