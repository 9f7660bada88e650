import { screen } from "@testing-library/react-native";
import { setLock } from "@/actions/settings/setLock";
import { moveAppTo, openApp, tap, type } from "../support/app";
import { givenPerson } from "../support/builders";
import { createTestServices } from "../support/services";

const NO_ANSWER = new Promise(() => {});

let services, maya, authenticate;
beforeEach(async () => {
  services = await createTestServices({ now: "2027-03-10T12:00" });
  maya = await givenPerson(services, { reminderDays: 7 });
  authenticate = jest.spyOn(services.authenticator, "authenticate");
});

const openSettings = () => openApp(services, { url: "/settings" });
const lockSwitch = () => screen.getByRole("switch", { name: "App lock" });
const isLocked = () => screen.queryByText("Stillnear is locked") !== null;

describe("turning the lock on", () => {
  beforeEach(openSettings);

  test("asks once, and hides the app in the switcher", async () => {
    await tap("App lock", "switch");

    expect(lockSwitch()).toBeChecked();
    expect(authenticate).toHaveBeenCalledTimes(1);
    expect(services.device.hideInSwitcher).toHaveBeenLastCalledWith(true);
  });

  test("turns names in notifications off, and says so", async () => {
    await tap("App lock", "switch");

    expect(screen.getByRole("switch", { name: "Names in notifications" })).not.toBeChecked();
    expect(screen.getByRole("alert", { name: /notifications now name nobody/ })).toBeVisible();
  });

  test.each([
    ["authenticate", /did not confirm/],
    ["isAvailable", /set a passcode/],
  ])("stays off and says why when %s says no", async (call, reason) => {
    jest.spyOn(services.authenticator, call).mockResolvedValue(false);

    await tap("App lock", "switch");

    expect(lockSwitch()).not.toBeChecked();
    expect(screen.getByRole("alert", { name: reason })).toBeVisible();
  });
});

describe("with the lock on", () => {
  beforeEach(async () => {
    await setLock(services, true);
    authenticate.mockClear();
  });

  test.each([
    ["is refused", () => Promise.resolve(false)],
    ["fails", () => Promise.reject(new Error("sensor"))],
  ])("a link shows nothing when authentication %s", async (_outcome, answer) => {
    authenticate.mockImplementation(answer);

    await openApp(services, { url: `/people/${maya}` });

    expect(isLocked()).toBe(true);
    expect(screen.queryByText("Maya")).toBeNull();
  });

  test("a notification's Snooze waits until it is unlocked", async () => {
    authenticate.mockResolvedValueOnce(false);
    services.reminders.respond({ personId: maya, choice: "snooze" });
    await openApp(services);
    expect(services.reminders.pending()).toMatchObject([{ dueAt: new Date("2027-03-17T12:00") }]);

    await tap("Unlock");

    expect(services.reminders.pending()).toMatchObject([{ dueAt: new Date("2027-03-20T12:00") }]);
  });

  test("a cancelled prompt does not come straight back", async () => {
    authenticate.mockResolvedValue(false);
    await openApp(services);

    await moveAppTo("inactive");
    await moveAppTo("active");

    expect(authenticate).toHaveBeenCalledTimes(1);
  });

  test("the switcher covers the app without locking it", async () => {
    await openApp(services);

    await moveAppTo("inactive");

    expect(screen.queryByText("Maya")).toBeNull();
    expect(isLocked()).toBe(false);
  });

  test("it locks in the background, and an open form survives", async () => {
    await openApp(services, { url: "/people/new" });
    await type("Name", "Jonas");

    await moveAppTo("background");
    expect(isLocked()).toBe(true);
    await moveAppTo("active");

    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Jonas");
  });

  test.each([
    ["photoLibrary", "/people/new", "Choose a cover photo", "12:02", false],
    ["backupFolders", "/settings/restore", "Choose the folder", "12:02", false],
    ["photoLibrary", "/people/new", "Choose a cover photo", "12:04", true],
  ])(
    "the picker of %s (%s, %s), left at noon for %s, locks it: %s",
    async (picker, url, button, time, locks) => {
      jest.spyOn(services[picker], "pick").mockReturnValue(NO_ANSWER);
      await openApp(services, { url });
      authenticate.mockResolvedValue(false);
      await tap(button);

      await moveAppTo("background");
      services.clock.set(`2027-03-10T${time}`);
      await moveAppTo("active");

      expect(isLocked()).toBe(locks);
    },
  );

  test("turning it off needs authentication", async () => {
    await openSettings();
    authenticate.mockResolvedValue(false);

    await tap("App lock", "switch");

    expect(lockSwitch()).toBeChecked();
  });

  test("it turns itself off, with a notice, once the phone has no passcode", async () => {
    jest.spyOn(services.authenticator, "isAvailable").mockResolvedValue(false);

    await openSettings();

    expect(lockSwitch()).not.toBeChecked();
    expect(screen.getByRole("alert", { name: /no longer has a passcode/ })).toBeVisible();
  });
});
