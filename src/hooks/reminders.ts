import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import { useCallback, useEffect } from "react";
import { allowNotifications } from "@/actions/reminders/allowNotifications";
import { snoozeReminder } from "@/actions/reminders/snoozeReminder";
import { SNOOZE_DAYS } from "@/domain/reminders";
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

export function useAllowNotifications(): () => Promise<Outcome<void>> {
  const allow = useAction(allowNotifications);
  return () => onSystemScreen(allow);
}

export function useSnooze(): (personId: string) => Promise<void> {
  const snooze = useAction(snoozeReminder);
  return useCallback(
    async (personId) => {
      if ((await snooze(personId)).ok) showToast(`Snoozed for ${SNOOZE_DAYS} days`);
    },
    [snooze],
  );
}

/** Opens the person whose notification was tapped, and snoozes if that was the button. */
export function useReminderResponses(isReady: boolean): void {
  const { reminders } = useServices();
  const snooze = useSnooze();
  useEffect(() => {
    if (!isReady) return;
    return reminders.onResponse((response) => {
      if ("opens" in response) return router.push(response.opens);
      const { personId, choice } = response;
      router.push(`/people/${personId}`);
      if (choice === "snooze") void snooze(personId);
    });
  }, [isReady, reminders, snooze]);
}
