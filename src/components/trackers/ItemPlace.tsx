import type { ReactNode } from "react";
import { moveItem } from "@/actions/trackers/moveItem";
import type { TrackerItem } from "@/domain/trackers";
import { useAction } from "@/hooks/useAction";
import { Button } from "@/ui/Button";
import { Row } from "@/ui/Layout";
import { Section } from "@/ui/Section";

/** Reorders without a drag. */
export function ItemPlace({ item, count }: { item: TrackerItem; count: number }): ReactNode {
  const { id, position } = item;
  const move = useAction(moveItem);
  if (count === 1) return null;
  return (
    <Section title={`Place ${position + 1} of ${count}`}>
      <Row gap="small" wrap>
        <Button
          label="Move up"
          icon="arrow-up"
          emphasis="quiet"
          grow
          repeats
          disabled={position === 0}
          onPress={() => move(id, position - 1)}
        />
        <Button
          label="Move down"
          icon="arrow-down"
          emphasis="quiet"
          grow
          repeats
          disabled={position === count - 1}
          onPress={() => move(id, position + 1)}
        />
      </Row>
    </Section>
  );
}
