import { router } from "expo-router";
import type { ReactNode } from "react";
import { dayOf } from "@/domain/days";
import { formatFullDate } from "@/domain/wording";
import { useDeviceState } from "@/hooks/settings";
import { RowCard } from "@/ui/Card";
import { LinkRow } from "@/ui/LinkRow";

export function DataRows(): ReactNode {
  const lastBackupAt = useDeviceState().data?.lastBackupAt;
  return (
    <RowCard>
      <LinkRow
        icon="save-outline"
        title="Save a backup"
        detail={
          lastBackupAt ? `Last saved on ${formatFullDate(dayOf(lastBackupAt))}` : "None saved yet"
        }
        onPress={() => router.navigate("/settings/backup")}
      />
      <LinkRow
        icon="folder-open-outline"
        title="Restore a backup"
        onPress={() => router.navigate("/settings/restore")}
      />
      <LinkRow
        icon="trash-outline"
        title="Delete all data"
        color="danger"
        onPress={() => router.navigate("/settings/delete-all")}
      />
    </RowCard>
  );
}
