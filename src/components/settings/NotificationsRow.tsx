import type { ReactNode } from "react";
import { useAllowNotifications, useNotificationPermission } from "@/hooks/reminders";
import { useServices } from "@/state/ServicesProvider";
import { LinkRow } from "@/ui/LinkRow";

const details = {
  granted: "Allowed",
  askable: "Off. Tap to allow them.",
  denied: "Off, so reminders show only as a Due badge. Tap to open your phone’s settings.",
};

export function NotificationsRow(): ReactNode {
  const { device } = useServices();
  const permission = useNotificationPermission();
  const allow = useAllowNotifications();
  return (
    <LinkRow
      icon="notifications-outline"
      title="Notifications"
      detail={permission ? details[permission] : ""}
      onPress={permission === "askable" ? allow : device.openSettings}
    />
  );
}
