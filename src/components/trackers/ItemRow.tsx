import { memo, type ReactNode } from "react";
import { moveItem } from "@/actions/trackers/moveItem";
import { itemState } from "@/domain/itemState";
import { closingLine, firstLine, plannedLabel } from "@/domain/itemWording";
import type { ListedItem, TrackerKind } from "@/domain/trackers";
import { useAction } from "@/hooks/useAction";
import { useToday } from "@/state/now";
import { CardSlice } from "@/ui/Card";
import { DragHandle } from "@/ui/DragHandle";
import { Row } from "@/ui/Layout";
import { Text } from "@/ui/Text";
import { DayChip } from "./DayChip";
import { ItemTick } from "./ItemTick";
import { ItemWords } from "./ItemWords";
import { LetGoMark } from "./LetGoMark";

interface Props {
  item: ListedItem;
  kind: TrackerKind;
  position: number;
  isFirst: boolean;
  isLast: boolean;
}

const MOVES = [
  { name: "moveUp", label: "Move up" },
  { name: "moveDown", label: "Move down" },
];

export const ItemRow = memo(function ItemRow({ item, kind, position, ...slice }: Props): ReactNode {
  const today = useToday();
  const move = useAction(moveItem);
  const state = itemState(item);
  const isOpen = state === "open";
  return (
    <CardSlice {...slice}>
      <Row gap="none">
        {state === "letGo" ? (
          <LetGoMark />
        ) : (
          <ItemTick item={item} kind={kind} isTicked={state === "done"} />
        )}
        <ItemWords
          item={item}
          isQuiet={!isOpen}
          accessibilityActions={MOVES}
          onAccessibilityAction={({ nativeEvent }) =>
            void move(item.id, position + (nativeEvent.actionName === "moveUp" ? -1 : 1))
          }
        >
          {item.noteStart !== "" && (
            <Text variant="caption" numberOfLines={isOpen ? 2 : 1}>
              {firstLine(item.noteStart)}
            </Text>
          )}
          {!isOpen && <Text variant="caption">{closingLine(kind, item, today)}</Text>}
          {isOpen && item.plannedOn !== null && (
            <DayChip label={plannedLabel(item.plannedOn, today)} />
          )}
        </ItemWords>
        <DragHandle />
      </Row>
    </CardSlice>
  );
});
