import { screen } from "@testing-library/react-native";
import { deleteAllData } from "@/actions/settings/deleteAllData";
import { setCrashReports } from "@/actions/settings/setCrashReports";
import { setLock } from "@/actions/settings/setLock";
import { moveAppTo, openApp, pick, settle, tap, type, wait } from "../support/app";
import { givenPerson } from "../support/builders";
import { backUp, givenFullJournal } from "../support/journal";
import { givenPhotos } from "../support/photos";
import { countRows, createTestServices } from "../support/services";

let services, maya, authenticate;
beforeEach(async () => {
  services = await createTestServices({ now: "2027-03-10T12:00" });
  maya = await givenPerson(services, { reminderDays: 7 });
  authenticate = jest.spyOn(services.authenticator, "authenticate");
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
    ["backupFolders", "/settings/backup", "Choose where to save", "12:02", false],
    ["photoLibrary", "/people/new", "Choose a cover photo", "12:04", true],
  ])(
    "the picker of %s (%s, %s), left at noon for %s, locks it: %s",
    async (picker, url, button, time, locks) => {
      jest.spyOn(services[picker], "pick").mockReturnValue(new Promise(() => {}));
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
      await openApp(services, { url: "/people/new" });

      await tap(/^Birthday/);

      expect(screen.getByText("Something went wrong")).toBeVisible();
      expect(services.crashQueue.reports).toHaveLength(queued);
    },
  );
});

describe("Delete all data", () => {
  beforeEach(async () => {
    await givenFullJournal(services);
    await openSettings();
    await tap("Delete all data");
  });

  test("waits for the word", async () => {
    await type("Type DELETE to confirm", "DELET");

    expect(screen.getByRole("button", { name: "Delete everything" })).toBeDisabled();
  });

  test.each([
    ["People", "Add someone who matters"],
    ["Reports", "Log a few contacts to see patterns"],
    ["Trackers", "Nothing waiting yet"],
    ["Archives", "A place for farewells"],
  ])("empties the photo folder and the %s tab", async (tab, emptyState) => {
    await type("Type DELETE to confirm", "DELETE");
    await tap("Delete everything");

    await tap(tab, "tab");

    expect(screen.getByText(emptyState)).toBeVisible();
    expect(await services.photos.list()).toEqual([]);
  });
});

describe("saving a backup", () => {
  beforeEach(async () => {
    await openSettings();
    await tap(/Save a backup/);
  });

  test.each([/not encrypted/, /cloud folder would upload it/, /does not reach it/])(
    "first says %s",
    (warning) => {
      expect(screen.getByText(warning)).toBeVisible();
    },
  );

  test("records its date", async () => {
    await tap("Choose where to save");
    await tap("Done");

    expect(screen.getByText("Last saved on March 10, 2027")).toBeVisible();
  });

  test("does nothing if the picker is cancelled", async () => {
    jest.spyOn(services.backupFolders, "pick").mockResolvedValue(null);

    await tap("Choose where to save");

    await tap("Back");
    expect(screen.getByText("None saved yet")).toBeVisible();
  });
});

describe("restoring a backup", () => {
  async function chooseBackup() {
    await openSettings();
    await tap("Restore a backup");
    await tap("Choose the folder");
  }

  test("with 300 photos on an empty phone brings back 300, and says so", async () => {
    await givenPhotos(services, maya, 300);
    await backUp(services);
    await deleteAllData(services);
    await chooseBackup();

    await tap("Replace my journal");
    await settle();

    expect(screen.getByText(/Restored 1 person, .* and 300 photos\./)).toBeVisible();
    expect(services.photos.files.size).toBe(300);
  });

  test("shows what it holds and counts missing photos, before changing anything", async () => {
    const [photo] = await givenPhotos(services, maya, 3);
    await backUp(services);
    await deleteAllData(services);
    services.backupFolders.files.delete(`photos/${photo}.jpg`);

    await chooseBackup();

    expect(screen.getByText(/2 photos\. 1 more photo is missing/)).toBeVisible();
    expect(await countRows(services, "people")).toBe(0);
  });

  test("refuses a wrong folder with the cause", async () => {
    await chooseBackup();

    expect(screen.getByRole("alert", { name: /has no journal\.json/ })).toBeVisible();
  });
});
