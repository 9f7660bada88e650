import { readFileSync } from "node:fs";
import { array, assert, asyncProperty, nat, record, string } from "fast-check";
import { checkBackup } from "@/actions/backup/checkBackup";
import { deleteAllData } from "@/actions/settings/deleteAllData";
import { savePreferences } from "@/actions/settings/savePreferences";
import { setLock } from "@/actions/settings/setLock";
import { readSettings } from "@/db/settings";
import { givenPerson, profileOf } from "../support/builders";
import { backUp, dumpJournal, givenFullJournal, restore, rewriteBackup } from "../support/journal";
import { givenPhotos } from "../support/photos";
import { createTestServices, fillDisk } from "../support/services";

let services, ids;
beforeEach(async () => {
  services = await createTestServices();
  ids = await givenFullJournal(services);
  await backUp(services);
});

// Rows are numbered afresh, in the same order.
const dump = () => dumpJournal(services, ["sequence"]);

const edited = (edit) => (text) => {
  const journal = JSON.parse(text);
  edit(journal);
  return JSON.stringify(journal);
};

test("the journal that these tests use has a row in every table", async () => {
  expect(Object.values(await dump())).not.toContainEqual([]);
});

test("backup, delete all and restore give back every record and every photo's bytes", async () => {
  const part = record({
    text: string({ unit: "binary", maxLength: 15 }),
    contactsAgo: array(nat(500), { maxLength: 6 }),
  });
  await assert(
    asyncProperty(array(part, { maxLength: 3 }), async (parts) => {
      services = await createTestServices();
      await savePreferences(services, { quietStart: "11:00", quietEnd: "13:00", slideSeconds: 8 });
      for (const details of parts) await givenFullJournal(services, details);
      const before = await dump();

      await backUp(services);
      await deleteAllData(services);
      await restore(services);

      expect(await dump()).toEqual(before);
    }),
    { numRuns: 20 },
  );
});

test("a file of version 1 restores whole", async () => {
  const saved = readFileSync("test/fixtures/backup-version-1.json", "utf8");
  rewriteBackup(services, () => saved);

  await restore(services);

  await backUp(services);
  expect(JSON.parse(Buffer.from(services.backupFolders.files.get("journal.json")))).toEqual(
    JSON.parse(saved),
  );
});

test("a phone that is full can still save a backup elsewhere", async () => {
  fillDisk(services);

  await expect(backUp(services)).resolves.toMatchObject({ people: 3, photos: 4 });
});

test("journal.json is written after every photo", () => {
  expect([...services.backupFolders.files.keys()].indexOf("journal.json")).toBe(4);
});

test.each([
  ["a byte-order mark", (text) => `\uFEFF${text}`],
  ["Windows line ends", (text) => text.replaceAll("\n", "\r\n")],
  ["old Mac line ends", (text) => text.replaceAll("\n", "\r")],
  ["a space between date and time", (text) => text.replace(/(\d)T(\d)/g, "$1 $2")],
  ["other indentation", (text) => JSON.stringify(JSON.parse(text), null, "\t")],
])("a file saved again with %s restores the same", async (_variation, rewrite) => {
  const before = await dump();
  rewriteBackup(services, rewrite);
  await deleteAllData(services);

  await restore(services);

  expect(await dump()).toEqual(before);
});

test.each([
  ["cut short", (text) => text.slice(0, 900), "journal.json is cut short"],
  ["another app's", () => `{"entries": []}`, "not a Stillnear backup"],
  ["dated in words", edited((journal) => (journal.savedAt = "yesterday")), "its “savedAt” entry"],
  ["newer", edited((journal) => (journal.version = 2)), "saved by a newer Stillnear"],
  [
    "without a list",
    edited((journal) => delete journal.contacts),
    "its “contacts” entry is missing",
  ],
  [
    "wrong in one field",
    edited(({ contacts }) => (contacts[1].warmth = 9)),
    "record 2 of “contacts” has a missing or wrong “warmth”",
  ],
  [
    "missing a person",
    edited(({ people }) => people.shift()),
    "record 1 of “contacts” refers to one that is not in “people”",
  ],
  [
    "missing a cover",
    edited(({ photos }) => photos.shift()),
    "record 1 of “people” refers to one that is not in “photos”",
  ],
  [
    "holding a record twice",
    edited(({ trackers }) => trackers.push(trackers[0])),
    "a record of “trackers” is there twice",
  ],
])("a file that is %s is refused with the cause", async (_fault, rewrite, cause) => {
  rewriteBackup(services, rewrite);

  await expect(checkBackup(services, services.backupFolders.folder)).rejects.toThrow(cause);
});

test.each([
  "../journal.db",
  "photos/../../a.jpg",
  "/photos/a.jpg",
  "photos/%2e%2e%2fa.jpg",
  "photos\\..\\a.jpg",
  "photos/a.jpg\n",
])("the photo path %j is refused", async (path) => {
  rewriteBackup(
    services,
    edited(({ photos }) => (photos[0].fileUri = path)),
  );

  await expect(restore(services)).rejects.toThrow("the path of photo 1");
});

test("a journal.json over 100 MB is refused without being read", async () => {
  const readJournal = jest.fn();
  const folder = { stage: async () => ({ journalBytes: 100_000_001, readJournal }) };

  await expect(checkBackup(services, folder)).rejects.toThrow("over the limit of 100 MB");
  expect(readJournal).not.toHaveBeenCalled();
});

test("a photo that looks missing from the backup is kept if this phone has it", async () => {
  services.backupFolders.files.delete(`photos/${ids.photo}.jpg`);

  await restore(services);

  expect(services.photos.exists(`photos/${ids.photo}.jpg`)).toBe(true);
});

test("what was added since the backup goes, with its files", async () => {
  const before = await dump();
  await givenPhotos(services, await givenPerson(services), 2);

  await restore(services);

  expect(await dump()).toEqual(before);
});

test("the lock stays this phone's own", async () => {
  await setLock(services, true);

  await restore(services);

  expect(await services.db.read(readSettings)).toMatchObject({ lockEnabled: true });
});

test("a reminder that arrives overdue shows only its badge, beside today's score", async () => {
  services.clock.advanceDays(100);

  await restore(services);

  expect(await profileOf(services, ids.maya)).toMatchObject({
    score: 11,
    reminder: { state: "fired" },
  });
  expect(services.reminders.pending()).toEqual([]);
});
