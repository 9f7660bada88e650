import { fireEvent, screen } from "@testing-library/react-native";
import { getAnimatedStyle } from "react-native-reanimated";
import { editPhoto } from "@/actions/photos/editPhoto";
import { doubleTap, openApp, relaunch, settle, tap, wait } from "../support/app";
import { givenArchive } from "../support/archives";
import { givenPerson } from "../support/builders";
import { givenCaptionedPhotos, givenPhotos, loseFile } from "../support/photos";
import { gesture, isKeptAwake } from "../support/photoScreens";
import { createTestServices, fillDisk } from "../support/services";

let services, maya;
beforeEach(async () => {
  services = await createTestServices();
  maya = await givenPerson(services);
});

const openHerPage = () => openApp(services, { url: `/people/${maya}` });

describe("the slideshow", () => {
  const styleOf = (turn) => getAnimatedStyle(screen.getByTestId(`${turn}-slide`));
  const tapOn = (part, event) =>
    fireEvent.press(
      screen.getAllByTestId("tap-area", { includeHiddenElements: true })[part === "photo" ? 0 : 1],
      event,
    );

  async function play() {
    await openHerPage();
    await tap("Play slideshow");
  }

  test("cannot be started with no photos", async () => {
    await openHerPage();

    expect(screen.getByRole("button", { name: "Play slideshow" })).toBeDisabled();
  });

  test("goes on showing a single photo, with its caption", async () => {
    const [photo] = await givenPhotos(services, maya, 1);
    await editPhoto(services, photo, { caption: "The beach", takenAt: null });
    await play();

    await wait(11_000);

    expect(screen.getByText("The beach")).toBeVisible();
  });

  describe("with a 280-character caption", () => {
    const caption = "The beach.".repeat(28);
    beforeEach(async () => {
      const [photo] = await givenPhotos(services, maya, 2);
      await editPhoto(services, photo, { caption, takenAt: null });
      await play();
    });

    test("pauses on a tap on the caption", () => {
      tapOn("caption");

      expect(screen.getByRole("button", { name: "Resume" })).toBeVisible();
    });

    test("takes swipes on the caption too", () => {
      expect(screen.getByTestId("gesture-area")).toContainElement(screen.getByText(caption));
    });

    test("shows two lines of it while it plays", () => {
      expect(screen.getByText(caption)).toHaveProp("numberOfLines", 2);
    });

    test("shows all of it when paused", () => {
      tapOn("photo");

      expect(screen.getByText(caption).props.numberOfLines).toBeUndefined();
    });
  });

  test("is not paused by the second half of a double tap on Play", async () => {
    const touchAt = (timeStamp) => ({ timeStamp, nativeEvent: { pageX: 300, pageY: 480 } });
    await givenPhotos(services, maya, 1);
    await openHerPage();
    fireEvent.press(screen.getByRole("button", { name: "Play slideshow" }), touchAt(0));
    await settle();

    tapOn("photo", touchAt(250));

    expect(screen.getByRole("button", { name: "Pause" })).toBeVisible();
  });

  test("skips a missing file", async () => {
    const [first] = await givenPhotos(services, maya, 3);
    loseFile(services, first);

    await play();

    expect(screen.getByText("1 of 2")).toBeVisible();
  });

  test("skips a file that is empty", async () => {
    const [first] = await givenPhotos(services, maya, 3);
    await services.photos.write(`photos/${first}.jpg`, new Uint8Array());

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
      tapOn("photo");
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
      await gesture("photo-swipe", [{ translationX }]);

      expect(screen.getByText(place)).toBeVisible();
    });

    test("a double tap on Close does not open the Edit that lies under it", async () => {
      await doubleTap("Close", "button", [/^Edit/, "button"]);

      expect(screen).toHavePathname(`/people/${maya}`);
    });

    test("keeps the screen awake", () => {
      expect(isKeptAwake(services)).toBe(true);
    });

    test("closes with the X", async () => {
      await tap("Close");

      expect(screen.getByRole("heading", { name: "Maya" })).toBeVisible();
    });
  });
});

describe("putting an archive's photos in order", () => {
  let archive;
  const listed = () => screen.getAllByText(/^(Pier|Shed)$/).map(({ props }) => props.children);

  beforeEach(async () => {
    archive = await givenArchive(services);
    await givenCaptionedPhotos(services, archive, ["Pier", "Shed"], "archive");
    await openApp(services, { url: `/archives/${archive}/photo-order` });
  });

  test("shows a move at once", async () => {
    await tap("Move up: Shed");

    expect(listed()).toEqual(["Shed", "Pier"]);
  });

  test("takes back a move that could not be saved", async () => {
    fillDisk(services);

    await tap("Move up: Shed");

    expect(listed()).toEqual(["Pier", "Shed"]);
  });

  test("sets the order of its slideshow", async () => {
    await tap("Move down: Pier");

    await relaunch(services, { url: `/slideshow/${archive}` });

    expect(listed()).toEqual(["Shed"]);
  });
});
