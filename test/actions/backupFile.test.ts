import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";
import { deleteAllData } from "@/actions/settings/deleteAllData";
import { readRecords } from "@/db/records";
import { readJournalFile } from "@/domain/backup/journalFile";
import { createNodeServices } from "../../dev/standIns/nodeServices";
import { dumpSettled, edited } from "../support/backups";
import {
  checkFolder,
  exportCopy,
  givenFullJournal,
  restore,
  rewriteBackup,
} from "../support/journal";
import { createTestServices } from "../support/services";

let services;
beforeEach(async () => {
  services = await createTestServices();
  await givenFullJournal(services);
  await exportCopy(services);
});

const dump = () => dumpSettled(services);
const savedText = () => Buffer.from(services.backupFolders.files.get("journal.json")).toString();

test("a file of version 1 restores whole", async () => {
  const saved = readFileSync("test/fixtures/backup-version-1.json", "utf8");
  const {
    version: _version,
    scoreHistory: _rebuilt,
    ...records
  } = JSON.parse(saved.replaceAll("intervalDays", "reminderDays"));
  rewriteBackup(services, () => saved);

  await restore(services);

  await exportCopy(services);
  expect(JSON.parse(savedText())).toMatchObject(records);
});

test("the first release's backup gets the same defaults as its database", async () => {
  const stored = (name) => readFileSync(`test/fixtures/release-1/${name}`);
  const upgraded = await createNodeServices("2027-01-08T12:00", stored("journal.db"));

  const backup = await readJournalFile(stored("backup/journal.json"));

  expect(backup).toMatchObject(await upgraded.db.read(readRecords));
});

test.each([
  ["a byte-order mark", (text) => `\uFEFF${text}`],
  ["Windows line ends", (text) => text.replaceAll("\n", "\r\n")],
  ["old Mac line ends", (text) => text.replaceAll("\n", "\r")],
  ["a space between date and time", (text) => text.replace(/(\d)T(\d)/g, "$1 $2")],
  ["a NUL in an archive's title", (text) => text.replaceAll('"The garden', '"\\u0000The garden')],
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
  ["numbered in text", edited((journal) => (journal.version = "2")), "its “version” entry"],
  [
    "wrong in one setting",
    edited(({ settings }) => (settings.slideSeconds = null)),
    "its “slideSeconds” entry",
  ],
  ["newer", edited((journal) => (journal.version = 3)), "saved by a newer Stillnear"],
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

  await expect(checkFolder(services)).rejects.toThrow(cause);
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

test("a file in another encoding is refused, not misread", async () => {
  const latin1 = Buffer.from(savedText().replace("Maya", "Zoë"), "latin1");
  services.backupFolders.files.set("journal.json", latin1);

  await expect(checkFolder(services)).rejects.toThrow("not JSON in UTF-8");
});

test("a file over 100 MB is refused without being read", async () => {
  const take = jest.spyOn(services.backupFolders.staging, "take");
  services.backupFolders.files.set("journal.json", new Uint8Array(100_000_001));

  await expect(checkFolder(services)).rejects.toThrow("cannot be over 100 MB");
  expect(take).not.toHaveBeenCalled();
});

test.each([
  ["people", (journal, many) => (journal.people = many), "record 1 of “people”"],
  ["key dates", ({ archives }, many) => (archives[0].keyDates = many), "wrong “keyDates”"],
])("300,000 empty %s are refused under a heap of 128 MB", (_what, fill, cause) => {
  const input = edited((journal) => fill(journal, Array(300_000).fill({})))(savedText());
  const script = `
    const { readJournalFile } = require("./src/domain/backup/journalFile");
    readJournalFile(fs.readFileSync(0)).catch((error) => console.log(error.message))`;
  const flags = ["--max-old-space-size=128", "--require=tsx/cjs", "--eval", script];

  expect(execFileSync(process.execPath, flags, { input, encoding: "utf8" })).toContain(cause);
});
