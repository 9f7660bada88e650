import { readFileSync } from "node:fs";
import { sweepPhotoFiles } from "@/actions/photos/photoFiles";
import { exportSetAside } from "@/actions/recovery/exportSetAside";
import { openJournal, reopenJournal } from "@/actions/recovery/openJournal";
import { restoreAfterDamage } from "@/actions/recovery/restoreAfterDamage";
import { startNewJournal } from "@/actions/recovery/startNewJournal";
import { readSettings } from "@/db/settings";
import { isDamage } from "@/domain/failures";
import { givenPerson, launch } from "../support/builders";
import {
  damageFile,
  damageTable,
  emptied,
  garbleId,
  PAGE_BYTES,
  withPageZeroed,
} from "../support/damage";
import { snapshotOf } from "../support/faults";
import {
  checkFolder,
  dumpJournal,
  exportCopy,
  givenFullJournal,
  restore,
} from "../support/journal";
import { givenPhotos } from "../support/photos";
import { countRows, createTestServices, fillDisk, select } from "../support/services";

let services;
beforeEach(async () => {
  services = await createTestServices();
});

async function noticesDamage(phone, work) {
  const errors = [];
  phone.errors.onError((error) => errors.push(error));
  await work(phone).catch(phone.errors.report);
  return errors.some(isDamage);
}

const launchNoticesDamage = (phone) =>
  noticesDamage(phone, () => openJournal(phone).then(() => launch(phone)));

/** Restores from Settings, or from the recovery screen once that shows. */
async function launchAndRestore(phone) {
  if ((await launchNoticesDamage(phone)) || (await noticesDamage(phone, restore)))
    await recoverFromBackup(phone);
}

async function recoverFromBackup(phone) {
  const checked = await checkFolder(phone);
  await startNewJournal(phone);
  await restoreAfterDamage(phone, checked);
}

describe("a full journal", () => {
  beforeEach(() => givenFullJournal(services));

  test("that is sound launches with no word of damage", async () => {
    expect(await launchNoticesDamage(services)).toBe(false);
  });

  test.each([
    ["cut in half", (file) => file.slice(0, file.length / 2)],
    ["without its header", (file) => file.fill(0, 0, 100)],
    ["emptied", emptied],
    ["missing", () => undefined],
  ])("whose file is %s is noticed at launch", async (_how, harm) => {
    damageFile(services, harm);

    expect(await launchNoticesDamage(services)).toBe(true);
  });

  test("comes back from a backup, whichever page is zeroed", async () => {
    await exportCopy(services);
    await restore(services);
    const changedByRecovery = ["lock_enabled", "names_in_notifications"];
    const journal = await dumpJournal(services, changedByRecovery);
    const openCopy = snapshotOf(services);
    const pages = services.driver.exportBytes().length / PAGE_BYTES;

    for (let page = 1; page <= pages; page += 1) {
      const phone = await openCopy();
      damageFile(phone, withPageZeroed(page));

      await launchAndRestore(phone);

      expect([page, await dumpJournal(phone, changedByRecovery)]).toEqual([page, journal]);
      expect([page, await select(phone, "pragma integrity_check")]).toEqual([page, [["ok"]]]);
    }
  });

  test("with a damaged page that opening does not read still fails a second try", async () => {
    await damageTable(services, "archive_notes");

    expect(await reopenJournal(services).catch(isDamage)).toBe(true);
  });
});

test("damage that shows only as a broken constraint is noticed", async () => {
  const maya = await givenPerson(services, { contactsAgo: [3] });
  await exportCopy(services);
  await garbleId(services, "interactions_by_person", maya);
  await openJournal(services);

  expect(await noticesDamage(services, restore)).toBe(true);
});

test("damage that stops an upgrade is noticed", async () => {
  damageFile(services, () => readFileSync("test/fixtures/release-1/journal.db"));
  const [[cover]] = await select(services, "select max(cover_photo_id) from people");
  await garbleId(services, "people", cover);

  expect(await launchNoticesDamage(services)).toBe(true);
});

test("a write that a sound database refuses is not taken for damage", async () => {
  const writing = services.db.write((tx) => tx.run("insert into settings (id) values (1)"));

  expect(await writing.catch(isDamage)).toBe(false);
});

test("an empty database with no photos is a first run", async () => {
  damageFile(services, emptied);

  expect(await launchNoticesDamage(services)).toBe(false);
});

test("a user's own words about damage are not taken for it", async () => {
  fillDisk(services, /insert into "people"/);

  const saving = givenPerson(services, { notes: "database disk image is malformed" });

  expect(await saving.catch(isDamage)).toBe(false);
});

describe("with 40 photos", () => {
  let photos;
  beforeEach(async () => {
    await givenPhotos(services, await givenPerson(services), 40);
    photos = new Map(services.photos.files);
  });

  test("launching twice on an emptied database keeps them all", async () => {
    damageFile(services, emptied);

    await launchNoticesDamage(services);
    await launchNoticesDamage(services);

    expect(services.photos.files.size).toBe(40);
  });

  test("the sweep keeps those that a damaged database has lost the rows of", async () => {
    await select(services, "delete from photos");
    await damageTable(services, "archive_notes");

    await Promise.allSettled([sweepPhotoFiles(services)]);

    expect(services.photos.files.size).toBe(40);
  });

  describe("recovering from a backup that lacks one", () => {
    let lacking;
    beforeEach(async () => {
      await exportCopy(services);
      [lacking] = photos.keys();
      services.backupFolders.files.delete(lacking);
      damageFile(services, emptied);
    });

    test("takes it from the damaged journal", async () => {
      await recoverFromBackup(services);

      expect(services.photos.files).toEqual(photos);
    });

    test("leaves it out if the phone's copy is damaged too", async () => {
      services.photos.files.set(lacking, new Uint8Array(100));

      await recoverFromBackup(services);

      expect([services.photos.files.has(lacking), services.photos.files.size]).toEqual([false, 39]);
    });
  });

  describe("starting a new journal", () => {
    let damagedFile;
    beforeEach(async () => {
      damagedFile = await damageTable(services, "people");
      await startNewJournal(services);
    });

    test("opens an empty one", async () => {
      expect([await countRows(services, "people"), services.photos.files.size]).toEqual([0, 0]);
    });

    test("turns the lock on, and names in notifications off", async () => {
      expect(await services.db.read(readSettings)).toMatchObject({
        lockEnabled: true,
        namesInNotifications: false,
      });
    });

    test("cancels the old journal's notifications", () => {
      expect(services.reminders.pending()).toEqual([]);
    });

    test("keeps every file through a launch, and exports them as they were", async () => {
      await launch(services);

      await exportSetAside(services, services.backupFolders.folder);

      const { "journal.db": database, ...others } = Object.fromEntries(
        services.backupFolders.files,
      );
      expect(Buffer.from(database).equals(damagedFile)).toBe(true);
      expect(others).toEqual({ ".nomedia": new Uint8Array(), ...Object.fromEntries(photos) });
    });

    test("exports the others when one file cannot be read, and counts it", async () => {
      const [journal] = await services.setAside.list();
      jest.spyOn(journal, "read").mockRejectedValueOnce(new Error("input/output error"));

      const { unreadable } = await exportSetAside(services, services.backupFolders.folder);

      expect(unreadable).toBe(1);
      expect([...services.backupFolders.files.keys()]).toEqual([".nomedia", ...photos.keys()]);
    });

    test("leaves no half of an export that fails", async () => {
      function runOutOfRoom({ progress }) {
        if (progress.current === 20) throw new Error("no space left on device");
      }

      const exporting = exportSetAside(services, services.backupFolders.folder, runOutOfRoom);

      await expect(exporting).rejects.toThrow("has no room");
      expect(services.backupFolders.files.size).toBe(0);
    });
  });
});

test("a new journal, which has crash reports off, keeps none of the old one's", async () => {
  services.errors.allowCrashReports(true);
  services.errors.report(new TypeError());

  await startNewJournal(services);

  expect(services.crashQueue.reports).toEqual([]);
});

test("on a phone with no passcode a new journal starts unlocked", async () => {
  jest.spyOn(services.authenticator, "isAvailable").mockResolvedValue(false);

  await startNewJournal(services);

  expect(await services.db.read(readSettings)).toMatchObject({ lockEnabled: false });
});
