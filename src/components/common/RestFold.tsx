import type { ReactNode } from "react";
import { RowCard } from "@/ui/Card";
import { Icon, IconTile } from "@/ui/Icon";
import { ListRow } from "@/ui/ListRow";
import { Touchable } from "@/ui/Touchable";

interface Props {
  /** What is folded away, in the plural. */
  noun: string;
  detail: string;
  isOpen: boolean;
  onChange: (isOpen: boolean) => void;
}

/** Stands for what belongs to people at rest, without saying whose it is or how much. */
export function RestFold({ noun, detail, isOpen, onChange }: Props): ReactNode {
  const title = `${isOpen ? "Hide" : "Show"} ${noun} at rest`;
  return (
    <RowCard>
      <Touchable aria-label={title} aria-expanded={isOpen} onPress={() => onChange(!isOpen)}>
        <ListRow
          leading={<IconTile name="moon-outline" />}
          title={title}
          detail={detail}
          trailing={
            <Icon name={isOpen ? "chevron-up" : "chevron-down"} size={18} color="caption" />
          }
        />
      </Touchable>
    </RowCard>
  );
}
