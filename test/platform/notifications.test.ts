import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { createReminderScheduler } from "@/platform/notifications";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { DEFAULT: 5 },
  IosAuthorizationStatus: { PROVISIONAL: 3 },
  SchedulableTriggerInputTypes: { DATE: "date" },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(async ({ identifier }) => identifier),
  getAllScheduledNotificationsAsync: async () => [
    { identifier: "waiting", content: { body: "Hello" } },
  ],
  getPresentedNotificationsAsync: async () => [
    { request: { identifier: "shown", content: { body: "Hi" } } },
  ],
  cancelScheduledNotificationAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
}));

const DUE = new Date("2027-03-24T12:00");

let scheduler;
beforeEach(async () => {
  jest.clearAllMocks();
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
  scheduler = await createReminderScheduler();
});

test("only Android gets a channel, before anything is asked", () => {
  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(
    Platform.select({ android: 1, ios: 0 }),
  );
});

test("a reminder shows while the app is in front", async () => {
  const [[{ handleNotification }]] = Notifications.setNotificationHandler.mock.calls;

  expect(await handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldPlaySound: true,
  });
});

test("the Snooze button brings the app to the front", () => {
  expect(Notifications.setNotificationCategoryAsync.mock.calls).toMatchObject([
    ["reminder", [{ identifier: "snooze", options: { opensAppToForeground: true } }]],
  ]);
});

test("a reminder is scheduled with a typed date trigger", async () => {
  await scheduler.schedule("maya", DUE, "Hello");

  expect(Notifications.scheduleNotificationAsync.mock.lastCall).toMatchObject([
    {
      content: { body: "Hello", categoryIdentifier: "reminder" },
      trigger: { type: "date", date: DUE, channelId: "reminders" },
    },
  ]);
});

describe("an occasion", () => {
  let request;
  beforeEach(async () => {
    await scheduler.schedule("weekly-look", DUE, "Hello", "/reports");
    [request] = Notifications.scheduleNotificationAsync.mock.lastCall;
  });

  test("has no Snooze button", () => {
    expect(request.content).not.toHaveProperty("categoryIdentifier");
  });

  test("reports its screen when it is tapped", () => {
    Notifications.getLastNotificationResponse.mockReturnValue({ notification: { request } });
    const listener = jest.fn();

    scheduler.onResponse(listener);

    expect(listener.mock.calls).toEqual([[{ opens: "/reports" }]]);
  });
});

test("the same person and time get the same identifier, so the second replaces the first", async () => {
  expect(await scheduler.schedule("maya", DUE, "Again")).toBe(
    await scheduler.schedule("maya", DUE, "Hello"),
  );
});

test("without permission nothing is scheduled", async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await scheduler.schedule("maya", DUE, "Hello")).toBeNull();
});

test("cancelling also dismisses a delivered notification", async () => {
  await scheduler.cancel("id");

  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith("id");
  expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith("id");
});

test("it lists what the system holds", async () => {
  expect(await scheduler.listPending()).toEqual([{ id: "waiting", text: "Hello" }]);
  expect(await scheduler.listDelivered()).toEqual([{ id: "shown", text: "Hi" }]);
});

test.each([
  [{ status: "denied", canAskAgain: true }, "askable"],
  [{ status: "denied", canAskAgain: false }, "denied"],
  [{ granted: false, ios: { status: 3 } }, "granted"],
])("the permission %j is %s", async (permission, state) => {
  Notifications.getPermissionsAsync.mockResolvedValue(permission);

  expect(await scheduler.permissionState()).toBe(state);
});

test.each([
  ["expo.modules.notifications.actions.DEFAULT", "open"],
  ["snooze", "snooze"],
])("the response %s that launched the app is reported once, as %s", (actionIdentifier, choice) => {
  const response = {
    actionIdentifier,
    notification: { request: { identifier: "id", content: { data: { personId: "maya" } } } },
  };
  Notifications.getLastNotificationResponse.mockReturnValue(response);
  const listener = jest.fn();

  scheduler.onResponse(listener);
  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](response);

  expect(listener.mock.calls).toEqual([[{ personId: "maya", choice }]]);
});
