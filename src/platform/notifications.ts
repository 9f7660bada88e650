import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { notificationIdOf, type OccasionScreen } from "@/domain/notifications";
import { SNOOZE_DAYS } from "@/domain/reminders";
import type {
  HeldNotification,
  PermissionState,
  ReminderResponse,
  ReminderScheduler,
} from "@/services/reminderScheduler";

const CHANNEL = "reminders";
const CATEGORY = "reminder";
const SNOOZE_BUTTON = "snooze";

export async function createReminderScheduler(): Promise<ReminderScheduler> {
  Notifications.setNotificationHandler({
    // On Android, turning the sound off would hide the banner too.
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });
  // Android needs its channel before it will ask for permission.
  if (Platform.OS === "android") {
    await Notifications.setNotificationChannelAsync(CHANNEL, {
      name: "Reminders",
      importance: Notifications.AndroidImportance.DEFAULT,
    });
  }
  await Notifications.setNotificationCategoryAsync(CATEGORY, [
    {
      identifier: SNOOZE_BUTTON,
      buttonTitle: `Snooze ${SNOOZE_DAYS} days`,
      options: { opensAppToForeground: true },
    },
  ]);
  return {
    schedule,
    cancel,
    permissionState,
    requestPermission,
    listPending,
    listDelivered,
    onResponse,
  };
}

async function schedule(
  personId: string,
  dueAt: Date,
  text: string,
  opens?: OccasionScreen,
): Promise<string | null> {
  if ((await permissionState()) !== "granted") return null;
  return Notifications.scheduleNotificationAsync({
    identifier: notificationIdOf({ subjectId: personId, at: dueAt }),
    content: opens
      ? { body: text, data: { opens } }
      : { body: text, data: { personId }, categoryIdentifier: CATEGORY },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: dueAt,
      channelId: CHANNEL,
    },
  });
}

async function cancel(notificationId: string): Promise<void> {
  await Notifications.cancelScheduledNotificationAsync(notificationId);
  await Notifications.dismissNotificationAsync(notificationId);
}

async function permissionState(): Promise<PermissionState> {
  return stateOf(await Notifications.getPermissionsAsync());
}

async function requestPermission(): Promise<PermissionState> {
  return stateOf(await Notifications.requestPermissionsAsync());
}

function stateOf(permission: Notifications.NotificationPermissionsStatus): PermissionState {
  const isProvisional = permission.ios?.status === Notifications.IosAuthorizationStatus.PROVISIONAL;
  if (permission.granted || isProvisional) return "granted";
  // Android 13 reports "denied" before it has ever asked.
  return permission.canAskAgain ? "askable" : "denied";
}

async function listPending(): Promise<HeldNotification[]> {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return requests.map(heldOf);
}

async function listDelivered(): Promise<HeldNotification[]> {
  const delivered = await Notifications.getPresentedNotificationsAsync();
  return delivered.map(({ request }) => heldOf(request));
}

function heldOf({ identifier, content }: Notifications.NotificationRequest): HeldNotification {
  return { id: identifier, text: content.body ?? "" };
}

function onResponse(listener: (response: ReminderResponse) => void): () => void {
  // The response that launched the app can arrive twice: as the last one, and as an event.
  const answered = new Set<string>();

  function report({ notification, actionIdentifier }: Notifications.NotificationResponse): void {
    const { identifier, content } = notification.request;
    const { personId, opens } = (content.data ?? {}) as {
      personId?: string;
      opens?: OccasionScreen;
    };
    if (answered.has(identifier)) return;
    answered.add(identifier);
    Notifications.clearLastNotificationResponse();
    if (opens) listener({ opens });
    if (personId)
      listener({ personId, choice: actionIdentifier === SNOOZE_BUTTON ? "snooze" : "open" });
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(report);
  const waiting = Notifications.getLastNotificationResponse();
  if (waiting) report(waiting);
  return () => subscription.remove();
}
