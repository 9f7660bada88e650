import { screen } from "@testing-library/react-native";
import { openApp, tap, wait } from "../support/app";
import { givenArchive } from "../support/archives";
import { givenPerson } from "../support/builders";
import { createTestServices } from "../support/services";
import { givenTracker } from "../support/trackers";

// A part that arrived late would move the controls beneath it from under a finger.

const STATEMENT_MS = 50;

let services;
beforeEach(async () => {
  services = await createTestServices();
});

function slowDownStorage() {
  const { runQuery } = services.driver;
  services.driver.runQuery = async (sql, values) => {
    await new Promise((resolve) => setTimeout(resolve, STATEMENT_MS));
    return runQuery(sql, values);
  };
}

async function waitUntilJustShown(name) {
  for (let round = 0; round < 100 && !screen.queryByRole("button", { name }); round += 1)
    await wait(STATEMENT_MS / 2);
  expect(screen.getByRole("button", { name })).toBeVisible();
}

test("the list's rows arrive together with the offer above them", async () => {
  await givenPerson(services, { birthday: "--03-14" });
  await openApp(services, { url: "/reports" });
  slowDownStorage();

  await tap("People", "tab");
  await waitUntilJustShown(/^Maya,/);

  expect(screen.getByText("Would you like birthday notices?")).toBeVisible();
});

test("a person's header arrives together with the sections beneath it", async () => {
  await givenPerson(services, { contactsAgo: [70] });
  await openApp(services);
  slowDownStorage();

  await tap(/^Maya,/);
  await waitUntilJustShown("Log contact");

  expect(screen.queryAllByLabelText("Loading")).toHaveLength(0);
  expect(screen.getByText("Move Maya to Drifting?")).toBeVisible();
});

test("in farewell, the header arrives together with the archive above it", async () => {
  const maya = await givenPerson(services);
  await givenArchive(services, { personId: maya, title: "The garden years" });
  await openApp(services);
  slowDownStorage();

  await tap(/^Maya,/);
  await waitUntilJustShown("Log contact");

  expect(screen.getByText("The garden years")).toBeVisible();
});

test("Log contact arrives together with the items to tick", async () => {
  const maya = await givenPerson(services);
  await givenTracker(services, { personId: maya, items: ["Thank her"] });
  await openApp(services, { url: `/people/${maya}` });
  slowDownStorage();

  await tap("Log contact");
  await waitUntilJustShown("Save");

  expect(screen.getByText("Did you say or share any of these?")).toBeVisible();
});
