import type { ReactNode } from "react";
import { RowCard } from "@/ui/Card";
import { type IconName, IconTile } from "@/ui/Icon";
import { ListRow } from "@/ui/ListRow";

interface Props {
  icon: IconName;
  title: string;
  detail: string;
}

/** The one thing to know about this kind of copy, then what is true of any. */
export function FolderFacts({ icon, ...first }: Props): ReactNode {
  return (
    <RowCard>
      <ListRow leading={<IconTile name={icon} />} {...first} />
      <ListRow
        leading={<IconTile name="cloud-outline" />}
        title="A cloud folder would upload it"
        detail="Stillnear itself uploads nothing."
      />
      <ListRow
        leading={<IconTile name="trash-outline" />}
        title="“Delete all data” does not reach it"
        detail="Delete the folder yourself when you no longer want it."
      />
    </RowCard>
  );
}
