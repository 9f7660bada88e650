import { Platform } from "react-native";
import { createBackupFolders } from "@/platform/backupFolders";
import { Directory, disk, File, resetDisk } from "../support/fakeFileSystem";

jest.mock("expo-file-system", () => jest.requireActual("../support/fakeFileSystem"));

const PICKED = Platform.select({ android: "content://picked", ios: "file:///picked" });
const folders = createBackupFolders(new Directory("file:///journal"));

beforeEach(() => {
  resetDisk();
  disk.set(PICKED, null);
  Directory.pickDirectoryAsync.mockResolvedValue(new Directory(PICKED));
});

const stage = async () => (await folders.pick()).stage();
const privateFiles = () => [...disk.keys()].filter((uri) => uri.startsWith("file:///journal"));

test("a cancelled picker gives no folder", async () => {
  const code = Platform.select({
    android: "ERR_PICKER_CANCELLED",
    ios: "ERR_FILE_PICKING_CANCELLED",
  });
  Directory.pickDirectoryAsync.mockRejectedValue({ code });

  expect(await folders.pick()).toBeNull();
});

test("a picker that fails is not taken for a cancelled one", async () => {
  Directory.pickDirectoryAsync.mockRejectedValue(new Error("no access"));

  await expect(folders.pick()).rejects.toThrow("no access");
});

test("a backup is a folder of photos and a journal", async () => {
  disk.set("file:///journal/photos/a.jpg", "JPEG");
  const writer = await (await folders.pick()).createBackup("Backup");

  await writer.addPhoto("photos/a.jpg");
  await writer.writeJournal("{}");

  expect(Object.fromEntries(disk)).toMatchObject({
    [`${PICKED}/Backup/photos/a.jpg`]: "JPEG",
    [`${PICKED}/Backup/journal.json`]: "{}",
  });
});

test("a folder with no journal is not copied", async () => {
  disk.set(`${PICKED}/holiday.mov`, "large");

  expect(await stage()).toBeNull();
  expect(privateFiles()).toEqual([]);
});

describe("a folder that holds a backup", () => {
  beforeEach(() => {
    disk.set(`${PICKED}/journal.json`, "{}").set(`${PICKED}/photos/a.jpg`, "JPEG");
  });

  test("can be staged twice in a row", async () => {
    await stage();

    expect(await (await stage()).readJournal()).toBe("{}");
  });

  test("gives its photo to the journal and keeps its own", async () => {
    await (await stage()).takePhoto("photos/a.jpg");
    await folders.clearStaging();

    expect(privateFiles()).toEqual(["file:///journal/photos/a.jpg"]);
    expect(disk.get(`${PICKED}/photos/a.jpg`)).toBe("JPEG");
  });

  test("is recognized when its files are listed under opaque ids", async () => {
    const opaque = Object.assign(new File("content://picked/doc%3D42"), {
      type: "application/json",
    });
    jest.spyOn(Directory.prototype, "list").mockReturnValueOnce([opaque]);

    expect(await stage()).toMatchObject({ journalBytes: 2 });
  });
});
