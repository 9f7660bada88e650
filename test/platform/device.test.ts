import { getEnrolledLevelAsync } from "expo-local-authentication";
import { getCalendars } from "expo-localization";
import nativeScreenCapture from "expo-screen-capture/build/ExpoScreenCapture";
import { Alert, Platform } from "react-native";
import { phoneAuthenticator } from "@/platform/authenticator";
import { phoneDevice } from "@/platform/device";

// Only the native half, so that the module's own memory of its keys is the real one.
jest.mock("expo-screen-capture/build/ExpoScreenCapture", () => ({
  window: { isSecure: false },
  async preventScreenCapture() {
    this.window.isSecure = true;
  },
  async allowScreenCapture() {
    this.window.isSecure = false;
  },
}));
jest.mock("expo-localization", () => ({ getCalendars: jest.fn() }));
jest.mock("expo-local-authentication", () => {
  const isAndroid = jest.requireActual("react-native").Platform.OS === "android";
  let isAuthenticating = false;
  return {
    SecurityLevel: { NONE: 0 },
    getEnrolledLevelAsync: jest.fn(),
    async authenticateAsync() {
      if (isAndroid && isAuthenticating) return { success: false, error: "app_cancel" };
      isAuthenticating = true;
      return mockPrompt().finally(() => (isAuthenticating = false));
    },
    async cancelAuthenticate() {
      if (!isAndroid) throw new Error("cancelAuthenticate is not available on iOS");
      isAuthenticating = false;
    },
  };
});

const mockPrompt = jest.fn();
const isAndroid = Platform.OS === "android";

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

describe("hiding in the switcher", () => {
  beforeEach(() => phoneDevice.hideInSwitcher(true));

  test("secures the window on Android only", () => {
    expect(nativeScreenCapture.window.isSecure).toBe(isAndroid);
  });

  test("secures the new window of a recreated activity", async () => {
    nativeScreenCapture.window = { isSecure: false };

    await phoneDevice.hideInSwitcher(true);

    expect(nativeScreenCapture.window.isSecure).toBe(isAndroid);
  });

  test("can be ended", async () => {
    await phoneDevice.hideInSwitcher(false);

    expect(nativeScreenCapture.window.isSecure).toBe(false);
  });
});

test("the 24-hour switch is read each time", () => {
  getCalendars
    .mockReturnValueOnce([{ uses24hourClock: false }])
    .mockReturnValueOnce([{ uses24hourClock: true }]);

  expect([phoneDevice.uses24Hours(), phoneDevice.uses24Hours()]).toEqual([false, true]);
});

test("noticing the time zone reads the offset in 64 years, twice what Hermes remembers", () => {
  const readOffset = jest.spyOn(Date.prototype, "getTimezoneOffset");

  phoneDevice.noticeTimeZone();

  expect(new Set(readOffset.mock.contexts.map((date) => date.getUTCFullYear())).size).toBe(64);
});

test("a prompt that never answered does not block the next", async () => {
  await new Promise((hasOpened) => {
    mockPrompt.mockImplementationOnce(() => new Promise(() => hasOpened()));
    void phoneAuthenticator.authenticate("Unlock");
  });
  mockPrompt.mockResolvedValue({ success: true });

  expect(await phoneAuthenticator.authenticate("Unlock")).toBe(true);
});

test.each([
  ["no screen lock", 0, false],
  ["only a passcode", 1, true],
])("whether a phone with %s can authenticate", async (_lock, level, isAvailable) => {
  getEnrolledLevelAsync.mockResolvedValue(level);

  expect(await phoneAuthenticator.isAvailable()).toBe(isAvailable);
});

test("agreeing to a question does not count once it has been withdrawn", async () => {
  const alert = jest.spyOn(Alert, "alert").mockImplementation(() => {});
  const answer = phoneDevice.confirm({ title: "Delete?", confirmLabel: "Delete" });

  phoneDevice.withdrawQuestions();
  alert.mock.lastCall[2][1].onPress();

  expect(await answer).toBe(false);
});

test("a lockout is not a success", async () => {
  mockPrompt.mockResolvedValue({ success: false, error: "lockout" });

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
