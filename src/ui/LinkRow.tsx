import type { ReactNode } from "react";
import type { ColorName } from "@/theme/colors";
import { Icon, type IconName, IconTile } from "./Icon";
import { ListRow } from "./ListRow";

interface Props {
  icon: IconName;
  title: string;
  detail?: string;
  color?: ColorName;
  onPress: () => unknown;
}

/** A row that leads somewhere. */
export function LinkRow({ icon, color, ...props }: Props): ReactNode {
  return (
    <ListRow
      {...props}
      titleColor={color}
      leading={<IconTile name={icon} color={color} />}
      trailing={<Icon name="chevron-forward" size={18} color="caption" />}
    />
  );
}
