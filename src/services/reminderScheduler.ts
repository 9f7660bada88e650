import type { OccasionScreen } from "@/domain/notifications";

/** "askable" means not allowed yet, while the system would still show its request. */
export type PermissionState = "granted" | "askable" | "denied";

/** One that the system holds, waiting or on show. */
export interface HeldNotification {
  id: string;
  text: string;
}

/** What the user did with a notification. */
export type ReminderResponse =
  { personId: string; choice: "open" | "snooze" } | { opens: OccasionScreen };

export interface ReminderScheduler {
  /**
   * Returns the notification's id, or null without permission. Scheduling the same person and
   * time again replaces the first. An occasion gives its own subject in place of a person, and the
   * screen that it `opens`; it has no Snooze.
   */
  schedule: (
    personId: string,
    dueAt: Date,
    text: string,
    opens?: OccasionScreen,
  ) => Promise<string | null>;
  /** Removes a notification, whether it is pending or already delivered. */
  cancel: (notificationId: string) => Promise<void>;
  permissionState: () => Promise<PermissionState>;
  requestPermission: () => Promise<PermissionState>;
  listPending: () => Promise<HeldNotification[]>;
  listDelivered: () => Promise<HeldNotification[]>;
  /** Reports each response once, the one that launched the app included. Returns how to stop. */
  onResponse: (listener: (response: ReminderResponse) => void) => () => void;
}
