import { getTableColumns } from "drizzle-orm";
import { array, assert, asyncProperty, nat, record, string } from "fast-check";
import { startArchive } from "@/actions/archives/startArchive";
import { deleteAllData } from "@/actions/settings/deleteAllData";
import { savePreferences } from "@/actions/settings/savePreferences";
import { setLock } from "@/actions/settings/setLock";
import { readRecords, TABLES } from "@/db/records";
import { readSettings } from "@/db/settings";
import { LIST_NAMES, RECORDS } from "@/domain/backup/format";
import { dumpSettled } from "../support/backups";
import { givenPerson, launch, profileOf } from "../support/builders";
import { backUp, givenFullJournal, restore } from "../support/journal";
import { givenPhotos } from "../support/photos";
import { createTestServices } from "../support/services";

let services, ids;
beforeEach(async () => {
  services = await createTestServices();
  ids = await givenFullJournal(services);
  // A draft with nothing in it yet, which a launch would delete.
  await startArchive(services, null);
  await backUp(services);
});

const dump = () => dumpSettled(services);
const pendingFor = (id) => services.reminders.pending().filter(({ personId }) => personId === id);

test("the journal that these tests use has a row in every table", async () => {
  expect(Object.values(await dump())).not.toContainEqual([]);
});

const COLUMNS = LIST_NAMES.flatMap((list) =>
  Object.entries(getTableColumns(TABLES[list])).map(([field, column]) => ({
    list,
    field,
    blank: JSON.stringify(column.default ?? null),
    isInBackups: field in RECORDS[list].shape,
  })),
);
const namesOf = (columns) => columns.map(({ list, field }) => `${list}.${field}`);

test("that journal has a value other than the default in every field of a backup", async () => {
  const records = await services.db.read(readRecords);
  const isNeverSet = ({ list, field, blank }) =>
    records[list].every((record) => JSON.stringify(record[field]) === blank);

  expect(namesOf(COLUMNS.filter((one) => one.isInBackups).filter(isNeverSet))).toEqual([]);
});

test("a backup leaves out only the columns that are worked out again", () => {
  expect(namesOf(COLUMNS.filter((one) => !one.isInBackups))).toEqual([
    "people.firstContactDay",
    "people.lastContactDay",
    "people.lastContactAt",
    "people.score",
    "contacts.sequence",
    "stageChanges.sequence",
    "reminders.state",
    "reminders.dueAt",
    "reminders.notifyAt",
    "reminders.notificationId",
    "photos.sequence",
    "photos.personId",
    "photos.archiveId",
  ]);
});

test("backup, delete all and restore give back every record and every photo's bytes", async () => {
  const part = record({
    text: string({ unit: "binary", maxLength: 15 }),
    contactsAgo: array(nat(500), { maxLength: 6 }),
  });
  await assert(
    asyncProperty(array(part, { maxLength: 3 }), async (parts) => {
      services = await createTestServices();
      await savePreferences(services, {
        quietStart: "11:00",
        quietEnd: "13:00",
        slideSeconds: 8,
        birthdayNotices: true,
        weeklyLook: true,
      });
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

test("a photo that looks missing from the backup is kept if this phone has it", async () => {
  services.backupFolders.files.delete(`photos/${ids.photo}.sealed`);

  await restore(services);

  expect(services.photos.exists(`photos/${ids.photo}.jpg`)).toBe(true);
});

test("what was added since the backup goes, with its files", async () => {
  const before = await dump();
  await givenPhotos(services, await givenPerson(services), 2);

  await restore(services);

  expect(await dump()).toEqual(before);
});

test("what a restore replaces is gone from the database's bytes", async () => {
  await givenPerson(services, { notes: "Added since" });

  await restore(services);

  expect(Buffer.from(services.driver.exportBytes()).includes("Added since")).toBe(false);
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
  expect(pendingFor(ids.maya)).toEqual([]);
});

test("a reminder that was pending before the restore is not repeated once it has fired", async () => {
  await restore(services);
  services.clock.advanceDays(40);

  await launch(services);

  expect(pendingFor(ids.maya)).toEqual([]);
});
