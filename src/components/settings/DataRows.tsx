import { router } from "expo-router";
import type { ReactNode } from "react";
import { dayOf } from "@/domain/days";
import { describeSetAside } from "@/domain/setAside";
import { formatFullDate } from "@/domain/wording";
import { useSetAside } from "@/hooks/setAside";
import { useDeviceState } from "@/hooks/settings";
import { RowCard } from "@/ui/Card";
import { LinkRow } from "@/ui/LinkRow";

export function DataRows(): ReactNode {
  const lastBackupAt = useDeviceState().data?.lastBackupAt;
  const setAside = useSetAside().data;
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
        icon="document-text-outline"
        title="Export a readable copy"
        onPress={() => router.navigate("/settings/export")}
      />
      <LinkRow
        icon="folder-open-outline"
        title="Restore a backup"
        onPress={() => router.navigate("/settings/restore")}
      />
      {setAside && (
        <LinkRow
          icon="bandage-outline"
          title="Damaged files"
          detail={`${describeSetAside(setAside)}, set aside`}
          onPress={() => router.navigate("/settings/damaged-files")}
        />
      )}
      <LinkRow
        icon="trash-outline"
        title="Delete all data"
        color="danger"
        onPress={() => router.navigate("/settings/delete-all")}
      />
    </RowCard>
  );
}
