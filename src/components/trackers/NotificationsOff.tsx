import type { ReactNode } from "react";
import { useAllowNotifications, useNotificationPermission } from "@/hooks/reminders";
import { useServices } from "@/state/ServicesProvider";
import { RowCard } from "@/ui/Card";
import { LinkRow } from "@/ui/LinkRow";

/** Says that a picked day will bring no notification, if that is so, and leads to the cure. */
export function NotificationsOff(): ReactNode {
  const { device } = useServices();
  const permission = useNotificationPermission();
  const allow = useAllowNotifications();
  if (permission === undefined || permission === "granted") return null;
  return (
    <RowCard>
      <LinkRow
        icon="notifications-off-outline"
        title="Allow notifications"
        detail="They are off, so none will come that morning."
        onPress={permission === "askable" ? allow : device.openSettings}
      />
    </RowCard>
  );
}
