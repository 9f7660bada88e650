import { addMoment } from "@/actions/archives/archiveMoments";
import { addArchiveNote } from "@/actions/archives/archiveNotes";
import { changeKeyDates } from "@/actions/archives/changeKeyDates";
import { coverArchive } from "@/actions/archives/coverArchive";
import { saveArchiveWords } from "@/actions/archives/saveArchiveWords";
import { deletePerson } from "@/actions/people/deletePerson";
import { editPhoto } from "@/actions/photos/editPhoto";
import { editItem } from "@/actions/trackers/editItem";
import { letOpenItemsGo } from "@/actions/trackers/letOpenItemsGo";
import { savePrivateNote } from "@/actions/trackers/privateNote";
import { tickItem } from "@/actions/trackers/tickItem";
import { givenArchive, givenDraft } from "../support/archives";
import { givenPerson } from "../support/builders";
import { givenPhotos } from "../support/photos";
import { hitsFor, search } from "../support/search";
import { createTestServices, select } from "../support/services";
import { givenTracker } from "../support/trackers";

let services, the;
beforeEach(async () => {
  services = await createTestServices();
  const tomas = await givenPerson(services, {
    name: "Tomas",
    notes: "Keeps bees",
    phone: "01632 960204",
  });
  const { id: tracker, itemIds } = await givenTracker(services, {
    personId: tomas,
    title: "Unsaid",
    items: ["Thanks", "Sorry"],
  });
  const [thanks, sorry] = itemIds;
  await tickItem(services, thanks, true);
  await editItem(services, thanks, { outcome: "He laughed" });
  await savePrivateNote(services, sorry, "Start with the soup");
  await letOpenItemsGo(services, tracker, "It stopped mattering");
  the = { tomas, tracker, thanks, sorry, photo: await givenCaption(tomas, "person", "The pier") };
});

async function givenCaption(ownerId, ownerType, caption) {
  const [id] = await givenPhotos(services, ownerId, 1, ownerType);
  await editPhoto(services, id, { caption, takenAt: null });
  return id;
}

test.each([
  ["bees", "personNotes", "tomas"],
  ["960204", "personNotes", "tomas"],
  ["unsaid", "trackers", "tracker"],
  ["thanks", "items", "thanks"],
  ["laughed", "items", "thanks"],
  ["soup", "items", "sorry"],
  ["mattering", "items", "sorry"],
  ["pier", "photos", "photo"],
])("“%s” is found in %s, and opens %s", async (typed, source, place) => {
  expect(await hitsFor(services, typed)).toMatchObject([
    { source, whose: "Tomas", placeId: the[place] },
  ]);
});

test("an item of a tracker with no person shows under the tracker's title", async () => {
  await givenTracker(services, { title: "This year", items: ["Sail"] });

  expect(await hitsFor(services, "sail")).toMatchObject([{ whose: "", holder: "This year" }]);
});

test("a draft's letter opens as a draft", async () => {
  await givenDraft(services, the.tomas, { letter: "Dear friend" });

  expect(await hitsFor(services, "dear", { showsResting: true })).toMatchObject([
    { isDraft: true },
  ]);
});

test("an edit that waits beside a finished letter is found", async () => {
  const archive = await givenArchive(services, { letter: "Dear friend" });
  const edit = { title: "Years", personName: "Rose", reason: "died", letter: "The orchard" };
  await saveArchiveWords(services, archive, edit, "letter");

  expect(await hitsFor(services, "orchard", { showsResting: true })).toMatchObject([
    { placeId: archive, excerpt: "The [orchard]" },
  ]);
});

describe("an archive whose person has been deleted", () => {
  const WORDS = [
    ["tomas", "archives", "archive"],
    ["garden", "archives", "archive"],
    ["dear", "archives", "archive"],
    ["bike", "archiveMoments", "moment"],
    ["dreamt", "archiveNotes", "note"],
    ["married", "keyDates", "archive"],
    ["thanks", "snapshots", "archive"],
    ["laughed", "snapshots", "archive"],
    ["soup", "snapshots", "archive"],
    ["mattering", "snapshots", "archive"],
    ["headstone", "archivePhotos", "photo"],
  ];

  beforeEach(async () => {
    const archive = await givenArchive(services, { personId: the.tomas, letter: "Dear friend" });
    await addMoment(services, archive, { date: "1994", text: "He ran beside the bike" });
    await addArchiveNote(services, archive, { date: "2027-03-01", text: "I dreamt of him" });
    await changeKeyDates(services, archive, { add: { label: "Married", date: "1978" } });
    const photo = await givenCaption(archive, "archive", "The headstone");
    const [[note]] = await select(services, "select id from archive_notes");
    const [[moment]] = await select(services, "select id from archive_moments where date = '1994'");
    await deletePerson(services, the.tomas);
    the = { archive, photo, note, moment };
  });

  test.each(WORDS)("has “%s” in %s, which opens the %s", async (typed, source, place) => {
    expect(await hitsFor(services, typed, { showsResting: true })).toMatchObject([
      { source, whose: "Tomas", placeId: the[place] },
    ]);
  });

  test("waits behind the row", async () => {
    for (const [typed] of WORDS) {
      expect(await search(services, typed)).toMatchObject({ sections: [], hasResting: true });
    }
  });

  test("is skipped whole while it is covered", async () => {
    await coverArchive(services, the.archive, true);

    for (const [typed] of WORDS) {
      expect(await search(services, typed)).toMatchObject({ sections: [], hasResting: false });
    }
  });

  test("is not found by the names of its stored fields", async () => {
    expect(await search(services, "outcome")).toMatchObject({ hasResting: false });
  });
});
