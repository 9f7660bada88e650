import { memo, type ReactNode } from "react";
import type { WaitingItem } from "@/domain/trackers";
import { Row } from "@/ui/Layout";
import { Text } from "@/ui/Text";
import { ItemTick } from "./ItemTick";
import { ItemWords } from "./ItemWords";

interface Props {
  item: WaitingItem;
  caption: string;
  isTicked: boolean;
  onTick: (item: WaitingItem, isTicked: boolean) => void;
}

/** An open item, away from its tracker. */
export const WaitingRow = memo(function WaitingRow({
  item,
  caption,
  isTicked,
  onTick,
}: Props): ReactNode {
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
