import { act, screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import { logContact } from "@/actions/contacts/logContact";
import { replacePersonCover } from "@/actions/photos/replacePersonCover";
import { tickItem } from "@/actions/trackers/tickItem";
import { readPersonPage } from "../../dev/bench/screenReads";
import { doubleTap, openApp, settle, tap, type } from "../support/app";
import { givenArchive, givenDraft } from "../support/archives";
import { aContact, givenPerson, profileOf } from "../support/builders";
import { givenPhotos, somePicked } from "../support/photos";
import { countRows, countStatements, createTestServices, select } from "../support/services";
import { givenTracker } from "../support/trackers";

let services;
beforeEach(async () => {
  services = await createTestServices({ now: "2027-03-10T12:00" });
});

const openPageOf = (id) => openApp(services, { url: `/people/${id}` });

async function openMaya(details) {
  const maya = await givenPerson(services, details);
  await openPageOf(maya);
  return maya;
}

/** These texts, in the order in which the page shows them. */
const inPageOrder = (texts) =>
  screen.getAllByText(new RegExp(`^(${texts.join("|")})$`)).map(({ props }) => props.children);

describe("the page", () => {
  test("has the timeline after the header, and the farewell last", async () => {
    await openMaya({ contactsAgo: [2] });

    const parts = ["Log contact", "Timeline", "Photos", "Trackers", "Create farewell archive"];
    expect(inPageOrder(parts)).toEqual(parts);
  });

  test.each([
    ["in farewell leads with their archive", (personId) => givenArchive(services, { personId })],
    [
      "whose farewell is being written leads with the draft",
      (personId) => givenDraft(services, personId),
    ],
  ])("of someone %s", async (_result, givenFarewell) => {
    const maya = await givenPerson(services);
    await givenFarewell(maya);

    await openPageOf(maya);

    const parts = ["The garden years", "Log contact"];
    expect(inPageOrder(parts)).toEqual(parts);
  });

  test("opens the report from the score", async () => {
    const maya = await openMaya();

    await tap("Score 0");

    expect(screen).toHavePathname(`/people/${maya}/report`);
  });

  test("opens the cover from the face", async () => {
    const maya = await givenPerson(services);
    await replacePersonCover(services, maya, somePicked(1)[0]);
    await openPageOf(maya);

    await tap("Cover photo");

    expect(screen).toHavePathname(`/photos/${(await profileOf(services, maya)).coverPhotoId}`);
  });

  test("says on the day that it is their birthday", async () => {
    await openMaya({ birthday: "1991-03-10" });

    expect(screen.getByText("Birthday today, turning 36")).toBeVisible();
  });
});

describe("on a narrow phone with the largest text", () => {
  const usual = Dimensions.get("window");
  beforeAll(() => Dimensions.set({ window: { ...usual, width: 320, fontScale: 2 } }));
  afterAll(() => Dimensions.set({ window: usual }));

  test("the overline keeps to the relationship", async () => {
    await openMaya({ type: "colleague" });

    expect(screen.getByText("Colleague")).toBeVisible();
  });

  test("the header still says when the last contact was", async () => {
    await openMaya({ contactsAgo: [1] });

    expect(screen.getByText("Last contact yesterday")).toBeVisible();
  });

  test("reminders can still be resumed", async () => {
    const maya = await openMaya();
    await tap("Change stage");
    await tap("Take some space", "switch");

    await tap("Resume reminders");

    expect(await profileOf(services, maya)).toMatchObject({ rest: null });
  });
});

describe("a phone number", () => {
  test("typed in the editor adds Call, which hands over and logs nothing", async () => {
    await openMaya();
    expect(screen.queryByRole("button", { name: "Call" })).toBeNull();
    await tap("Edit person");
    await type("Phone number", "+44 20 7946 0123");
    await tap("Save");
    await tap(/^Maya,/);

    await tap("Call");

    expect(services.device.openUrl).toHaveBeenCalledWith("tel:+442079460123");
    expect(await countRows(services, "interactions")).toBe(0);
  });

  test("adds Message, which leaves Log contact ready with that kind", async () => {
    await openMaya({ phone: "01632 960204" });

    await tap("Message");
    await tap("Save");

    expect(await select(services, "select kind from interactions")).toEqual([["message"]]);
  });

  test("that no app takes says so, and stays on the page", async () => {
    services.device.openUrl.mockRejectedValue(new Error("Unable to open URL"));
    await openMaya({ phone: "01632 960204" });

    await tap("Call");

    expect(screen.getByRole("alert", { name: "The call was not started." })).toBeVisible();
    expect(screen.getByRole("heading", { name: "Maya" })).toBeVisible();
  });
});

describe("Change stage", () => {
  test("shows and records the new stage", async () => {
    await openMaya();

    await tap("Change stage");
    await tap("Drifting", "radio");

    expect(screen.getByText("Drifting")).toBeVisible();
    expect(await select(services, "select from_stage, to_stage from stage_changes")).toEqual([
      ["active", "drifting"],
    ]);
  });

  test("tapped twice only opens the chooser", async () => {
    await openMaya({ stage: "distant" });

    await doubleTap("Change stage", "button", ["Active", "radio"]);

    expect(screen.getByRole("radio", { name: "Distant" })).toBeChecked();
  });

  test("takes some space, of which the list says only that reminders are paused", async () => {
    await openMaya({ contactsAgo: [40] });

    await tap("Change stage");
    await tap("Take some space", "switch");

    expect(screen.getByText("You are taking some space")).toBeVisible();
    await tap("Back");
    expect(
      screen.getByRole("button", { name: "Maya, Active, 40 days ago, Reminders paused, score 50" }),
    ).toBeVisible();
  });

  test("ends the space again", async () => {
    await openMaya({ contactsAgo: [40] });
    await tap("Change stage");
    await tap("Take some space", "switch");

    await tap("Change stage");
    await tap("Take some space", "switch");

    expect(screen.getByText("Friday, April 9")).toBeVisible();
  });
});

describe("the editor", () => {
  test("returns to the list, which shows the change", async () => {
    await openMaya();
    await tap("Edit person");

    await type("Name", "Maja");
    await tap("Save");

    expect(screen.getByRole("button", { name: /^Maja, Active/ })).toBeVisible();
  });

  test("opened above someone else's form saves, and returns to that form", async () => {
    const bo = await givenPerson(services, { name: "Bo" });
    await openPageOf(await givenPerson(services, { name: "Ana" }));
    await tap("Log contact");
    await type("Note", "Long walk");
    act(() => services.reminders.respond({ personId: bo, choice: "open" }));
    await settle();
    await tap("Edit person");

    await type("Name", "Bodil");
    await tap("Save");

    expect(await profileOf(services, bo)).toMatchObject({ name: "Bodil" });
    expect(screen.getByLabelText("Note")).toHaveDisplayValue("Long walk");
    expect(services.device.confirm).not.toHaveBeenCalled();
  });

  test("saves a new cover", async () => {
    jest.spyOn(services.photoLibrary, "pick").mockResolvedValue(somePicked(1));
    const maya = await openMaya();
    await tap("Edit person");

    await tap("Choose a cover photo");
    await tap("Save");

    const { coverPath } = await profileOf(services, maya);
    expect([...services.photos.files.keys()]).toEqual([coverPath]);
  });

  test("says that a new interval redraws the chart", async () => {
    await openMaya({ contactsAgo: [40] });
    await tap("Edit person");
    expect(screen.queryByText(/redraws their whole chart/)).toBeNull();

    await tap("Week", "radio");

    expect(screen.getByText(/redraws their whole chart/)).toBeVisible();
  });
});

describe("deleting", () => {
  test("returns to the list without her", async () => {
    await openMaya();
    await tap("Edit person");

    await tap("Delete person");

    expect(screen.getByText("Add someone who matters")).toBeVisible();
  });

  test("does nothing unless it is confirmed", async () => {
    services.device.confirm.mockResolvedValue(false);
    await openMaya();
    await tap("Edit person");

    await tap("Delete person");

    expect(await countRows(services, "people")).toBe(1);
  });

  test("first counts what no archive holds, without quoting the journal", async () => {
    const maya = await givenPerson(services);
    await givenPhotos(services, maya, 1);
    await givenArchive(services, { personId: maya });
    await givenPhotos(services, maya, 2);
    await logContact(services, maya, aContact({ note: "Long walk" }));
    await openApp(services, { url: `/people/${maya}/edit` });

    await tap("Delete person");

    const question = JSON.stringify(services.device.confirm.mock.calls);
    expect(question).toContain("2 photos and 1 note that no archive holds");
    expect(question).not.toMatch(/Maya|Long walk|garden/);
  });
});

test("a tick on the page runs as many statements as the benchmark times", async () => {
  const maya = await givenPerson(services);
  const { itemIds } = await givenTracker(services, { personId: maya, items: ["A", "B", "C"] });
  await openPageOf(maya);

  const onThePage = await countStatements(services, () => tap("A", "checkbox"));
  const inTheBenchmark = await countStatements(services, async () => {
    await tickItem(services, itemIds[1], true);
    await readPersonPage(services, maya);
  });

  expect(onThePage).toBe(inTheBenchmark);
});
