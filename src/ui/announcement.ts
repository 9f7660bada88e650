import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Has a screen reader say a message as it appears. */
export function useAnnouncement(message: string | null): void {
  useEffect(() => {
    if (message !== null) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
