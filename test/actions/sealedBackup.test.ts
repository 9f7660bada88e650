import { assert, asyncProperty, integer, nat } from "fast-check";
import { createKey, recallKey } from "@/actions/backup/backupKey";
import { findSeal } from "@/actions/backup/checkBackup";
import { saveBackup } from "@/actions/backup/saveBackup";
import { readPassphraseCheck } from "@/db/passphraseCheck";
import { edited, newPhoneWithFolderOf } from "../support/backups";
import {
  backUp,
  checkFolder,
  givenFullJournal,
  PASSPHRASE,
  restore,
  rewriteBackup,
} from "../support/journal";
import { createTestServices } from "../support/services";

let services, files, folder;
beforeEach(async () => {
  services = await createTestServices();
  ({ files, folder } = services.backupFolders);
  await givenFullJournal(services, { text: "Private words" });
  await backUp(services);
});

const photoPaths = () => [...files.keys()].filter((path) => path.startsWith("photos/"));
const editSeal = (edit) => rewriteBackup(services, edited(edit), "stillnear.json");
const sealWith = async (passphrase) =>
  saveBackup(services, folder, await createKey(services, passphrase));
const opens = async (passphrase, check) => (await recallKey(services, passphrase, check)) !== null;
const isKnownTo = async (phone, passphrase) =>
  opens(passphrase, await phone.db.read(readPassphraseCheck));

describe("the folder", () => {
  test.each(["Maya", "Private words", "file:///cache", PASSPHRASE])("nowhere says %j", (text) => {
    const everything = Buffer.concat([...files].flat().map((part) => Buffer.from(part)));

    expect(everything.includes(text)).toBe(false);
  });

  test("has no JPEG header anywhere", async () => {
    const header = Buffer.from("ffd8ffe000104a464946", "hex");
    for (const path of await services.photos.list())
      await services.photos.write(path, Uint8Array.of(...header, 0xff, 0xd9));

    expect(await backUp(services)).toMatchObject({ photos: 5 });
    expect(Buffer.concat([...files.values()]).includes(header)).toBe(false);
  });

  test("has a readable file with only what is needed to make the key", () => {
    expect(JSON.parse(Buffer.from(files.get("stillnear.json")))).toEqual({
      format: "stillnear-sealed-backup",
      version: 2,
      savedAt: "2027-03-10T11:00:00.000Z",
      salt: expect.stringMatching(/^[\da-f]{32}$/),
      scrypt: services.cipher.keyCost,
      check: expect.stringMatching(/^[\da-f]{74}$/),
    });
  });

  test("repeats no nonce, even in a second backup under the same key", async () => {
    const nonces = () =>
      [...photoPaths(), "journal.sealed"].map((path) => files.get(path).slice(0, 12).join());
    const first = nonces();

    await saveBackup(
      services,
      folder,
      await recallKey(services, PASSPHRASE, await findSeal(services, folder)),
    );

    expect(new Set([...first, ...nonces()]).size).toBe(12);
  });
});

describe("a passphrase", () => {
  test("that is wrong gives no key", async () => {
    expect(await opens("seven quiet harbors", await findSeal(services, folder))).toBe(false);
  });

  test("is the same whichever keyboard typed it", async () => {
    await sealWith("caf\u00e9 \uff11\uff12\uff13\uff14");

    expect(await opens("cafe\u0301 1234", await findSeal(services, folder))).toBe(true);
  });

  test("is the same with spaces pasted around it", async () => {
    expect(await opens(` ${PASSPHRASE}\u00a0`, await findSeal(services, folder))).toBe(true);
  });

  test.each(["1234567", "🌊🌊🌊🌊", "        "])("of only %j is too short", async (passphrase) => {
    await expect(createKey(services, passphrase)).rejects.toThrow("at least 8 characters");
  });

  test("is recognized by the phone, which does not store it", async () => {
    expect(await isKnownTo(services, PASSPHRASE)).toBe(true);
    expect(Buffer.from(services.driver.exportBytes()).includes(PASSPHRASE)).toBe(false);
  });

  test("that is new takes the old one's place", async () => {
    await sealWith("12345678");

    expect(await isKnownTo(services, "12345678")).toBe(true);
    expect(await isKnownTo(services, PASSPHRASE)).toBe(false);
  });

  test("that is new is not adopted if its backup fails", async () => {
    jest.spyOn(folder, "createFolder").mockRejectedValue(new Error("read-only"));

    await expect(sealWith("12345678")).rejects.toThrow("No backup was saved");
    expect(await isKnownTo(services, PASSPHRASE)).toBe(true);
  });

  test("comes along to a new phone", async () => {
    const phone = await newPhoneWithFolderOf(services);

    await restore(phone);

    expect(await isKnownTo(phone, PASSPHRASE)).toBe(true);
  });

  test("is not brought back by restoring an older backup", async () => {
    const older = new Map(files);
    await sealWith("12345678");
    for (const [path, bytes] of older) files.set(path, bytes);

    await restore(services);

    expect(await isKnownTo(services, "12345678")).toBe(true);
  });
});

describe("tampering", () => {
  function withAnyByteChanged(path, check) {
    const whole = files.get(path);
    const property = asyncProperty(
      nat(whole.length - 1),
      integer({ min: 1, max: 255 }),
      (at, bits) => {
        files.set(path, whole.with(at, whole[at] ^ bits));
        return check();
      },
    );
    return assert(property, { numRuns: 30 });
  }

  test("any changed byte of the journal refuses the backup", async () => {
    await withAnyByteChanged("journal.sealed", async () => {
      await expect(checkFolder(services)).rejects.toThrow("journal.sealed is not as it was sealed");
    });
  });

  test("any changed byte of a photo leaves that photo out", async () => {
    await withAnyByteChanged(photoPaths()[0], async () => {
      expect((await checkFolder(services)).contents).toMatchObject({ photos: 4, missingPhotos: 1 });
    });
  });

  test("two photos that were swapped are both left out", async () => {
    const [[firstPath, first], [secondPath, second]] = files;
    files.set(firstPath, second).set(secondPath, first);

    expect((await checkFolder(services)).contents).toMatchObject({ photos: 3, missingPhotos: 2 });
  });

  test("a readable photo in a sealed one's place is left out", async () => {
    const [path] = await services.photos.list();
    files.delete(path.replace(".jpg", ".sealed"));
    files.set(path, await services.photos.read(path));

    expect((await checkFolder(services)).photoPaths).not.toContain(path);
  });

  test("the journal of another backup with the same passphrase is refused", async () => {
    const older = files.get("journal.sealed");
    services.clock.advanceDays(1);
    await saveBackup(
      services,
      folder,
      await recallKey(services, PASSPHRASE, await findSeal(services, folder)),
    );
    files.set("journal.sealed", older);

    await expect(checkFolder(services)).rejects.toThrow("its files come from different backups");
  });

  test.each([
    { N: 2 ** 30, r: 8, p: 1 },
    { N: 2 ** 18, r: 8, p: 1 },
    { N: 2 ** 15, r: 8, p: 16 },
    { N: 2, r: 2 ** 19, p: 1 },
    { N: 2, r: 1, p: 2 ** 19 },
  ])("the settings %j are refused before any key is made", async (scrypt) => {
    editSeal((seal) => (seal.scrypt = scrypt));

    await expect(findSeal(services, folder)).rejects.toThrow(
      "more memory or time than a phone has",
    );
  });

  test.each([
    [{ scrypt: { N: 1000, r: 8, p: 1 } }, "its “N” entry"],
    [{ salt: "not hex" }, "its “salt” entry"],
    [{ check: "" }, "its “check” entry"],
    [{ version: 3 }, "saved by a newer Stillnear"],
    [{ format: "other" }, "stillnear.json is not a Stillnear backup"],
  ])("a readable file with %j is refused with the cause", async (change, cause) => {
    editSeal((seal) => Object.assign(seal, change));

    await expect(findSeal(services, folder)).rejects.toThrow(cause);
  });
});
