import { array, assert, asyncProperty, constantFrom, nat, record } from "fast-check";
import { changeKeyDates } from "@/actions/archives/changeKeyDates";
import { closeWriter } from "@/actions/archives/closeWriter";
import { deleteArchive } from "@/actions/archives/deleteArchive";
import { finishArchive } from "@/actions/archives/finishArchive";
import { includePhotos } from "@/actions/archives/includePhotos";
import { saveArchiveWords } from "@/actions/archives/saveArchiveWords";
import { startArchive } from "@/actions/archives/startArchive";
import { logContact } from "@/actions/contacts/logContact";
import { deletePerson } from "@/actions/people/deletePerson";
import { editPerson } from "@/actions/people/editPerson";
import { removePhoto } from "@/actions/photos/removePhoto";
import { deleteTracker } from "@/actions/trackers/deleteTracker";
import { listFilesInUse, listPhotos } from "@/db/photos";
import { readPersonReport } from "@/db/reports";
import { archiveOf, givenArchive, givenDraft, someWords } from "../support/archives";
import { aContact, aPerson, givenPerson, launch, profileOf } from "../support/builders";
import { givenPhotos } from "../support/photos";
import { createTestServices, select } from "../support/services";
import { givenTracker } from "../support/trackers";

let services, tomas;
beforeEach(async () => {
  services = await createTestServices({ now: "2027-03-10T12:00" });
  tomas = await givenPerson(services, { name: "Tomas", contactsAgo: [0], birthday: "--03-20" });
});

describe("a draft", () => {
  let draft;
  beforeEach(async () => {
    draft = await givenDraft(services, tomas);
  });

  test("pauses the person's reminder", () => {
    expect(services.reminders.pending()).toEqual([]);
  });

  test("silences the person's notes and suggestion", async () => {
    services.clock.advanceDays(200);

    const report = await services.db.read((tx) =>
      readPersonReport(tx, tomas, services.clock.now()),
    );

    expect(report).toMatchObject({ notes: [], suggestion: null });
  });

  test("is found again instead of a second one being started", async () => {
    expect(await startArchive(services, tomas)).toEqual({ id: draft });
  });

  test("gives the reminder back when it is discarded", async () => {
    await deleteArchive(services, draft);

    expect(services.reminders.pending()).toMatchObject([{ dueAt: new Date("2027-04-09T12:00") }]);
  });

  test("discarded after the due time, is not followed by a notification", async () => {
    services.clock.advanceDays(40);

    await deleteArchive(services, draft);

    expect(services.reminders.pending()).toEqual([]);
    expect((await profileOf(services, tomas)).reminder.state).toBe("fired");
  });

  test("outlives its person", async () => {
    await saveArchiveWords(services, draft, someWords({ letter: "Dear Tomas, " }), "letter");

    await deletePerson(services, tomas);

    expect(await archiveOf(services, draft)).toMatchObject({
      personName: "Tomas",
      letter: "Dear Tomas, ",
    });
  });

  test("keeps the words after a NUL in a pasted letter", async () => {
    await saveArchiveWords(services, draft, someWords({ letter: "Dear\u0000 Tomas" }), "letter");

    expect((await archiveOf(services, draft)).letter).toBe("Dear Tomas");
  });

  test("cannot be finished with a letter over the limit", async () => {
    const words = someWords({ letter: "x".repeat(10_001) });

    await expect(finishArchive(services, draft, words)).rejects.toThrow(
      "Keep this to 10,000 characters.",
    );
  });

  test("sorts its key dates, a bare year among them", async () => {
    for (const date of ["1999-04-18", " 1978 ", "1978-06-10", "1938-05-02"]) {
      await changeKeyDates(services, draft, { add: { label: "Married", date } });
    }

    expect((await archiveOf(services, draft)).keyDates.map(({ date }) => date)).toEqual([
      "1938-05-02",
      "1978",
      "1978-06-10",
      "1999-04-18",
    ]);
  });
});

test("nothing done to the person afterwards changes the archive", async () => {
  const tracker = await givenTracker(services, { personId: tomas, items: ["Thanks"] });
  const id = await givenArchive(services, { personId: tomas });
  const before = await archiveOf(services, id);

  await editPerson(services, tomas, aPerson({ name: "Tom" }));
  await logContact(services, tomas, aContact());
  await deleteTracker(services, tracker.id);

  expect(await archiveOf(services, id)).toEqual(before);
});

test("a birthday that passes in farewell brings no reminder", async () => {
  await givenArchive(services, { personId: tomas });
  services.clock.advanceDays(60);

  await launch(services);

  expect([...services.reminders.pending(), ...services.reminders.fired()]).toEqual([]);
});

test("a photo removed from the person is still shown by the archive", async () => {
  const photoIds = await givenPhotos(services, tomas, 1);
  const id = await givenArchive(services, { personId: tomas, photoIds });

  await removePhoto(services, photoIds[0]);

  const [photo] = await services.db.read((tx) => listPhotos(tx, id));
  expect(services.photos.exists(photo.fileUri)).toBe(true);
});

test("after any adding, archiving, discarding and deleting, rows and files match", async () => {
  const STEPS = {
    addPerson: () => givenPerson(services),
    addToPerson: ({ person }) => person && givenPhotos(services, person, 2),
    addToArchive: ({ archive }) => archive && givenPhotos(services, archive, 1, "archive"),
    startDraft: ({ person }) => startArchive(services, person ?? null),
    include: ({ archive, person, photos }) =>
      archive && person && includePhotos(services, archive, person, photos),
    write: ({ archive }) => archive && saveArchiveWords(services, archive, someWords(), "title"),
    leave: ({ archive }) => archive && closeWriter(services, archive),
    finish: ({ archive }) => archive && finishArchive(services, archive, someWords()),
    discardOrDelete: ({ archive }) => archive && deleteArchive(services, archive),
    deletePerson: ({ person }) => person && deletePerson(services, person),
    removePhoto: ({ photo }) => photo && removePhoto(services, photo),
  };
  const idsIn = async (table) =>
    (await select(services, `select id from ${table} order by rowid`)).flat();
  const steps = array(record({ step: constantFrom(...Object.keys(STEPS)), which: nat() }), {
    minLength: 30,
    maxLength: 60,
  });

  await assert(
    asyncProperty(steps, async (chosen) => {
      services = await createTestServices();
      for (const { step, which } of chosen) {
        const oneOf = (ids) => ids[which % ids.length];
        const photos = await idsIn("photos");
        await STEPS[step]({
          person: oneOf(await idsIn("people")),
          archive: oneOf(await idsIn("archives")),
          photo: oneOf(photos),
          photos,
        });

        expect(new Set(await services.photos.list())).toEqual(
          new Set(await services.db.read(listFilesInUse)),
        );
      }
    }),
    { numRuns: 25 },
  );
});
