import { ImageManipulator } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";
import { phonePhotoLibrary } from "@/platform/photoLibrary";
import { createPhotoStore } from "@/platform/photoStore";
import { Directory, disk, Paths, resetDisk } from "../support/fakeFileSystem";

jest.mock("expo-file-system", () => jest.requireActual("../support/fakeFileSystem"));
jest.mock("expo-image", () => ({ Image: { clearMemoryCache: jest.fn() } }));
jest.mock("expo-image-manipulator", () => ({ ImageManipulator: {}, SaveFormat: { JPEG: "jpeg" } }));
jest.mock("expo-image-picker", () => ({
  requestMediaLibraryPermissionsAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

let store, unreleased;
beforeEach(() => {
  resetDisk();
  store = createPhotoStore(new Directory("file:///journal"));
  unreleased = 0;
});

const files = () => [...disk].filter(([, contents]) => contents !== null);

/** Like the real one, it enlarges as readily as it shrinks, and stretches when given both sides. */
function givenImage(width, height, { savingFails = false } = {}) {
  const held = (object) => {
    unreleased += 1;
    return { ...object, release: () => (unreleased -= 1) };
  };
  async function saveAsync({ format }) {
    if (savingFails) throw new Error("cannot encode");
    disk.set("file:///cache/ImageManipulator/out", format);
    return { uri: "file:///cache/ImageManipulator/out", width: this.width, height: this.height };
  }
  ImageManipulator.manipulate = () =>
    held({
      resize(to) {
        [width, height] = [
          to.width ?? (width * to.height) / height,
          to.height ?? (height * to.width) / width,
        ];
        return this;
      },
      renderAsync: async () => held({ width, height, saveAsync }),
    });
}

describe("the photo store", () => {
  const importImage = () => store.importImage("file:///cache/ImagePicker/a.heic", "photos/a.jpg");

  test.each([
    [3024, 4032, 1536, 2048],
    [4032, 3024, 2048, 1536],
    [800, 600, 800, 600],
  ])("stores %i × %i as %i × %i", async (sourceWidth, sourceHeight, width, height) => {
    givenImage(sourceWidth, sourceHeight);

    expect(await importImage()).toEqual({ width, height });
  });

  test("leaves one JPEG, listed by its relative path", async () => {
    givenImage(800, 600);

    await importImage();

    expect(files()).toEqual([["file:///journal/photos/a.jpg", "jpeg"]]);
    expect(await store.list()).toEqual(["photos/a.jpg"]);
  });

  test.each([false, true])(
    "releases every decoded image when saving fails: %s",
    async (savingFails) => {
      givenImage(8000, 6000, { savingFails });

      await Promise.allSettled([importImage()]);

      expect(unreleased).toBe(0);
    },
  );

  test("refuses when the disk is nearly full", async () => {
    Paths.availableDiskSpace = 1000;

    await expect(importImage()).rejects.toThrow("disk is full");
  });

  test("gives a file that is gone the size 0", () => {
    expect(store.sizeOf("photos/gone.jpg")).toBe(0);
  });

  test("does not mind removing a file that is gone", async () => {
    await expect(store.remove("photos/gone.jpg")).resolves.toBeUndefined();
  });

  test("sweeps the picker's originals out of the cache", async () => {
    disk.set("file:///cache/ImagePicker", null).set("file:///cache/ImagePicker/a.heic", "GPS");

    await store.clearCaches();

    expect(files()).toEqual([]);
  });
});

describe("the photo library", () => {
  test.each([
    ["all", "granted", true],
    ["limited", "granted", true],
    ["none", "denied", false],
  ])("with access to %s photos (%s), may pick: %s", async (accessPrivileges, status, mayPick) => {
    // The module would also grant a request to add photos only, which lets none be read.
    ImagePicker.requestMediaLibraryPermissionsAsync.mockImplementation(async (writeOnly) =>
      writeOnly
        ? { status: "granted", granted: true, accessPrivileges: "all" }
        : { status, granted: status === "granted", accessPrivileges },
    );

    expect(await phonePhotoLibrary.requestAccess()).toBe(mayPick);
  });

  test.each([
    [{ DateTimeOriginal: "2019:07:14 23:50:00" }, "2019-07-14"],
    [{ DateTimeOriginal: "0000:00:00 00:00:00" }, null],
    [null, null],
  ])("reads the EXIF %j as the date %s", async (exif, takenAt) => {
    ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: "a", exif }] });

    expect(await phonePhotoLibrary.pick("several")).toEqual([{ uri: "a", takenAt }]);
  });

  test("picks nothing when the user cancels", async () => {
    ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await phonePhotoLibrary.pick("one")).toEqual([]);
  });

  test("discards copies in the cache, and never a file outside it", async () => {
    disk.set("file:///cache/ImagePicker/a.heic", "copy").set("file:///DCIM/b.heic", "original");

    await phonePhotoLibrary.discardCopies(files().map(([uri]) => ({ uri })));

    expect(files()).toEqual([["file:///DCIM/b.heic", "original"]]);
  });
});
