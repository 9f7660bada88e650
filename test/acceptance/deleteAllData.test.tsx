import { screen } from "@testing-library/react-native";
import { openApp, tap, type } from "../support/app";
import { holdFile } from "../support/damage";
import { givenFullJournal } from "../support/journal";
import { createTestServices } from "../support/services";

let services;
beforeEach(async () => {
  services = await createTestServices();
  await givenFullJournal(services);
  await openApp(services);
  await tap("Settings", "tab");
  await tap("Delete all data");
});

const never = () => new Promise(() => {});

async function deleteEverything() {
  await type("Type DELETE to confirm", "DELETE");
  await tap("Delete everything");
}

test("it waits for the word", async () => {
  await type("Type DELETE to confirm", "DELET");

  expect(screen.getByRole("button", { name: "Delete everything" })).toBeDisabled();
});

test.each([
  ["People", "Add someone who matters"],
  ["Reports", "Log a few contacts to see patterns"],
  ["Trackers", "Nothing waiting yet"],
  ["Archives", "A place for farewells"],
])("it empties the photo folder and the %s tab", async (tab, emptyState) => {
  await deleteEverything();

  await tap(tab, "tab");

  expect(screen.getByText(emptyState)).toBeVisible();
  expect(await services.photos.list()).toEqual([]);
});

test("no old row is drawn while People is read again", async () => {
  await deleteEverything();
  services.db.read = never;

  await tap("People", "tab");

  expect(screen.queryByText("Maya")).toBeNull();
});

describe("while it works", () => {
  beforeEach(async () => {
    jest.clearAllMocks();
    services.db.vacuum = never;
    await deleteEverything();
  });

  test("it says so, and Back waits", async () => {
    await tap("Back");

    expect(screen.getByText("Deleting everything")).toBeVisible();
  });

  test("the screen stays on", () => {
    expect(services.device.keepAwake).toHaveBeenCalledTimes(1);
    expect(services.device.allowSleep).not.toHaveBeenCalled();
  });
});

describe("with a photo that refuses to go", () => {
  let letGo;
  beforeEach(async () => {
    letGo = holdFile(services, (await services.photos.list())[0]);
    await deleteEverything();
  });

  test("it does not say that all has been deleted", () => {
    expect(screen.getByText("Some files are still on this phone")).toBeVisible();
    expect(screen.queryByText("All data has been deleted")).toBeNull();
  });

  test("it can be tried again", async () => {
    letGo();

    await tap("Try again");

    expect(screen.getByRole("alert", { name: "All data has been deleted" })).toBeVisible();
  });
});
