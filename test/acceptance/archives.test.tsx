import { screen } from "@testing-library/react-native";
import { tickItem } from "@/actions/trackers/tickItem";
import { openApp, pick, relaunch, tap, type, wait } from "../support/app";
import { givenArchive } from "../support/archives";
import { givenPerson, profileOf } from "../support/builders";
import { givenPhotos } from "../support/photos";
import { countRows, createTestServices, fillDisk, select } from "../support/services";
import { givenTracker } from "../support/trackers";

let services, tomas, photoIds;
beforeEach(async () => {
  services = await createTestServices({ now: "2027-03-10T12:00" });
  tomas = await givenPerson(services, {
    name: "Tomas",
    birthday: "1950-05-02",
    contactsAgo: [5, 1100],
  });
  photoIds = await givenPhotos(services, tomas, 2);
  const { itemIds } = await givenTracker(services, {
    personId: tomas,
    items: ["Thank you", "I forgive you"],
  });
  await tickItem(services, itemIds[0], true);
});

/** Presses the buttons one by one, at a pace that is no double tap. */
async function proceed(...buttons) {
  for (const button of buttons) {
    await wait(400);
    await tap(button);
  }
}

async function openTomas() {
  await openApp(services);
  await tap(/^Tomas,/);
}

describe("making an archive for a person", () => {
  beforeEach(async () => {
    await openTomas();
    await tap("Create farewell archive");
    await type("Title", "The garden years");
    await tap("They died", "radio");
    await proceed("Continue");
  });

  test("moves him to farewell, cancels his reminder, and lists the photos and the snapshot", async () => {
    await proceed("Continue", "Continue", "Choose all", "Continue", "Save archive");

    expect(await profileOf(services, tomas)).toMatchObject({
      stage: "farewell",
      reminder: { state: "cancelled" },
    });
    expect(screen.getByRole("heading", { name: "Photos, 2" })).toBeVisible();
    expect(screen.getByRole("heading", { name: "What was said, 1" })).toBeVisible();
    expect(screen.getByText("I forgive you")).toBeVisible();
  });

  test("says what saving will do, and a double tap does not skip that", async () => {
    await proceed("Finish now");

    await tap("Save archive");

    expect(screen.getByText(/stage becomes Farewell, and reminders about them stop/)).toBeVisible();
  });

  test("words the keepsake for the reason, and shows the time together", async () => {
    await proceed("Finish now", "Save archive");

    expect(screen.getByText("In memory of Tomas")).toBeVisible();
    expect(screen.getByText("3 years")).toBeVisible();
    expect(screen.getByText("2 calls")).toBeVisible();
  });

  test.each([3000, 10_050])(
    "keeps a letter of %i characters when the app is killed",
    async (length) => {
      await type("Letter", "x".repeat(length));

      await relaunch(services, { url: "/archives" });

      await tap("Continue writing");
      expect(screen.getByLabelText("Letter").props.value).toHaveLength(length);
    },
  );

  test("does not finish with a letter over the limit", async () => {
    await type("Letter", "x".repeat(10_050));

    await proceed("Continue", "Finish now");

    expect(screen.getByRole("alert", { name: /It is 50 over/ })).toBeVisible();
  });

  test("says when the letter could not be saved, and saves it on a retry", async () => {
    const freeSpace = fillDisk(services);
    await type("Letter", "Dear Tomas");
    expect(screen.getByRole("alert", { name: /storage is full/ })).toBeVisible();

    freeSpace();
    await tap("Try saving again");

    expect(await select(services, "select letter from archives")).toEqual([["Dear Tomas"]]);
  });

  test("brings his unsaid words into the letter", async () => {
    await type("Letter", "Dear Tomas,");

    await tap(/Bring in your unsaid words/);

    expect(screen.getByLabelText("Letter")).toHaveProp("value", "Dear Tomas,\n\nI forgive you");
  });

  test("takes a key date with only a year, and an offered one", async () => {
    await proceed("Continue", "Add a date");
    await type("What happened", "Married");
    await tap("I only know the year", "checkbox");
    await type("Year", "1978");

    await proceed("Save", "Add Birthday, May 2, 1950", "Finish now", "Save archive");

    expect(screen.getAllByText(/^(1978|May 2, 1950)$/).map(({ props }) => props.children)).toEqual([
      "May 2, 1950",
      "1978",
    ]);
  });

  test("lets another photo be the cover", async () => {
    await proceed("Continue", "Continue", "Choose all", "Photo 2");

    await tap("Use as cover");

    const covers = await select(
      services,
      "select file_uri from archives join photos on photos.id = cover_photo_id",
    );
    expect(covers).toEqual([[`photos/${photoIds[1]}.jpg`]]);
  });

  test("asks before unticking a photo that has a caption of its own", async () => {
    await proceed("Continue", "Continue", "Choose all", "Photo 1");
    await type("Caption", "His garden");
    await tap("Save");
    services.device.confirm.mockResolvedValue(false);

    await tap("Photo 1", "checkbox");

    expect(screen.getByRole("button", { name: "His garden" })).toBeVisible();
  });

  test("left for now, says that his reminders are paused", async () => {
    await proceed("Leave for now", "Back");

    expect(screen.getByRole("button", { name: /^Tomas, Active, Reminders paused/ })).toBeVisible();
  });

  test("can be discarded from his page", async () => {
    await proceed("Leave for now", "Discard");

    expect(await countRows(services, "archives")).toBe(0);
  });
});

describe("an archive with no person", () => {
  beforeEach(async () => {
    await openApp(services, { url: "/archives" });
    await tap("New archive");
  });

  test("needs a title", async () => {
    await proceed("Continue", "Finish now");

    expect(screen.getByRole("alert", { name: "Give the archive a title." })).toBeVisible();
  });

  test("needs nothing else, and leaves its empty parts out", async () => {
    await type("Title", "The old house");

    await proceed("Finish now", "Save archive");

    expect(screen.getAllByRole("heading").map(({ props }) => props.children)).toEqual([
      "The old house",
    ]);
  });

  test("leaves no draft behind if nothing was entered", async () => {
    await tap("Leave for now");

    expect(screen.getByText("A place for farewells")).toBeVisible();
  });
});

describe("a finished archive", () => {
  let archivePage;
  beforeEach(async () => {
    const id = await givenArchive(services, { personId: tomas, photoIds, letter: "Dear Tomas" });
    archivePage = { url: `/archives/${id}` };
    await openTomas();
  });

  test("keeps his name and still plays after he is deleted", async () => {
    await proceed("Edit person", "Delete person");

    await tap("Archives", "tab");
    await proceed(/Tomas · March 10, 2027/, "Play slideshow");
    await wait(5000);

    expect(await countRows(services, "people")).toBe(0);
    expect(screen.getByText("2 of 2")).toBeVisible();
  });

  test("leaves him with no score and no days since", async () => {
    await tap("Back");

    expect(screen.getByRole("button", { name: "Tomas, Farewell, Reminders paused" })).toBeVisible();
  });

  test("stays when he comes back from farewell, and reminders restart", async () => {
    await tap("Change stage");
    await tap("Steady", "radio");

    expect(screen.getByText("The garden years")).toBeVisible();
    expect(services.reminders.pending()).toMatchObject([{ dueAt: new Date("2027-04-09T12:00") }]);
  });

  test("keeps an edit of the letter when the app is killed", async () => {
    await proceed(/The garden years/, "Edit archive");
    await type("Letter", "Dear Dad");

    await relaunch(services, archivePage);

    expect(screen.getByText("Dear Dad")).toBeVisible();
  });

  test("keeps an edit over the limit aside, whole", async () => {
    await proceed(/The garden years/, "Edit archive");
    await type("Letter", "x".repeat(10_001));

    await relaunch(services, archivePage);

    expect(screen.getByText("Dear Tomas")).toBeVisible();
    await tap(/An edit is waiting/);
    expect(screen.getByLabelText("Letter").props.value).toHaveLength(10_001);
  });

  test("can be deleted, which leaves him and his photos alone", async () => {
    await proceed(/The garden years/, "Edit archive", "Delete archive");

    expect(screen.queryByText("The garden years")).toBeNull();
    expect(screen.getByText("Farewell")).toBeVisible();
    expect(services.photos.files.size).toBe(2);
  });

  describe("with a dated note", () => {
    beforeEach(async () => {
      await proceed(/The garden years/, "Add a note");
      await pick("Date", "2027-03-01");
      await type("Note", "One year on");
      await tap("Save");
    });

    test("shows it under its date", () => {
      expect(screen.getByRole("button", { name: /One year on/ })).toHaveTextContent(
        /March 1, 2027/,
      );
    });

    test("can edit it", async () => {
      await tap(/One year on/);
      await type("Note", "A year already");
      await tap("Save");

      expect(screen.getByText("A year already")).toBeVisible();
    });

    test("can delete it", async () => {
      await proceed(/One year on/, "Delete note");

      expect(screen.queryByText("One year on")).toBeNull();
    });
  });
});
