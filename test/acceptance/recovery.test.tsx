import { screen } from "@testing-library/react-native";
import { startNewJournal } from "@/actions/recovery/startNewJournal";
import { finishWelcome } from "@/actions/settings/finishWelcome";
import { moveAppTo, openApp, tap } from "../support/app";
import { givenPerson } from "../support/builders";
import { damageFile, damageTable, emptied } from "../support/damage";
import { exportCopy } from "../support/journal";
import { givenPhotos } from "../support/photos";
import { createTestServices, fillDisk } from "../support/services";
import { givenTracker } from "../support/trackers";

let services, authenticate;
beforeEach(async () => {
  services = await createTestServices();
  await finishWelcome(services);
  const maya = await givenPerson(services);
  await givenPhotos(services, maya, 2);
  await givenTracker(services, { personId: maya });
  await exportCopy(services);
  authenticate = jest.spyOn(services.authenticator, "authenticate");
});

const damageNotice = () => screen.getByText("Your journal is damaged");

test("damage that shows in the middle of use is named", async () => {
  await openApp(services);
  await damageTable(services, "trackers");

  await tap("Trackers", "tab");

  expect(damageNotice()).toBeVisible();
});

test("a new journal opens on People, whichever screen met the damage", async () => {
  await openApp(services);
  await damageTable(services, "trackers");
  await tap(/^Maya,/);

  await tap("Start a new journal");

  expect(screen.getByText("Add someone who matters")).toBeVisible();
});

describe("a journal that is damaged at launch", () => {
  let soundFile;
  beforeEach(async () => {
    soundFile = services.driver.exportBytes();
    damageFile(services, emptied);
    await openApp(services, { firstRun: true });
  });

  async function chooseBackup() {
    await tap("Restore a backup");
    await tap("Choose the folder");
  }

  test("says so when trying again does not help", async () => {
    await tap("Try again");

    expect(screen.getByRole("alert", { name: "Your journal still cannot be read." })).toBeVisible();
  });

  test("opens on trying again, once its file can be read", async () => {
    services.driver.replaceBytes(soundFile);

    await tap("Try again");

    expect(screen.getByText("Maya")).toBeVisible();
  });

  test.each(["Restore a backup", "Start a new journal"])(
    "“%s” needs authentication",
    async (way) => {
      authenticate.mockResolvedValue(false);

      await tap(way);

      expect(damageNotice()).toBeVisible();
      expect(await services.setAside.list()).toEqual([]);
    },
  );

  test("is not set aside for a new journal that is not confirmed", async () => {
    services.device.confirm.mockResolvedValue(false);

    await tap("Start a new journal");

    expect(await services.setAside.list()).toEqual([]);
  });

  test("is not set aside by looking at a backup and going back", async () => {
    await chooseBackup();

    await tap("Back");

    expect(damageNotice()).toBeVisible();
    expect(services.photos.files.size).toBe(2);
  });

  test("comes back from a backup", async () => {
    await chooseBackup();

    await tap("Restore this backup");
    await tap("Done");

    expect(screen.getByText("Maya")).toBeVisible();
    expect(services.photos.files.size).toBe(2);
  });

  test("is set aside once, though the restore takes two tries", async () => {
    await chooseBackup();
    const freeSpace = fillDisk(services, /into "people"/);
    await tap("Restore this backup");
    freeSpace();

    await tap("Choose the folder");
    await tap("Restore this backup");

    expect(await services.setAside.list()).toHaveLength(1);
  });

  test("locks a restore that is left half way", async () => {
    await chooseBackup();

    await moveAppTo("background");

    expect(screen.getByText("Stillnear is locked")).toBeVisible();
  });

  test("gives way to a new journal that has the lock on, after one prompt", async () => {
    await tap("Start a new journal");

    await tap("Settings", "tab");

    expect(screen.getByRole("switch", { name: "App lock" })).toBeChecked();
    expect(authenticate).toHaveBeenCalledTimes(1);
  });

  test("gives way to a new journal that says that the lock is on", async () => {
    await tap("Start a new journal");

    expect(screen.getByRole("alert", { name: /App lock is now on/ })).toBeVisible();
  });
});

describe("the damaged files in Settings", () => {
  beforeEach(async () => {
    await startNewJournal(services);
    await givenPhotos(services, await givenPerson(services, { name: "Jonas" }), 1);
    await openApp(services, { url: "/settings" });
    await tap("Damaged files");
  });

  test("are counted", () => {
    expect(screen.getByText("1 journal and 2 photos")).toBeVisible();
  });

  test("can be exported", async () => {
    await tap("Export as a readable copy");

    expect(services.backupFolders.files.has("journal.db")).toBe(true);
  });

  test("can be deleted, which leaves the new journal's photo", async () => {
    await tap("Delete damaged journal");

    expect(screen.queryByText("Damaged files")).toBeNull();
    expect([await services.setAside.list(), services.photos.files.size]).toEqual([[], 1]);
  });
});
