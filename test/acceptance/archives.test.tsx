import { screen } from "@testing-library/react-native";
import { openApp, tap, type, wait } from "../support/app";
import { givenArchive } from "../support/archives";
import { profileOf } from "../support/builders";
import { givenTomas, tapThrough } from "../support/farewell";
import { countRows, createTestServices } from "../support/services";

let services, tomas;
beforeEach(async () => {
  services = await createTestServices({ now: "2027-03-10T12:00" });
  ({ tomas } = await givenTomas(services));
});

const openTomas = () => openApp(services, { url: `/people/${tomas}` });

describe.each([
  ["step by step", Array(5).fill("Continue")],
  ["the shortest way", ["Finish now"]],
])("an archive made %s", (_way, buttons) => {
  beforeEach(async () => {
    await openTomas();
    await tap("Create farewell archive");
    await type("Title", "The garden years");
    await tapThrough(...buttons, "Save archive");
  });

  test("moves him to farewell, which cancels his reminder", async () => {
    expect(await profileOf(services, tomas)).toMatchObject({
      stage: "farewell",
      reminder: { state: "cancelled" },
    });
  });

  test("lists his photos", () => {
    expect(screen.getAllByRole("button", { name: /^Photo \d/ })).toHaveLength(2);
  });

  test("lists every item under its tracker's title", () => {
    const lines = screen.getAllByText(/^(To tell him|Thank you|Sorry)$/);

    expect(lines.map(({ props }) => props.children)).toEqual([
      "To tell him",
      "Thank you",
      "To tell him",
      "Sorry",
    ]);
  });

  test("still plays after he is deleted", async () => {
    await tapThrough("Back", "Edit person", "Delete person");

    await tap("Archives", "tab");
    await tapThrough(/Tomas · March 10, 2027/, "Play slideshow");
    await wait(5000);

    expect(await countRows(services, "people")).toBe(0);
    expect(screen.getByText("2 of 2")).toBeVisible();
  });
});

describe("an archive with no person", () => {
  beforeEach(async () => {
    await openApp(services, { url: "/archives" });
    await tap("New archive");
  });

  test("needs a title", async () => {
    await tapThrough("Continue", "Finish now");

    expect(screen.getByRole("alert", { name: "Give the archive a title." })).toBeVisible();
  });

  test("needs nothing else, and leaves its empty parts out", async () => {
    await type("Title", "The old house");

    await tapThrough("Finish now", "Save archive");

    expect(screen.getAllByRole("heading").map(({ props }) => props.children)).toEqual([
      "The old house",
    ]);
  });

  test("leaves no draft behind if nothing was entered", async () => {
    await tap("Leave for now");

    expect(screen.getByText("A place for farewells")).toBeVisible();
  });
});

describe("a person's finished archive", () => {
  beforeEach(async () => {
    await givenArchive(services, { personId: tomas });
    await openTomas();
  });

  test("leaves him with no score and no days since", async () => {
    await tap("Back");

    expect(screen.getByRole("button", { name: "Tomas, Farewell, In memory" })).toBeVisible();
  });

  test("stays when he comes back from farewell, and reminders restart", async () => {
    await tap("Change stage");
    await tap("Steady", "radio");

    expect(screen.getByText("The garden years")).toBeVisible();
    expect(services.reminders.pending()).toMatchObject([{ dueAt: new Date("2027-04-09T12:00") }]);
  });

  test("can be deleted, which leaves him and his photos alone", async () => {
    await tapThrough(/The garden years/, "Edit archive", "Delete archive");

    expect(screen.queryByText("The garden years")).toBeNull();
    expect(screen.getByText("Farewell")).toBeVisible();
    expect(services.photos.files.size).toBe(2);
  });

  test("opens its cover full screen", async () => {
    await tapThrough(/The garden years/, "Cover photo");

    expect(screen.getByText("1 of 2")).toBeVisible();
  });

  test("shows no title once it is covered", async () => {
    await tap(/The garden years/);
    await tap("Keep it covered", "switch");

    await tap("Back");

    expect(screen.getByRole("button", { name: /Kept covered/ })).not.toHaveTextContent(/Tomas/);
    expect(screen.queryByText("The garden years")).toBeNull();
  });
});
