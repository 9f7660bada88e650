import { deletePerson } from "@/actions/people/deletePerson";
import { startNewJournal } from "@/actions/recovery/startNewJournal";
import { deleteAllData } from "@/actions/settings/deleteAllData";
import { setLock } from "@/actions/settings/setLock";
import { readDeviceState, updateDeviceState } from "@/db/deviceState";
import { givenPerson } from "../support/builders";
import { holdFile } from "../support/damage";
import { backUp, dumpJournal, givenFullJournal } from "../support/journal";
import { createTestServices, select } from "../support/services";

let services;
beforeEach(async () => {
  services = await createTestServices();
  await givenFullJournal(services, { text: "Zebulon" });
});

const databaseHolds = (text) => Buffer.from(services.driver.exportBytes()).includes(text);

test("it leaves the journal as it is on a new phone", async () => {
  await deleteAllData(services);

  expect(await dumpJournal(services)).toEqual(await dumpJournal(await createTestServices()));
});

test("it removes pending and delivered notifications", async () => {
  await givenPerson(services, { reminderDays: 7 });
  services.clock.advanceDays(8);

  await deleteAllData(services);

  expect([...services.reminders.pending(), ...services.reminders.fired()]).toEqual([]);
});

test("with the lock on, notifications go on naming nobody", async () => {
  await setLock(services, true);

  await deleteAllData(services);

  await givenPerson(services, { name: "Jonas" });
  expect(services.reminders.pending()).toMatchObject([
    { text: "It's been a while since you talked with someone who matters." },
  ]);
});

test("it empties the crash queue", async () => {
  services.crashQueue.enqueue({ type: "Error", frames: [] });

  await deleteAllData(services);

  expect(services.crashQueue.reports).toEqual([]);
});

test("it empties the caches and the write-ahead log", async () => {
  const spies = [jest.spyOn(services.photos, "clearCaches"), jest.spyOn(services.db, "purgeLog")];

  await deleteAllData(services);

  for (const spy of spies) expect(spy).toHaveBeenCalled();
});

test("it forgets the passphrase, and all else about backups", async () => {
  await backUp(services);
  await services.db.write((tx) => updateDeviceState(tx, { backupPutOffAt: services.clock.now() }));

  await deleteAllData(services);

  expect(await services.db.read(readDeviceState)).toMatchObject({
    passphraseCheck: null,
    lastBackupAt: null,
    backupPutOffAt: null,
    changedSinceBackupAt: null,
  });
});

test("it removes the damaged files that were set aside", async () => {
  await startNewJournal(services);

  await deleteAllData(services);

  expect(await services.setAside.list()).toEqual([]);
});

test("it rewrites the database, so that no unused page is left", async () => {
  for (let added = 0; added < 30; added += 1)
    await givenPerson(services, { notes: "x".repeat(2000) });

  await deleteAllData(services);

  expect(await select(services, "pragma freelist_count")).toEqual([[0]]);
});

describe("when the first photo's file refuses to go", () => {
  let first;
  beforeEach(async () => {
    [first] = await services.photos.list();
    holdFile(services, first);
  });

  test("the others go", async () => {
    await deleteAllData(services);

    expect(await services.photos.list()).toEqual([first]);
  });

  test("it says that files remain", async () => {
    expect(await deleteAllData(services)).toBe("files-remain");
  });
});

describe("the database's bytes", () => {
  test("hold a name that has not been deleted", () => {
    expect(databaseHolds("Zebulon")).toBe(true);
  });

  test("lose every name when all is deleted, also from pages that have split", async () => {
    for (let added = 0; added < 150; added += 1) await givenPerson(services, { name: "Zebulon" });

    await deleteAllData(services);

    expect(databaseHolds("Zebulon")).toBe(false);
  });

  test("lose the name of one deleted person", async () => {
    await deletePerson(
      services,
      await givenPerson(services, { name: "Quentin", contactsAgo: [1] }),
    );

    expect(databaseHolds("Quentin")).toBe(false);
  });
});
