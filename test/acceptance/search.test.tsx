import { screen } from "@testing-library/react-native";
import { logContact } from "@/actions/contacts/logContact";
import { openApp, tap, type } from "../support/app";
import { givenArchive } from "../support/archives";
import { aContact, givenPerson } from "../support/builders";
import { createTestServices } from "../support/services";

const FIELD = "A name, or a few words";

let services;
beforeEach(async () => {
  services = await createTestServices();
  const amara = await givenPerson(services, { name: "Amara" });
  await logContact(services, amara, aContact({ note: "Her mother’s surgery" }));
  await givenArchive(services, { letter: "Dear Tomas" });
  await openApp(services);
  await tap("Search");
});

test("a hit says whose it is, and opens its place", async () => {
  await type(FIELD, "surgery");

  await tap("Amara");

  expect(screen.getByLabelText("Note")).toHaveDisplayValue("Her mother’s surgery");
});

test("the results follow an edit that was made from them", async () => {
  await type(FIELD, "surgery");
  await tap("Her mother’s surgery");
  await type("Note", "Her father’s operation");
  await tap("Save");

  await type(FIELD, "operation");

  expect(screen.getByText("Her father’s operation")).toBeVisible();
});

test("an archive shows only once its row is opened", async () => {
  await type(FIELD, "dear");
  expect(screen.queryByText(/Tomas/)).toBeNull();

  await tap("Show results at rest");

  expect(screen.getByText(/Dear Tomas/)).toBeVisible();
});

test("says when nothing is found", async () => {
  await type(FIELD, "zebra");

  expect(screen.getByText("Nothing found")).toBeVisible();
});

test("typing goes on, over the last results, while the journal does not answer", async () => {
  await type(FIELD, "surg");
  services.db.read = () => new Promise(() => {});

  await type(FIELD, "surgery");

  expect(screen.getByLabelText(FIELD)).toHaveDisplayValue("surgery");
  expect(screen.getByText("Her mother’s surgery")).toBeVisible();
});
