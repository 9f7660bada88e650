import { act, fireEvent, screen } from "@testing-library/react-native";
import { openApp, pick, relaunch, tap, type, wait } from "../support/app";
import { givenArchive, givenDraft } from "../support/archives";
import { givenPerson } from "../support/builders";
import { givenPhotos, loseFile, somePicked } from "../support/photos";
import { isKeptAwake } from "../support/photoScreens";
import { countRows, createTestServices, select } from "../support/services";

let services, maya, herPage;
beforeEach(async () => {
  services = await createTestServices();
  maya = await givenPerson(services);
  herPage = { url: `/people/${maya}` };
});

const thumbnails = () => screen.queryAllByRole("button", { name: /^Photo \d+$/ });
const willPick = (picked) => jest.spyOn(services.photoLibrary, "pick").mockResolvedValue(picked);
const failToLoad = () =>
  fireEvent(screen.getByTestId("picture"), "error", { nativeEvent: { error: "No such file" } });

function onSecondImport(outcome) {
  const { importImage } = services.photos;
  jest
    .spyOn(services.photos, "importImage")
    .mockImplementationOnce(importImage)
    .mockImplementationOnce(outcome);
}

describe("adding three photos", () => {
  beforeEach(async () => {
    willPick(somePicked(3));
    await openApp(services, herPage);
  });

  test("shows three thumbnails, which load from local files after a relaunch", async () => {
    await tap("Add photos");
    expect(thumbnails()).toHaveLength(3);

    await relaunch(services, herPage);

    const sources = screen.getAllByTestId("picture").map(({ props }) => props.source[0].uri);
    expect(sources).toEqual(
      (await services.photos.list()).map((path) => `file:///journal/${path}`),
    );
  });

  test("says which one is being added", async () => {
    let stop;
    onSecondImport(() => new Promise((_resolve, reject) => (stop = reject)));

    await tap("Add photos");

    expect(screen.getByText("Adding 2 of 3")).toBeVisible();
    await act(async () => stop(new Error("stopped")));
  });

  test.each([
    ["a full disk", "The disk is full.", "Saved 1 of 3 photos. Your phone’s storage is full.", 1],
    [
      "an unreadable photo",
      "Could not decode",
      "Saved 2 of 3 photos. 1 could not be read or stored.",
      2,
    ],
  ])(
    "after %s, says how many were saved and leaves nothing stray",
    async (_fault, error, toast, saved) => {
      onSecondImport(() => Promise.reject(new Error(error)));

      await tap("Add photos");

      expect(screen.getByRole("alert")).toHaveTextContent(toast);
      expect([await countRows(services, "photos"), services.photos.files.size]).toEqual([
        saved,
        saved,
      ]);
    },
  );

  test("deletes the picker's copies", async () => {
    const discardCopies = jest.spyOn(services.photoLibrary, "discardCopies");

    await tap("Add photos");

    expect(discardCopies).toHaveBeenCalledWith(somePicked(3));
  });

  test("without access, explains and offers the system's settings", async () => {
    jest.spyOn(services.photoLibrary, "requestAccess").mockResolvedValue(false);
    await tap("Add photos");

    await tap("Open settings");

    expect(screen.getByText("Stillnear can’t see your photos")).toBeVisible();
    expect(services.device.openSettings).toHaveBeenCalledTimes(1);
  });

  test("keeps the screen awake until the last is in, also after Back", async () => {
    let finish;
    onSecondImport(() => new Promise((resolve) => (finish = resolve)));
    await tap("Add photos");
    await tap("Back");
    expect(isKeptAwake(services)).toBe(true);

    finish({ width: 800, height: 600 });
    await wait(200);

    expect(isKeptAwake(services)).toBe(false);
  });

  test("does nothing when the picker is cancelled", async () => {
    willPick([]);
    const discardCopies = jest.spyOn(services.photoLibrary, "discardCopies");

    await tap("Add photos");

    expect(discardCopies).not.toHaveBeenCalled();
  });

  test("decodes the thumbnails at their own size", async () => {
    await tap("Add photos");

    expect(screen.getAllByTestId("picture")[0]).toHaveProp("enforceEarlyResizing", true);
  });
});

describe("the grid", () => {
  test.each([7, 20])("shows a photo added to %i others", async (others) => {
    await givenPhotos(services, maya, others);
    willPick(somePicked(1));
    await openApp(services, herPage);

    await tap("Add photos");

    expect(screen.getByRole("button", { name: `Photo ${others + 1}` })).toBeVisible();
  });

  test("unfolds the photos that it says are hidden", async () => {
    await givenPhotos(services, maya, 20);
    await openApp(services, herPage);

    await tap("Show 13 more");

    expect(thumbnails()).toHaveLength(20);
  });

  test("shows an archive's ten photos with no empty cell", async () => {
    const archive = await givenArchive(services);
    await givenPhotos(services, archive, 10, "archive");

    await openApp(services, { url: `/archives/${archive}` });

    const widths = screen.getAllByTestId("photo-cell").map(({ props }) => props.style.width);
    expect(widths.map((width) => parseInt(width))).toEqual([
      33, 33, 33, 33, 33, 33, 25, 25, 25, 25,
    ]);
  });
});

describe("a photo", () => {
  beforeEach(async () => {
    willPick([{ uri: "file:///cache/beach.heic", takenAt: "2019-07-14" }]);
    await openApp(services, herPage);
    await tap("Add photos");
    await tap("Photo 1");
    await tap("Edit photo");
  });

  test("starts with its own date", () => {
    expect(screen.getByRole("button", { name: "Date taken: July 14, 2019" })).toBeVisible();
  });

  test("takes a caption and another date", async () => {
    await type("Caption", "The beach");
    await pick("Date taken", "2018-07-01");
    await tap("Save");

    expect(await select(services, "select caption, taken_at from photos")).toEqual([
      ["The beach", "2018-07-01"],
    ]);
  });

  test.each([
    [true, 0],
    [false, 1],
  ])("when removing is confirmed: %s, leaves %i files", async (answer, files) => {
    services.device.confirm.mockResolvedValue(answer);

    await tap("Remove photo");

    expect(services.photos.files.size).toBe(files);
  });
});

describe("a cover chosen for a new person", () => {
  beforeEach(async () => {
    willPick(somePicked(1));
    await openApp(services);
    await tap("Add a person");
    await type("Name", "Jonas");
    await tap("Choose a cover photo");
  });

  test("shows in the People list", async () => {
    await tap("Save");

    expect(screen.getAllByTestId("picture", { includeHiddenElements: true })).toHaveLength(1);
  });

  test("leaves no file behind if the form is discarded", async () => {
    const discardCopies = jest.spyOn(services.photoLibrary, "discardCopies");

    await tap("Back");

    expect(services.photos.files.size).toBe(0);
    expect(discardCopies).toHaveBeenCalledWith(somePicked(1));
  });
});

test("a single photo that cannot be read is not counted out", async () => {
  willPick(somePicked(1));
  jest.spyOn(services.photos, "importImage").mockRejectedValue(new Error("Could not decode"));
  await openApp(services, herPage);

  await tap("Add photos");

  expect(screen.getByRole("alert")).toHaveTextContent(
    "The photo was not saved. It could not be read or stored.",
  );
});

test.each([
  ["died", "photos and from their farewell draft."],
  ["had-to-leave", "photos only."],
])("beside a draft for the reason %s, removing a photo says “%s”", async (reason, words) => {
  const [photo] = await givenPhotos(services, maya, 1);
  await givenDraft(services, maya, { reason });
  await openApp(services, { url: `/photos/${photo}/edit` });

  await tap("Remove photo");

  expect(services.device.confirm.mock.lastCall[0].message).toContain(words);
});

describe("a missing file", () => {
  beforeEach(async () => {
    const [photo] = await givenPhotos(services, maya, 1);
    loseFile(services, photo);
    await openApp(services, herPage);
  });

  test("shows a placeholder that removes its row", async () => {
    failToLoad();

    await tap("Remove missing photo");

    expect(await countRows(services, "photos")).toBe(0);
  });

  test("is noticed without asking the disk while drawing", () => {
    const exists = jest.spyOn(services.photos, "exists");

    failToLoad();

    expect(screen.getByText("Missing")).toBeVisible();
    expect(exists).not.toHaveBeenCalled();
  });

  test("leaves nothing to play", () => {
    expect(screen.getByRole("button", { name: "Play slideshow" })).toBeDisabled();
  });
});

test("an archive's card does not offer to remove a cover whose file is missing", async () => {
  await givenPhotos(services, await givenArchive(services), 1, "archive");
  await openApp(services, { url: "/archives" });

  failToLoad();

  expect(screen.getByRole("button", { name: /The garden years/ })).toBeVisible();
  expect(screen.queryByText("Remove")).toBeNull();
});
