import { fireEvent, screen } from "@testing-library/react-native";
import { doubleTap, openApp, relaunch, tap, type, wait } from "../support/app";
import { profileOf } from "../support/builders";
import { givenTomas, tapThrough } from "../support/farewell";
import { countRows, createTestServices, fillDisk, select } from "../support/services";
import { givenTracker } from "../support/trackers";

let services, tomas, photoIds;
beforeEach(async () => {
  services = await createTestServices({ now: "2027-03-10T12:00" });
  ({ tomas, photoIds } = await givenTomas(services));
  await givenTracker(services, { personId: tomas, items: ["Why Leeds?"] });
  await openApp(services, { url: `/people/${tomas}` });
  await tap("Create farewell archive");
  await type("Title", "The garden years");
});

const storedLetter = async () => (await select(services, "select letter from archives"))[0][0];

test("a double tap on Continue does not skip the letter", async () => {
  await doubleTap("Continue");

  expect(screen.getByRole("heading", { name: "Your letter" })).toBeVisible();
});

test("a double tap on Finish now does not save", async () => {
  await doubleTap("Finish now", "button", ["Save archive", "button"]);

  expect((await profileOf(services, tomas)).stage).toBe("active");
});

test("a draft with only a title is kept on leaving, and pauses his reminder", async () => {
  await tap("Leave for now");

  expect(screen.getByRole("button", { name: "Continue writing" })).toBeVisible();
  expect(services.reminders.pending()).toEqual([]);
});

test("a draft can be discarded from his page", async () => {
  await tapThrough("Leave for now", "Discard");

  expect(await countRows(services, "archives")).toBe(0);
});

test("the draft of someone who had to leave is covered", async () => {
  await tap("I had to leave", "radio");

  await tap("Leave for now");

  expect(screen.getByText("Kept covered")).toBeVisible();
  expect(screen.queryByText("The garden years")).toBeNull();
});

describe("the review", () => {
  beforeEach(() => tap("Finish now"));

  test("says what saving will do", () => {
    expect(screen.getByText(/stage becomes Farewell, and reminders about them stop/)).toBeVisible();
  });

  test("counts the photos and moments that are taken by default", () => {
    expect(screen.getByText("2 photos")).toBeVisible();
    expect(screen.getByText("1 moment")).toBeVisible();
  });
});

describe("the letter", () => {
  beforeEach(() => tap("Continue"));

  test.each([3000, 10_050])(
    "keeps a letter of %i characters when the app is killed",
    async (length) => {
      await type("Letter", "x".repeat(length));

      await relaunch(services, { url: "/archives" });

      await tap("Continue writing");
      expect(screen.getByLabelText("Letter").props.value).toHaveLength(length);
    },
  );

  test("at 10,010 characters brings its error back into view on finishing", async () => {
    await type("Letter", "x".repeat(10_010));

    await tapThrough("Continue", "Finish now");

    expect(screen.getByRole("alert", { name: /It is 10 over/ })).toBeVisible();
  });

  test("redraws neither the page nor its prompt at a keystroke", async () => {
    const drawn = () =>
      ["Your letter", "If the words won’t come"].map((text) => screen.getByText(text).props);
    const [title, prompt] = drawn();

    await type("Letter", "x".repeat(10_000));

    expect(drawn()[0]).toBe(title);
    expect(drawn()[1]).toBe(prompt);
  });

  test("says when it could not be saved", async () => {
    fillDisk(services);

    await type("Letter", "Dear Tomas");

    expect(screen.getByRole("alert", { name: /storage is full/ })).toBeVisible();
  });

  test("is saved on a retry", async () => {
    const freeSpace = fillDisk(services);
    await type("Letter", "Dear Tomas");
    freeSpace();

    await tap("Try saving again");

    expect(await storedLetter()).toBe("Dear Tomas");
  });

  describe("when each write takes 400 ms", () => {
    const SENTENCE = "I miss you";
    beforeEach(async () => {
      const { write } = services.db;
      let queue = Promise.resolve();
      services.db.write = (work) => {
        queue = queue.then(() => new Promise((resolve) => setTimeout(resolve, 400)));
        return queue.then(() => write(work));
      };
      for (let end = 1; end <= SENTENCE.length; end += 1)
        await type("Letter", SENTENCE.slice(0, end));
    });

    test("is not called saved before it is", () => {
      expect(screen.getByText("Saving…")).toBeVisible();
    });

    test("builds no backlog", async () => {
      await wait(900);

      expect(await storedLetter()).toBe(SENTENCE);
      expect(screen.getByText("Draft saved")).toBeVisible();
    });
  });

  test("takes the chosen unsaid words at the cursor", async () => {
    await type("Letter", "Dear Dad, Love, Al");
    fireEvent(screen.getByLabelText("Letter"), "selectionChange", {
      nativeEvent: { selection: { start: 9, end: 9 } },
    });
    await tap(/Bring in your unsaid words/);
    await tap(/Why Leeds/, "checkbox");

    await tap("Add to the letter");

    expect(await storedLetter()).toBe("Dear Dad,\n\nWhy Leeds?\n\nLove, Al");
  });

  test("is offered an item whose word it already has", async () => {
    await type("Letter", "Sorry that this is late.");

    await tap(/Bring in your unsaid words/);

    expect(screen.getByRole("checkbox", { name: /Sorry/ })).toBeVisible();
  });
});

describe("the key dates", () => {
  beforeEach(() => tapThrough("Continue", "Continue"));

  test("take one with only a year", async () => {
    await tap("Add a date");
    await type("What happened", "Married");
    await tap("Year only", "radio");
    await type("Year", "1978");

    await tap("Save");

    expect(screen.getByRole("button", { name: /Married/ })).toHaveTextContent(/^1978/);
  });

  test("take one from the journal in one tap", async () => {
    await tap("Add Born, May 2, 1950");

    expect(screen.getByRole("button", { name: /Born/ })).toHaveTextContent(/^May 2, 1950/);
  });
});

describe("the moments", () => {
  beforeEach(() => tapThrough("Continue", "Continue", "Continue"));

  test("start with only the closest chosen", () => {
    expect(screen.getByRole("checkbox", { name: /bag of chips/ })).toBeChecked();
    expect(screen.getByRole("checkbox", { name: /We argued/ })).not.toBeChecked();
  });

  test("reach the keepsake as they were ticked", async () => {
    await tap(/bag of chips/, "checkbox");
    await tap(/We argued/, "checkbox");

    await tapThrough("Finish now", "Save archive");

    expect(screen.getByText("We argued")).toBeVisible();
    expect(screen.queryByText("A whole bag of chips")).toBeNull();
  });
});

describe("the photos", () => {
  beforeEach(() => tapThrough("Finish now", /2 photos/));

  test("let another photo be the cover", async () => {
    await tap("Photo 2");

    await tap("Use as cover");

    const covers = await select(
      services,
      "select file_uri from archives join photos on photos.id = cover_photo_id",
    );
    expect(covers).toEqual([[`photos/${photoIds[1]}.jpg`]]);
  });

  test("ask before unticking a photo that has a caption of its own", async () => {
    await tap("Photo 1");
    await type("Caption", "His garden");
    await tap("Save");
    services.device.confirm.mockResolvedValue(false);

    await tap("Photo 1", "checkbox");

    expect(screen.getByRole("button", { name: "His garden" })).toBeVisible();
  });
});
