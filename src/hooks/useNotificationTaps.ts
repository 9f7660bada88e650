import { router } from "expo-router";
import { useEffect } from "react";
import type { OccasionScreen } from "@/domain/notifications";
import { useServices } from "@/state/ServicesProvider";
import { useSnooze } from "./reminders";

/** Opens the screen of a notification that was tapped, and snoozes if that was the button. */
export function useNotificationTaps(isReady: boolean): void {
  const { reminders } = useServices();
  const snooze = useSnooze();
  useEffect(() => {
    if (!isReady) return;
    return reminders.onResponse((response) => {
      if ("opens" in response) return open(response.opens);
      open(`/people/${response.personId}`);
      if (response.choice === "snooze") void snooze(response.personId);
    });
  }, [isReady, reminders, snooze]);
}

function open(screen: OccasionScreen): void {
  // The tabs lie beneath every other screen. Navigating there would push a second set of them.
  if (screen === "/reports" && router.canDismiss()) router.dismissTo(screen);
  else router.navigate(screen);
}
