import type { ReactNode } from "react";
import { RowCard } from "@/ui/Card";
import { Icon, IconTile } from "@/ui/Icon";
import { ListRow } from "@/ui/ListRow";
import { Touchable } from "@/ui/Touchable";

interface Props {
  isOpen: boolean;
  onChange: (isOpen: boolean) => void;
}

/** Stands for the trackers of people at rest, without saying whose they are or how many. */
export function RestFold({ isOpen, onChange }: Props): ReactNode {
  const title = isOpen ? "Hide trackers at rest" : "Show trackers at rest";
  return (
    <RowCard>
      <Touchable aria-label={title} aria-expanded={isOpen} onPress={() => onChange(!isOpen)}>
        <ListRow
          leading={<IconTile name="moon-outline" />}
          title={title}
          detail="Kept as you left them"
          trailing={
            <Icon name={isOpen ? "chevron-up" : "chevron-down"} size={18} color="caption" />
          }
        />
      </Touchable>
    </RowCard>
  );
}
