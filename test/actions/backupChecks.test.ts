import { createKey } from "@/actions/backup/backupKey";
import { restoreBackup } from "@/actions/backup/restoreBackup";
import { saveBackup } from "@/actions/backup/saveBackup";
import { cancellingAt, newPhoneWithFolderOf } from "../support/backups";
import { givenPerson } from "../support/builders";
import {
  backUp,
  checkFolder,
  dumpJournal,
  exportCopy,
  PASSPHRASE,
  restore,
} from "../support/journal";
import { givenPhotos } from "../support/photos";
import { createTestServices, fillDisk, select } from "../support/services";
import { givenTracker } from "../support/trackers";

let services, files;
beforeEach(async () => {
  services = await createTestServices();
  ({ files } = services.backupFolders);
  await givenPhotos(services, await givenPerson(services), 10);
});

function changePhotos(store, change) {
  for (const [path, bytes] of store) if (path.startsWith("photos/")) store.set(path, change(bytes));
}

const BREAKAGES = [
  ["0 bytes", () => new Uint8Array()],
  ["cut short", (bytes) => bytes.slice(0, -5)],
  ["all zeros", (bytes) => new Uint8Array(bytes.length)],
  ["a whole block of zeros", () => new Uint8Array(4096)],
];

describe.each([
  ["backup", backUp, "journal.sealed"],
  ["readable copy", exportCopy, "journal.json"],
])("a %s", (kind, save, journalFile) => {
  test("whose photos were removed lacks them, even on the phone that made it", async () => {
    await save(services);
    for (const path of files.keys()) if (path.startsWith("photos/")) files.delete(path);

    expect((await checkFolder(services)).contents).toMatchObject({ photos: 0, missingPhotos: 10 });
  });

  test.each(BREAKAGES)("whose photos are %s lacks them", async (_how, breakage) => {
    await save(services);
    changePhotos(files, breakage);

    expect((await checkFolder(services)).contents).toMatchObject({ photos: 0, missingPhotos: 10 });
  });

  test.each(BREAKAGES)("whose photos are %s leaves the phone's own", async (_how, breakage) => {
    const whole = new Map(services.photos.files);
    await save(services);
    changePhotos(files, breakage);

    await restore(services);

    expect(services.photos.files).toEqual(whole);
  });

  test.each(BREAKAGES)("mends photos that are %s on the phone", async (_how, breakage) => {
    const whole = new Map(services.photos.files);
    await save(services);
    changePhotos(services.photos.files, breakage);

    await restore(services);

    expect(services.photos.files).toEqual(whole);
  });

  test("that is intact brings the photos, after one with blank photos was restored", async () => {
    await save(services);
    const phone = await newPhoneWithFolderOf(services);
    changePhotos(phone.backupFolders.files, () => new Uint8Array());
    await restore(phone);
    for (const [path, bytes] of files) phone.backupFolders.files.set(path, bytes);

    await restore(phone);

    expect(phone.photos.files).toEqual(services.photos.files);
  });

  test("does not count a photo that is blank or gone on the phone", async () => {
    const [blank, gone] = await services.photos.list();
    await services.photos.write(blank, new Uint8Array());
    await services.photos.remove(gone);

    expect(await save(services)).toMatchObject({ photos: 8, missingPhotos: 2 });
  });

  test("whose journal is written short is not saved", async () => {
    const write = files.set.bind(files);
    files.set = (path, bytes) => write(path, path === journalFile ? bytes.slice(0, -9) : bytes);

    await expect(save(services)).rejects.toThrow(
      `No ${kind} was saved, because it would not restore`,
    );
    expect(files.size).toBe(0);
    expect(await select(services, "select last_backup_at from device_state")).toEqual([[null]]);
  });

  test("is not saved, and says why, if an item is stored as 279 letters and half a pair", async () => {
    await givenTracker(services, { items: ["Thanks"] });
    await select(services, "update tracker_items set text = ? || x'eda0bd'", "a".repeat(279));

    await expect(save(services)).rejects.toThrow(
      "would not restore: record 1 of “trackerItems” has a missing or wrong “text”",
    );
  });

  test("restores an item that was typed as 279 letters and half a pair", async () => {
    await givenTracker(services, { items: [`${"a".repeat(279)}\ud83d`] });
    await save(services);

    await restore(services);

    expect(await select(services, "select text from tracker_items")).toEqual([["a".repeat(279)]]);
  });

  test("can be saved elsewhere from a phone that is full", async () => {
    fillDisk(services);

    await expect(save(services)).resolves.toMatchObject({ people: 1, photos: 10 });
  });

  test("is checked without the database", async () => {
    await save(services);

    const { contents } = await checkFolder({ ...services, db: undefined });

    expect(contents).toMatchObject({ savedAt: new Date("2027-03-10T12:00"), photos: 10 });
  });
});

describe("cancelling", () => {
  test("stops the making of a key", async () => {
    await expect(createKey(services, PASSPHRASE, cancellingAt("key"))).rejects.toThrow("Cancelled");
  });

  test.each(["saving", "finishing"])("a backup at %s leaves no folder", async (step) => {
    const saving = saveBackup(services, services.backupFolders.folder, null, cancellingAt(step));

    await expect(saving).rejects.toThrow("Cancelled");
    expect(files.size).toBe(0);
  });

  test.each(["copying", "checking"])("a check at %s leaves nothing in staging", async (step) => {
    await backUp(services);

    await expect(checkFolder(services, cancellingAt(step))).rejects.toThrow("Cancelled");
    expect(services.backupFolders.staged.size).toBe(0);
  });

  test.each(["restoring", "finishing"])("a restore at %s changes nothing", async (step) => {
    await backUp(services);
    const phone = await newPhoneWithFolderOf(services);
    await givenPhotos(phone, await givenPerson(phone, { name: "Bo" }), 1);
    const before = await dumpJournal(phone);

    const restoring = restoreBackup(phone, await checkFolder(phone), cancellingAt(step));

    await expect(restoring).rejects.toThrow("Cancelled");
    expect(await dumpJournal(phone)).toEqual(before);
  });
});
