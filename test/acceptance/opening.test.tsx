import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { chooseCover } from "@/actions/photos/chooseCover";
import { moveAppTo, openApp, settle, tap } from "../support/app";
import { givenPerson } from "../support/builders";
import { exportCopy } from "../support/journal";
import { givenPhotos } from "../support/photos";
import { createTestServices, fillDisk, select } from "../support/services";

let services;
beforeEach(async () => {
  services = await createTestServices();
});

test("a journal from a newer version asks for an update", async () => {
  await select(services, "pragma user_version = 1000");

  await openApp(services);

  expect(await screen.findByText(/Update the app to open it/)).toBeVisible();
});

test("nothing of the journal shows while the lock setting cannot be read", async () => {
  await givenPerson(services);
  fillDisk(services, /from "settings"/);

  await openApp(services);

  expect(screen.getByText("Your journal could not be opened")).toBeVisible();
  expect(screen.queryByText("Maya")).toBeNull();
});

test("a full phone still opens the journal for reading", async () => {
  await givenPerson(services);
  fillDisk(services, /"scored_on" =/);

  await openApp(services);

  expect(screen.getByText("Maya")).toBeVisible();
});

test("a changed database is rewritten on leaving the app, and not before", async () => {
  await givenPerson(services);
  const vacuum = jest.spyOn(services.db, "vacuum");
  await openApp(services);
  await moveAppTo("inactive");
  expect(vacuum).not.toHaveBeenCalled();

  await moveAppTo("background");

  expect(vacuum).toHaveBeenCalledTimes(1);
});

test("leaving again with nothing changed does not rewrite the database", async () => {
  await givenPerson(services);
  await openApp(services);
  await moveAppTo("background");
  await moveAppTo("active");
  const vacuum = jest.spyOn(services.db, "vacuum");

  await moveAppTo("background");

  expect(vacuum).not.toHaveBeenCalled();
});

test("a link that leads nowhere says so", async () => {
  await openApp(services, { url: "/nowhere" });

  expect(screen.getByText("That link does not lead anywhere in Stillnear.")).toBeVisible();
});

test("a journal that could not be opened on a full phone opens once there is room", async () => {
  await givenPerson(services);
  const freeSpace = fillDisk(services, /user_version/);
  await openApp(services);
  expect(screen.getByText(/storage is full/)).toBeVisible();
  freeSpace();

  await tap("Try again");

  expect(screen.getByText("Maya")).toBeVisible();
});

describe("before the welcome", () => {
  test.each(["/people/new", "/nowhere"])("a launch from %s shows the welcome", async (url) => {
    await openApp(services, { url, firstRun: true });

    expect(screen.getByText("Welcome to Stillnear")).toBeVisible();
  });

  test("a link that arrives while it shows leads on to People, with nothing behind", async () => {
    await openApp(services, { firstRun: true });
    act(() => router.navigate("/people/new"));
    await settle();

    await tap("Begin");
    await tap("Not now");

    expect(screen.getByText("Add someone who matters")).toBeVisible();
    expect(router.canGoBack()).toBe(false);
  });

  test("a backup from another phone can be restored", async () => {
    const oldPhone = await createTestServices();
    await givenPerson(oldPhone);
    await exportCopy(oldPhone);
    for (const [path, file] of oldPhone.backupFolders.files)
      services.backupFolders.files.set(path, file);
    await openApp(services, { firstRun: true });

    for (const button of [
      "Restore a backup",
      "Choose the folder",
      "Restore this backup",
      "Done",
      "Not now",
    ])
      await tap(button);

    expect(screen.getByText("Maya")).toBeVisible();
  });
});

test("a backup can be reached when the People tab cannot be drawn", async () => {
  jest.spyOn(console, "error").mockImplementation(() => {});
  const [photo] = await givenPhotos(services, await givenPerson(services), 1);
  await chooseCover(services, photo);
  services.photos.uriOf = () => {
    throw new Error("broken");
  };
  await openApp(services);
  expect(screen.getByText("Something went wrong")).toBeVisible();

  await tap("Settings", "tab");
  await tap(/Save a backup/);

  expect(screen.getByRole("heading", { name: "Save a backup" })).toBeVisible();
});
