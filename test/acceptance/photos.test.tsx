import { act, screen } from "@testing-library/react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { getAnimatedStyle } from "react-native-reanimated";
import { editPhoto } from "@/actions/photos/editPhoto";
import { openApp, pick, relaunch, tap, type, wait } from "../support/app";
import { givenPerson } from "../support/builders";
import { givenPhotos, somePicked } from "../support/photos";
import { countRows, createTestServices, select } from "../support/services";

let services, maya, herPage;
beforeEach(async () => {
  services = await createTestServices();
  maya = await givenPerson(services);
  herPage = { url: `/people/${maya}` };
});

const thumbnails = () => screen.queryAllByRole("button", { name: /^Photo \d+$/ });
const never = () => new Promise(() => {});
const willPick = (picked) => jest.spyOn(services.photoLibrary, "pick").mockResolvedValue(picked);
const loseFile = (photoId) => services.photos.files.delete(`photos/${photoId}.jpg`);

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

  test("finishes at the next launch if the app was killed in the picker", async () => {
    services.photoLibrary.pick.mockImplementation(never);
    await tap("Add photos");
    jest.spyOn(services.photoLibrary, "recoverSelection").mockResolvedValueOnce(somePicked(3));

    await relaunch(services, herPage);

    expect(thumbnails()).toHaveLength(3);
  });
});

describe("a photo", () => {
  beforeEach(async () => {
    willPick([{ uri: "file:///cache/beach.heic", takenAt: "2019-07-14" }]);
    await openApp(services, herPage);
    await tap("Add photos");
    await tap("Photo 1");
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

test("a missing file shows a placeholder that removes its row", async () => {
  const [photo] = await givenPhotos(services, maya, 1);
  loseFile(photo);
  await openApp(services, herPage);

  await tap("Remove missing photo");

  expect(await countRows(services, "photos")).toBe(0);
});

describe("the slideshow", () => {
  const styleOf = (turn) => getAnimatedStyle(screen.getByTestId(`${turn}-slide`));
  const gesture = (name, events) =>
    act(async () => fireGestureHandler(getByGestureTestId(name), events));

  async function play() {
    await openApp(services, herPage);
    await tap("Play slideshow");
  }

  test("cannot be started with no photos", async () => {
    await openApp(services, herPage);

    expect(screen.getByRole("button", { name: "Play slideshow" })).toBeDisabled();
  });

  test("goes on showing a single photo, with its caption", async () => {
    const [photo] = await givenPhotos(services, maya, 1);
    await editPhoto(services, photo, { caption: "The beach", takenAt: null });
    await play();

    await wait(11_000);

    expect(screen.getByText("The beach")).toBeVisible();
  });

  test("skips a missing file", async () => {
    const [first] = await givenPhotos(services, maya, 3);
    loseFile(first);

    await play();

    expect(screen.getByText("1 of 2")).toBeVisible();
  });

  test("holds three photos of twelve", async () => {
    await givenPhotos(services, maya, 12);

    await play();

    expect(screen.getAllByTestId("picture")).toHaveLength(3);
  });

  describe("of three photos", () => {
    beforeEach(async () => {
      await givenPhotos(services, maya, 3);
      await play();
    });

    test("advances every 5 seconds", async () => {
      await wait(4800);
      expect(screen.getByText("1 of 3")).toBeVisible();

      await wait(200);
      expect(screen.getByText("2 of 3")).toBeVisible();

      await wait(5000);
      expect(screen.getByText("3 of 3")).toBeVisible();
    });

    test("crossfades from one to the next", async () => {
      await wait(5000);

      await wait(450);

      expect(styleOf("previous").opacity).toBeCloseTo(0.5, 1);
      expect(styleOf("current").opacity).toBeCloseTo(0.5, 1);
    });

    test("a tap pauses it, motion included", async () => {
      await wait(2000);
      await gesture("slide-tap");
      await wait(50);
      const { transform } = styleOf("current");

      await wait(20_000);

      expect(screen.getByText("1 of 3")).toBeVisible();
      expect(transform[0].scale).toBeGreaterThan(1);
      expect(styleOf("current").transform).toEqual(transform);
    });

    test("resumes with the time that the photo had left", async () => {
      await wait(4000);
      await tap("Pause");
      await tap("Resume");

      await wait(1000);

      expect(screen.getByText("2 of 3")).toBeVisible();
    });

    test.each([
      [-120, "2 of 3"],
      [120, "3 of 3"],
    ])("a swipe of %i points skips to %s", async (translationX, place) => {
      await gesture("slide-swipe", [{ translationX }]);

      expect(screen.getByText(place)).toBeVisible();
    });

    test("closes with the X", async () => {
      await tap("Close");

      expect(screen.getByRole("heading", { name: "Maya" })).toBeVisible();
    });
  });
});
