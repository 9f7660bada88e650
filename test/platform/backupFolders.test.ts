import { Platform } from "react-native";
import { deletePerson } from "@/actions/people/deletePerson";
import { createBackupFolders } from "@/platform/backupFolders";
import { createPhotoStore } from "@/platform/photoStore";
import { givenPerson } from "../support/builders";
import { Directory, disk, File, quirks, resetDisk } from "../support/fakeFileSystem";
import { backUp, checkFolder, exportCopy, restore } from "../support/journal";
import { givenPhotos } from "../support/photos";
import { createTestServices } from "../support/services";

jest.mock("expo-file-system", () => jest.requireActual("../support/fakeFileSystem"));
jest.mock("expo-image", () => ({ Image: { clearMemoryCache: jest.fn() } }));
jest.mock("expo-image-manipulator", () => ({}));

const PICKED = Platform.select({ android: "content://picked", ios: "file:///picked" });
const BACKUP = `${PICKED}/Stillnear backup 2027-03-10 12-00-00`;
const COPY = `${PICKED}/Stillnear readable copy 2027-03-10 12-00-00`;
const JPEG = Uint8Array.of(0xff, 0xd8, ...Array(5000).fill(1), 0xff, 0xd9);
const journalFolder = new Directory("file:///journal");
const backupFolders = createBackupFolders(journalFolder);

const willPick = (uri) => Directory.pickDirectoryAsync.mockResolvedValue(new Directory(uri));
const filesIn = (folder) =>
  [...disk.keys()]
    .filter((uri) => uri.startsWith(`${folder}/`) && disk.get(uri) !== null)
    .map((uri) => uri.slice(folder.length + 1));

let services, maya, photo;
const phonesPhoto = () => new File(journalFolder, `photos/${photo}.jpg`);

beforeEach(async () => {
  resetDisk();
  disk.set(PICKED, null);
  willPick(PICKED);
  services = await createTestServices();
  maya = await givenPerson(services);
  [photo] = await givenPhotos(services, maya, 1);
  services = { ...services, backupFolders, photos: createPhotoStore(journalFolder) };
  phonesPhoto().write(JPEG);
});
afterEach(() => jest.restoreAllMocks());

test("a cancelled picker gives no folder", async () => {
  const code = Platform.select({
    android: "ERR_PICKER_CANCELLED",
    ios: "ERR_FILE_PICKING_CANCELLED",
  });
  Directory.pickDirectoryAsync.mockRejectedValue({ code });

  expect(await backupFolders.pick()).toBeNull();
});

test("a picker that fails is not taken for a cancelled one", async () => {
  Directory.pickDirectoryAsync.mockRejectedValue(new Error("no access"));

  await expect(backupFolders.pick()).rejects.toThrow("no access");
});

test("a backup is a folder of sealed files, with its one readable file written last", async () => {
  await backUp(services);

  expect(filesIn(BACKUP)).toEqual([`photos/${photo}.sealed`, "journal.sealed", "stillnear.json"]);
});

test("a readable copy tells the gallery to skip it before any photo arrives", async () => {
  await exportCopy(services);

  expect(filesIn(COPY)).toEqual([".nomedia", `photos/${photo}.jpg`, "journal.json"]);
});

test("a photo that is written short fails the backup, which is taken away", async () => {
  quirks.longestWrite = 4000;

  await expect(backUp(services)).rejects.toThrow("No backup was saved");
  expect(filesIn(PICKED)).toEqual([]);
});

test("a single file keeps its name", async () => {
  await (await backupFolders.pick()).write("Letter.pdf", JPEG);

  expect(filesIn(PICKED)).toEqual(["Letter.pdf"]);
});

test("a single file that is written short is taken away", async () => {
  quirks.longestWrite = 4000;

  await expect((await backupFolders.pick()).write("Letter.pdf", JPEG)).rejects.toThrow("short");
  expect(filesIn(PICKED)).toEqual([]);
});

describe.each([true, false])("where Android lists files under opaque ids: %s", (hidesNames) => {
  beforeEach(() => void (quirks.hidesNames = hidesNames));

  test.each([
    ["backup", backUp, BACKUP],
    ["readable copy", exportCopy, COPY],
  ])("a %s gives back its photo, and leaves nothing in staging", async (_kind, save, folder) => {
    await save(services);
    await deletePerson(services, maya);
    willPick(folder);

    await restore(services);

    expect(filesIn("file:///journal")).toEqual([`photos/${photo}.jpg`]);
    expect(await phonesPhoto().bytes()).toEqual(JPEG);
  });

  test.each(["notes.json", "journal.json"])(
    "a wrong folder with a %s is refused before its pictures are copied",
    async (name) => {
      disk.set(`${PICKED}/${name}`, "{}");
      disk.set(`${PICKED}/holiday.mov`, "large").set(`${PICKED}/photos/beach.jpg`, "large");
      const copy = jest.spyOn(File.prototype, "copy");

      await expect(checkFolder(services)).rejects.toThrow(/no whole backup|not a Stillnear backup/);
      expect(copy.mock.contexts.map((file) => file.textSync())).not.toContain("large");
    },
  );

  test("of a wrong folder full of JSON files, none is copied", async () => {
    for (let index = 0; index < 100; index += 1) disk.set(`${PICKED}/${index}.json`, "{}");
    const copy = jest.spyOn(File.prototype, "copy");

    await expect(checkFolder(services)).rejects.toThrow("no whole backup");
    expect(copy).not.toHaveBeenCalled();
  });
});

test("a backup is saved to a folder that does not yet know its files' sizes", async () => {
  quirks.streamsFiles = true;

  await backUp(services);

  expect(filesIn(BACKUP)).toHaveLength(3);
});

describe("a saved backup", () => {
  beforeEach(async () => {
    await backUp(services);
    willPick(BACKUP);
  });

  test("mends a photo that is blank on the phone", async () => {
    phonesPhoto().write("");

    await restore(services);

    expect(await phonesPhoto().bytes()).toEqual(JPEG);
  });

  test("is read whole from a folder that streams its files", async () => {
    quirks.streamsFiles = true;

    expect((await checkFolder(services)).contents).toMatchObject({ people: 1, photos: 1 });
  });

  test("keeps its own files when it is restored", async () => {
    await restore(services);

    expect(filesIn(BACKUP)).toHaveLength(3);
  });

  test("that has lost its photos folder since the last check lacks the photo", async () => {
    await checkFolder(services);
    new Directory(`${BACKUP}/photos`).delete();

    expect((await checkFolder(services)).contents).toMatchObject({ photos: 0, missingPhotos: 1 });
  });
});
