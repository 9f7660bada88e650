import { describeContents, describeSavedAt, isWholeJpeg } from "@/domain/backup/contents";
import { backupFolderName } from "@/domain/backup/folderName";
import { LIST_NAMES } from "@/domain/backup/format";
import { isAffordable, KEY_COST, keyCostSchema } from "@/domain/backup/keyCost";
import { mapRecords } from "@/domain/backup/mapRecords";
import { shouldOfferBackup } from "@/domain/backup/offer";
import { choosePassphraseSchema, enterPassphraseSchema } from "@/domain/backup/passphrase";
import { describeSetAside, exportFolderName } from "@/domain/setAside";
import { ago, TODAY } from "../support/builders";

const faultsIn = (schema, input) =>
  schema.safeParse(input).error?.issues.map(({ path, message }) => `${path}: ${message}`) ?? [];

test.each([
  ["12345678", "12345678", []],
  ["12345678", " １２３４５６７８\n", []],
  ["1234567 ", "1234567 ", ["passphrase: Use at least 8 characters."]],
  ["12345678", "12345679", ["repeated: The two do not match yet."]],
])("choosing %j and repeating %j has the faults %j", (passphrase, repeated, faults) => {
  expect(faultsIn(choosePassphraseSchema, { passphrase, repeated })).toEqual(faults);
});

test("an empty passphrase is not tried", () => {
  expect(faultsIn(enterPassphraseSchema, { passphrase: "", repeated: "" })).toEqual([
    "passphrase: Enter the passphrase.",
  ]);
});

test("the cost that a phone seals with is one that a phone will open", () => {
  expect(isAffordable(keyCostSchema.parse(KEY_COST))).toBe(true);
});

test.each([
  [{ N: 2 ** 16, r: 8, p: 2 }, true],
  [{ N: 2 ** 16, r: 8, p: 3 }, false],
  [{ N: 2, r: 32, p: 16 }, true],
  [{ N: 2, r: 33, p: 1 }, false],
  [{ N: 2, r: 1, p: 17 }, false],
])("a phone can afford the key of %j: %s", (cost, canAfford) => {
  expect(isAffordable(keyCostSchema.parse(cost))).toBe(canAfford);
});

test.each([
  ["ffd8 01 ffd9", true],
  ["ffd8 01 ffd9 0000", true],
  ["00d8 01 ffd9", false],
  ["ff00 01 ffd9", false],
  ["ffd8 01 00d9", false],
])("the bytes %s are a whole photo: %s", (hex, isWhole) => {
  expect(isWholeJpeg(Buffer.from(hex.replaceAll(" ", ""), "hex"))).toBe(isWhole);
});

test("long work pauses after each thousand records, and says how far it is", async () => {
  const empty = Object.fromEntries(LIST_NAMES.map((name) => [name, []]));
  const pause = jest.fn();

  await mapRecords(
    { ...empty, people: Array(500).fill(1), contacts: Array(2000).fill(1) },
    String,
    pause,
  );

  expect(pause.mock.calls).toEqual([[40], [80]]);
});

test("an archive that is newer than the last backup offers another", () => {
  const history = { lastBackupAt: ago(5), changedSinceBackupAt: ago(1), backupPutOffAt: null };

  expect(shouldOfferBackup(history, TODAY, ago(0))).toBe(true);
});

test("a backup says what it holds", () => {
  expect(describeContents({ people: 2, contacts: 1200, trackers: 1, archives: 0, photos: 3 })).toBe(
    "2 people, 1,200 contacts, 1 tracker, 0 archives and 3 photos",
  );
});

test.each([
  [false, "March 10, 2027 at 9:05 PM"],
  [true, "March 10, 2027 at 21:05"],
])("with the 24-hour switch %s, a backup was saved on %s", (is24Hours, words) => {
  expect(describeSavedAt(new Date("2027-03-10T21:05"), is24Hours).replace(/\s/g, " ")).toBe(words);
});

test("a backup's folder is named to the second", () => {
  expect(backupFolderName("backup", new Date("2027-03-10T21:05:07"))).toBe(
    "Stillnear backup 2027-03-10 21-05-07",
  );
});

test("two damaged journals that are exported together get a folder each", () => {
  expect([0, 1].map((index) => exportFolderName(ago(0), index))).toEqual([
    "Stillnear damaged files 2027-03-10 12-00-00",
    "Stillnear damaged files 2027-03-10 12-00-00 (2)",
  ]);
});

test("damaged files are counted as journals and photos", () => {
  const journals = [{ paths: ["journal.db", "photos/a.jpg"] }, { paths: ["journal.db"] }];

  expect(describeSetAside(journals)).toBe("2 journals and 1 photo");
});
