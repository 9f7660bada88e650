import { authenticateAsync, getEnrolledLevelAsync } from "expo-local-authentication";
import { allowScreenCaptureAsync, preventScreenCaptureAsync } from "expo-screen-capture";
import { Alert, AppState, Platform } from "react-native";
import { phoneAuthenticator } from "@/platform/authenticator";
import { phoneDevice } from "@/platform/device";

jest.mock("expo-screen-capture", () => ({
  preventScreenCaptureAsync: jest.fn(),
  allowScreenCaptureAsync: jest.fn(),
}));
jest.mock("expo-local-authentication", () => ({
  SecurityLevel: { NONE: 0 },
  getEnrolledLevelAsync: jest.fn(),
  authenticateAsync: jest.fn(),
}));

test.each([
  ["its button", (buttons) => buttons[1].onPress(), true],
  ["Cancel", (buttons) => buttons[0].onPress(), false],
  ["Android's Back", (_buttons, options) => options.onDismiss(), false],
])("the answer to a question that is closed with %s", async (_way, close, answer) => {
  jest
    .spyOn(Alert, "alert")
    .mockImplementation((_title, _message, buttons, options) => close(buttons, options));

  expect(await phoneDevice.confirm({ title: "Delete?", confirmLabel: "Delete" })).toBe(answer);
});

test.each([
  [true, preventScreenCaptureAsync],
  [false, allowScreenCaptureAsync],
])("hiding in the switcher (%s) changes screen capture on Android only", async (isHidden, call) => {
  await phoneDevice.hideInSwitcher(isHidden);

  expect(call).toHaveBeenCalledTimes(Platform.select({ android: 1, ios: 0 }));
});

test.each([
  ["no screen lock", 0, false],
  ["only a passcode", 1, true],
])("whether a phone with %s can authenticate", async (_lock, level, isAvailable) => {
  getEnrolledLevelAsync.mockResolvedValue(level);

  expect(await phoneAuthenticator.isAvailable()).toBe(isAvailable);
});

test("agreeing to a question does not count after the app has been left", async () => {
  const alert = jest.spyOn(Alert, "alert").mockImplementation(() => {});
  const answer = phoneDevice.confirm({ title: "Delete?", confirmLabel: "Delete" });

  AppState.addEventListener.mock.lastCall[1]("background");
  alert.mock.lastCall[2][1].onPress();

  expect(await answer).toBe(false);
});

test("a lockout is not a success", async () => {
  authenticateAsync.mockResolvedValue({ success: false, error: "lockout" });

  expect(await phoneAuthenticator.authenticate("Unlock")).toBe(false);
});

describe("uncaught errors", () => {
  const error = new Error("broken");
  let listener, defaultHandler, tracker, stop;
  beforeEach(() => {
    [listener, defaultHandler] = [jest.fn(), jest.fn()];
    ErrorUtils.setGlobalHandler(defaultHandler);
    global.HermesInternal = { enablePromiseRejectionTracker: (options) => (tracker = options) };
    stop = phoneDevice.onUncaughtError(listener);
  });

  test("are reported, and still handled as before", () => {
    ErrorUtils.getGlobalHandler()(error, true);

    expect(listener).toHaveBeenCalledWith(error);
    expect(defaultHandler).toHaveBeenCalledWith(error, true);
  });

  test("include unhandled rejections", () => {
    tracker.onUnhandled(1, error);

    expect(listener).toHaveBeenCalledWith(error);
  });

  test("are not reported after stopping", () => {
    stop();

    ErrorUtils.getGlobalHandler()(error, true);
    tracker.onUnhandled(1, error);

    expect(listener).not.toHaveBeenCalled();
  });
});
