import { screen } from "@testing-library/react-native";
import { setCrashReports } from "@/actions/settings/setCrashReports";
import { openApp, pick, tap, type, wait } from "../support/app";
import { givenPerson } from "../support/builders";
import { givenPhotos } from "../support/photos";
import { createTestServices } from "../support/services";

let services, maya;
beforeEach(async () => {
  services = await createTestServices({ now: "2027-03-10T12:00" });
  maya = await givenPerson(services, { reminderDays: 7 });
});

const openSettings = () => openApp(services, { url: "/settings" });

describe("preferences", () => {
  test("the default interval is what a new person starts with", async () => {
    await openSettings();
    await tap(/Default interval/);
    await type("Default interval (days)", "21");
    await tap("Save");

    await tap("People", "tab");
    await tap("Add a person");

    expect(screen.getByLabelText("Remind me after (days)")).toHaveDisplayValue("21");
  });

  test("new quiet hours move a pending reminder", async () => {
    await openSettings();
    await tap(/Quiet hours/);

    await pick("Until", "13:30");
    await tap("Save");

    expect(services.reminders.pending()).toMatchObject([{ dueAt: new Date("2027-03-17T13:30") }]);
  });

  test("the slideshow keeps to the chosen seconds", async () => {
    await givenPhotos(services, maya, 3);
    await openSettings();
    await tap("One second less");
    await tap("People", "tab");
    await tap(/^Maya,/);
    await tap("Play slideshow");

    await wait(4100);

    expect(screen.getByText("2 of 3")).toBeVisible();
  });

  test("notifications can be asked for", async () => {
    services.reminders.setPermission("askable");
    await openSettings();

    await tap(/Notifications/);

    expect(screen.getByText("Allowed")).toBeVisible();
    expect(services.reminders.pending()).toHaveLength(1);
  });

  test("denied notifications lead to the system's settings", async () => {
    services.reminders.setPermission("denied");
    await openSettings();

    await tap(/Notifications/);

    expect(services.device.openSettings).toHaveBeenCalledTimes(1);
  });
});

describe("crash reports", () => {
  test("are not listened for until the user opts in", async () => {
    await openSettings();

    expect(services.device.onUncaughtError).not.toHaveBeenCalled();
  });

  test("are queued without their message after opting in", async () => {
    await openSettings();
    await tap("Crash reports", "switch");
    const [[report]] = services.device.onUncaughtError.mock.calls;

    report(new RangeError("params: Dear Maya"));

    expect(services.crashQueue.reports).toMatchObject([{ type: "RangeError" }]);
    expect(JSON.stringify(services.crashQueue.reports)).not.toMatch("Maya");
  });

  test("are emptied by opting out", async () => {
    await setCrashReports(services, true);
    services.crashQueue.enqueue({ type: "Error", frames: [] });
    await openSettings();

    await tap("Crash reports", "switch");

    expect(services.crashQueue.reports).toEqual([]);
  });

  test.each([
    [true, 1],
    [false, 0],
  ])(
    "opted in: %s, a screen that cannot be drawn says so and queues %i",
    async (hasOptedIn, queued) => {
      jest.spyOn(console, "error").mockImplementation(() => {});
      await setCrashReports(services, hasOptedIn);
      services.DatePicker = () => {
        throw new Error("broken");
      };
      await openApp(services, { url: "/settings/reminders" });

      await tap(/^Until/);

      expect(screen.getByText("Something went wrong")).toBeVisible();
      expect(services.crashQueue.reports).toHaveLength(queued);
    },
  );
});
