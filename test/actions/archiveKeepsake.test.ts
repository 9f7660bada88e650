import {
  addMoment,
  chooseMoment,
  editMoment,
  removeMoment,
} from "@/actions/archives/archiveMoments";
import { changeKeyDates } from "@/actions/archives/changeKeyDates";
import { closeItem } from "@/actions/archives/closeItem";
import { coverArchive } from "@/actions/archives/coverArchive";
import { deleteContact } from "@/actions/contacts/deleteContact";
import { deleteAllData } from "@/actions/settings/deleteAllData";
import { editItem } from "@/actions/trackers/editItem";
import { letItemGo } from "@/actions/trackers/letItemGo";
import { savePrivateNote } from "@/actions/trackers/privateNote";
import { tickItem } from "@/actions/trackers/tickItem";
import { archiveOf, givenArchive, givenNote, momentsOf, momentTextsOf } from "../support/archives";
import { givenPerson } from "../support/builders";
import { backUp, restore } from "../support/journal";
import { createTestServices, select } from "../support/services";
import { givenTracker, trackerOf } from "../support/trackers";

const SORRY = { tracker: 0, item: 1 };
const SAID = { kind: "said", on: "2027-03-09" };
const PIER = { date: "1994", text: "The pier" };

let services, tomas, tracker, chips, scan, id;
beforeEach(async () => {
  services = await createTestServices({ now: "2027-03-10T12:00" });
  tomas = await givenPerson(services, { name: "Tomas" });
  chips = await givenNote(services, tomas, "Chips", { daysAgo: 24, kind: "visit" });
  scan = await givenNote(services, tomas, "The scan", { warmth: 3 });
  tracker = await givenTracker(services, {
    personId: tomas,
    items: ["Thank you", "Sorry", "Why Leeds?", "The flat"],
  });
  await tickItem(services, tracker.itemIds[0], true);
  await letItemGo(services, tracker.itemIds[3]);
  await editItem(services, tracker.itemIds[3], { letGoReason: "Too late" });
  await savePrivateNote(services, tracker.itemIds[3], "Gently");
  id = await givenArchive(services, { personId: tomas });
});

const itemsOf = async (archiveId) =>
  (await archiveOf(services, archiveId)).trackerSnapshot[0].items;
const closingsOf = async (archiveId) => (await itemsOf(archiveId)).map(({ closing }) => closing);

describe("a moment", () => {
  test("keeps its contact's day and kind", async () => {
    expect(await momentsOf(services, id)).toMatchObject([{ date: "2027-02-14", kind: "visit" }]);
  });

  test("outlives its contact", async () => {
    await deleteContact(services, chips);

    expect(await momentTextsOf(services, id)).toEqual(["Chips"]);
  });

  test("can be taken from the journal later", async () => {
    await chooseMoment(services, id, scan, true);

    expect(await momentTextsOf(services, id)).toEqual(["Chips", "The scan"]);
  });

  test("can be unticked in one archive and stay in another", async () => {
    const other = await givenArchive(services, { personId: tomas });

    await chooseMoment(services, id, chips, false);

    expect(await momentTextsOf(services, id)).toEqual([]);
    expect(await momentTextsOf(services, other)).toEqual(["Chips"]);
  });

  test("is edited alone, leaving the contact's note", async () => {
    const [moment] = await momentsOf(services, id);
    await addMoment(services, id, PIER);

    await editMoment(services, moment.id, { date: "2027-02-15", text: "A whole bag" });

    expect(await momentTextsOf(services, id)).toEqual(["The pier", "A whole bag"]);
    expect(await select(services, "select note from interactions where id = ?", chips)).toEqual([
      ["Chips"],
    ]);
  });

  test("is removed alone", async () => {
    const [moment] = await momentsOf(services, id);
    await addMoment(services, id, PIER);

    await removeMoment(services, moment.id);

    expect(await momentTextsOf(services, id)).toEqual(["The pier"]);
  });

  test.each([
    [{ text: " " }, "Write what you remember."],
    [{ date: "94" }, "a year with four digits"],
    [{ date: "2027-02-30" }, "Choose a date"],
    [{ date: "۱۳۷۳" }, "Enter the Gregorian year"],
    [{ date: "2028" }, "still to come"],
    [{ date: "2027-03-11" }, "still to come"],
  ])("with %j is refused", async (fault, message) => {
    await expect(addMoment(services, id, { ...PIER, ...fault })).rejects.toThrow(message);
  });
});

test("the snapshot has an item's private note, and that it was let go", async () => {
  expect((await itemsOf(id))[3]).toMatchObject({
    privateNote: "Gently",
    letGo: { on: "2027-03-10", why: "Too late" },
  });
});

describe("a closing", () => {
  test("goes on one item of one archive", async () => {
    const other = await givenArchive(services, { personId: tomas });

    await closeItem(services, id, SORRY, SAID);

    expect(await closingsOf(id)).toEqual([undefined, SAID, undefined, undefined]);
    expect((await closingsOf(other)).filter(Boolean)).toEqual([]);
  });

  test("leaves the tracker as it was", async () => {
    const before = await trackerOf(services, tracker.id);

    await closeItem(services, id, SORRY, SAID);

    expect(await trackerOf(services, tracker.id)).toEqual(before);
  });

  test("can be undone", async () => {
    const before = await itemsOf(id);
    await closeItem(services, id, SORRY, SAID);

    await closeItem(services, id, SORRY, null);

    expect(await itemsOf(id)).toEqual(before);
  });

  test.each([
    ["an item that was done", { tracker: 0, item: 0 }, SAID, "settled before the farewell"],
    ["an item that is not there", { tracker: 1, item: 0 }, SAID, "no longer in your journal"],
    ["tomorrow", SORRY, { ...SAID, on: "2027-03-11" }, "today or an earlier day"],
  ])("is refused for %s", async (_case, place, closing, message) => {
    await expect(closeItem(services, id, place, closing)).rejects.toThrow(message);
  });
});

test("moments, closings, days to remember and covering come back from a backup", async () => {
  await addMoment(services, id, PIER);
  await closeItem(services, id, SORRY, SAID);
  await coverArchive(services, id, true);
  await changeKeyDates(services, id, {
    add: { label: "Died", date: "2027-03-01", isRemembered: true },
  });
  const before = [await archiveOf(services, id), await momentsOf(services, id)];
  await backUp(services);
  await deleteAllData(services);

  await restore(services);

  expect([await archiveOf(services, id), await momentsOf(services, id)]).toEqual(before);
});
