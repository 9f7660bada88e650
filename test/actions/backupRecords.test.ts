import { readJournalFile } from "@/domain/backup/journalFile";
import { edited } from "../support/backups";
import { exportCopy, givenFullJournal } from "../support/journal";
import { createTestServices } from "../support/services";

let saved;
beforeAll(async () => {
  const services = await createTestServices();
  await givenFullJournal(services);
  await exportCopy(services);
  saved = Buffer.from(services.backupFolders.files.get("journal.json")).toString();
});

const readAfter = (edit) => readJournalFile(Buffer.from(edited(edit)(saved)));

test.each(["people", "hiddenNotes", "hiddenPatterns"])(
  "a record twice in %s is refused",
  async (list) => {
    await expect(readAfter((journal) => journal[list].push(journal[list][0]))).rejects.toThrow(
      `a record of “${list}” is there twice`,
    );
  },
);

test("a second reminder for one person is refused", async () => {
  await expect(
    readAfter(({ reminders }) => reminders.push({ ...reminders[0], id: "second" })),
  ).rejects.toThrow("a record of “reminders” is there twice");
});

test.each(["hiddenNotes", "hiddenPatterns"])("a further kind in %s is no double", async (list) => {
  const backup = await readAfter((journal) =>
    journal[list].push({ ...journal[list][0], kind: "further" }),
  );

  expect(backup[list].at(-1).kind).toBe("further");
});

test.each([
  ["archives", { coverPhotoId: "gone" }, "photos"],
  ["trackerItems", { trackerId: "gone" }, "trackers"],
  ["trackerItems", { contactId: "gone" }, "contacts"],
  ["archiveNotes", { archiveId: "gone" }, "archives"],
  ["archiveMoments", { archiveId: "gone" }, "archives"],
  ["photos", { ownerType: "person", ownerId: "gone" }, "people"],
  ["photos", { ownerType: "archive", ownerId: "gone" }, "archives"],
])("a record of %s with %j is refused", async (list, fields, target) => {
  await expect(readAfter((journal) => Object.assign(journal[list][0], fields))).rejects.toThrow(
    `record 1 of “${list}” refers to one that is not in “${target}”`,
  );
});

test.each([
  ["people", { id: "../a" }, "has a missing or wrong “id”"],
  ["people", { id: "a/.." }, "has a missing or wrong “id”"],
  ["trackerItems", { doneOn: null }, "is not valid"],
  ["trackerItems", { letGoOn: "2027-03-10" }, "is not valid"],
  ["archives", { title: "" }, "is not valid"],
  ["archives", { keyDates: [{ label: "Met", date: "soon" }] }, "has a missing or wrong “keyDates”"],
])("the first of %s, given %j, %s", async (list, fields, fault) => {
  await expect(readAfter((journal) => Object.assign(journal[list][0], fields))).rejects.toThrow(
    `record 1 of “${list}” ${fault}`,
  );
});

test("an instant can be written with any offset", async () => {
  const backup = await readAfter((journal) => (journal.savedAt = "2027-03-10T20:00:00+09:00"));

  expect(backup.savedAt).toEqual(new Date("2027-03-10T11:00Z"));
});
