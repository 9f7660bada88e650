import { useQuery } from "@tanstack/react-query";
import { useCallback } from "react";
import { allowNotifications } from "@/actions/reminders/allowNotifications";
import { snoozeReminder } from "@/actions/reminders/snoozeReminder";
import { dayOf } from "@/domain/days";
import { formatDueDate } from "@/domain/personWording";
import type { PermissionState } from "@/services/reminderScheduler";
import { onSystemScreen } from "@/state/lock";
import { useServices } from "@/state/ServicesProvider";
import { showToast } from "@/state/toast";
import { type Outcome, useAction } from "./useAction";

export function useNotificationPermission(): PermissionState | undefined {
  const { reminders } = useServices();
  return useQuery({ queryKey: ["notification-permission"], queryFn: reminders.permissionState })
    .data;
}

export function useAllowNotifications(): () => Promise<Outcome<PermissionState>> {
  const allow = useAction(allowNotifications);
  return () => onSystemScreen(allow);
}

export function useSnooze(): (personId: string) => Promise<void> {
  const { clock } = useServices();
  const snooze = useAction(snoozeReminder);
  return useCallback(
    async (personId) => {
      const outcome = await snooze(personId);
      // It names the date, since quiet hours can carry three days into a fourth.
      if (outcome.ok)
        showToast(`Snoozed until ${formatDueDate(outcome.value, dayOf(clock.now()))}`);
    },
    [clock, snooze],
  );
}
