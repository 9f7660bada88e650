import type { ReactNode } from "react";
import { formatKeyDate, type KeyDate } from "@/domain/keyDates";
import { IconButton } from "@/ui/IconButton";
import { Rail } from "@/ui/Rail";

interface Props {
  keyDates: KeyDate[];
  onEdit?: (index: number) => void;
}

export function KeyDateRail({ keyDates, onEdit }: Props): ReactNode {
  return (
    <Rail
      stops={keyDates.map(({ label, date }, index) => ({
        color: "farewell",
        title: label,
        detail: formatKeyDate(date),
        trailing: onEdit && (
          <IconButton
            icon="create-outline"
            label={`Edit ${label}`}
            look="bare"
            onPress={() => onEdit(index)}
          />
        ),
      }))}
    />
  );
}
