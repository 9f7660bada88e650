import { memo, type ReactNode } from "react";
import { plannedLabel } from "@/domain/itemWording";
import type { WaitingItem } from "@/domain/trackers";
import { dotted } from "@/domain/wording";
import { useToday } from "@/state/now";
import { Row } from "@/ui/Layout";
import { Text } from "@/ui/Text";
import { ItemTick } from "./ItemTick";
import { ItemWords } from "./ItemWords";

interface Props {
  item: WaitingItem;
  showsPerson?: boolean;
  isTicked: boolean;
  onTick: (item: WaitingItem, isTicked: boolean) => void;
}

/** An open item, away from its tracker. */
export const WaitingRow = memo(function WaitingRow({
  item,
  showsPerson,
  isTicked,
  onTick,
}: Props): ReactNode {
  const today = useToday();
  const { plannedOn, personName, trackerTitle } = item;
  const day = plannedOn !== null && plannedLabel(plannedOn, today);
  const caption = showsPerson ? dotted(day, personName ?? trackerTitle) : dotted(trackerTitle, day);
  return (
    <Row gap="none">
      <ItemTick
        item={item}
        kind={item.kind}
        isTicked={isTicked}
        onTick={(ticked) => onTick(item, ticked)}
      />
      <ItemWords item={item} isQuiet={isTicked} lines={3}>
        <Text variant="caption" numberOfLines={2}>
          {caption}
        </Text>
      </ItemWords>
    </Row>
  );
});
