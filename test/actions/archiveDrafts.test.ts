import { applyArchiveEdit, discardArchiveEdit } from "@/actions/archives/archiveEdits";
import { addMoment } from "@/actions/archives/archiveMoments";
import { changeKeyDates } from "@/actions/archives/changeKeyDates";
import { closeWriter } from "@/actions/archives/closeWriter";
import { coverArchive } from "@/actions/archives/coverArchive";
import { saveArchiveWords } from "@/actions/archives/saveArchiveWords";
import { startArchive } from "@/actions/archives/startArchive";
import { commit } from "@/actions/commit";
import { deletePerson } from "@/actions/people/deletePerson";
import { editPerson } from "@/actions/people/editPerson";
import { replanReminders } from "@/actions/steps/replanReminders";
import { tidyUp } from "@/actions/tidyUp";
import { updateArchive } from "@/db/archives";
import { isDue } from "@/domain/reminders";
import { archiveOf, givenArchive, givenDraft, someWords } from "../support/archives";
import { aPerson, givenPerson, launch, profileOf } from "../support/builders";
import { givenPhotos } from "../support/photos";
import { createTestServices } from "../support/services";

const UNTOUCHED = { title: "", personName: "Tomas", reason: "other", letter: "" };

let services, tomas;
beforeEach(async () => {
  services = await createTestServices({ now: "2027-03-10T12:00" });
  tomas = await givenPerson(services, { name: "Tomas", contactsAgo: [0] });
});

describe("a draft that was only opened", () => {
  let draft;
  const type = (words, step = "title") =>
    saveArchiveWords(services, draft, { ...UNTOUCHED, ...words }, step);
  beforeEach(async () => {
    draft = (await startArchive(services, tomas)).id;
  });

  test("pauses nothing", async () => {
    services.clock.advanceDays(30);

    expect(isDue((await profileOf(services, tomas)).reminder, services.clock.now())).toBe(true);
  });

  test.each([
    ["on leaving", () => closeWriter(services, draft)],
    ["at launch", () => launch(services)],
    ["with its person", () => deletePerson(services, tomas)],
  ])("is deleted %s, and another person's draft is not", async (_when, end) => {
    const other = await givenDraft(services, await givenPerson(services));

    await end();

    expect(await archiveOf(services, draft)).toBeUndefined();
    expect(await archiveOf(services, other)).toBeDefined();
  });

  test("is kept on a return to the app, since the writer may still be open", async () => {
    await tidyUp(services, "return");

    expect(await archiveOf(services, draft)).toBeDefined();
  });

  test("is still untouched after spaces and a look at the later steps", async () => {
    await type({ title: " ", letter: "\n" }, "photos");

    await closeWriter(services, draft);

    expect(await archiveOf(services, draft)).toBeUndefined();
  });

  test("gives the reminder back at launch if the first release had paused it", async () => {
    await commit(services, async (change) => {
      await updateArchive(change.tx, draft, { isBegun: true });
      await replanReminders(change, tomas);
    });

    await launch(services);

    expect(services.reminders.pending()).toMatchObject([{ dueAt: new Date("2027-04-09T12:00") }]);
  });

  describe.each([
    ["a title", () => type({ title: "Dad" })],
    ["a letter", () => type({ letter: "Dear" })],
    ["another name", () => type({ personName: "Dad" })],
    ["a reason", () => type({ reason: "moved" })],
    ["a key date", () => changeKeyDates(services, draft, { add: { label: "Met", date: "2001" } })],
    ["a memory", () => addMoment(services, draft, { date: "1994", text: "The pier" })],
    ["a photo", () => givenPhotos(services, draft, 1, "archive")],
    ["its cover on", () => coverArchive(services, draft, true)],
  ])("and given only %s", (_what, touch) => {
    beforeEach(touch);

    test("pauses the reminder", () => {
      expect(services.reminders.pending()).toEqual([]);
    });

    test("is kept on leaving", async () => {
      await closeWriter(services, draft);

      expect(await archiveOf(services, draft)).toBeDefined();
    });
  });
});

describe("renaming a person", () => {
  test("reaches their draft, and not a namesake's", async () => {
    const draft = await givenDraft(services, tomas);
    const other = await givenDraft(services, await givenPerson(services, { name: "Tomas" }));

    await editPerson(services, tomas, aPerson({ name: "Tom" }));

    expect((await archiveOf(services, draft)).personName).toBe("Tom");
    expect((await archiveOf(services, other)).personName).toBe("Tomas");
  });

  test("leaves a name that was typed in the draft", async () => {
    const draft = await givenDraft(services, tomas, { personName: "Dad" });

    await editPerson(services, tomas, aPerson({ name: "Tom" }));

    expect((await archiveOf(services, draft)).personName).toBe("Dad");
  });
});

test("leaving the writer empties the log, which holds what was typed over", async () => {
  const draft = await givenDraft(services, tomas, { letter: "I was angry" });
  await saveArchiveWords(services, draft, someWords({ letter: "I was sad" }), "letter");
  const purgeLog = jest.spyOn(services.db, "purgeLog");

  await closeWriter(services, draft);

  expect(purgeLog).toHaveBeenCalled();
});

test("half a surrogate pair in a draft is stored well-formed", async () => {
  const draft = await givenDraft(services, tomas, { letter: "Dear\uD83D Tomas" });

  expect((await archiveOf(services, draft)).letter).toBe("Dear Tomas");
});

describe("an edit of a finished archive", () => {
  const EDIT = someWords({ title: "T", letter: "x" });
  let id;
  beforeEach(async () => {
    id = await givenArchive(services, { personId: tomas, letter: "Dear Tomas" });
    await saveArchiveWords(services, id, EDIT, "letter");
  });

  test("waits beside the finished words when the editor is left", async () => {
    await closeWriter(services, id);

    expect(await archiveOf(services, id)).toMatchObject({
      title: "The garden years",
      letter: "Dear Tomas",
      pendingWords: EDIT,
    });
  });

  test("replaces them on Done, in that archive only", async () => {
    const other = await givenArchive(services, { letter: "Dear house" });

    await applyArchiveEdit(services, id, EDIT);

    expect(await archiveOf(services, id)).toMatchObject({ ...EDIT, pendingWords: null });
    expect((await archiveOf(services, other)).letter).toBe("Dear house");
  });

  test("can be discarded", async () => {
    await discardArchiveEdit(services, id);

    expect(await archiveOf(services, id)).toMatchObject({
      letter: "Dear Tomas",
      pendingWords: null,
    });
  });

  test("stops waiting once it is typed back", async () => {
    await saveArchiveWords(services, id, someWords({ letter: "Dear Tomas" }), "letter");

    expect((await archiveOf(services, id)).pendingWords).toBeNull();
  });

  test("is refused on Done without a title", async () => {
    await expect(applyArchiveEdit(services, id, someWords({ title: " " }))).rejects.toThrow(
      "Give the archive a title.",
    );
  });

  test("is stored well-formed", async () => {
    await saveArchiveWords(services, id, someWords({ letter: "Dear\uD83D" }), "letter");

    expect((await archiveOf(services, id)).pendingWords.letter).toBe("Dear");
  });
});
