import { fireEvent, screen } from "@testing-library/react-native";
import { changeKeyDates } from "@/actions/archives/changeKeyDates";
import { savePrivateNote } from "@/actions/trackers/privateNote";
import { openApp, pick, relaunch, tap, type } from "../support/app";
import { archiveOf, givenArchive, momentTextsOf } from "../support/archives";
import { givenPerson } from "../support/builders";
import { givenTomas, tapThrough } from "../support/farewell";
import { createTestServices } from "../support/services";
import { givenTracker } from "../support/trackers";

let services, id, keepsake;
beforeEach(async () => {
  services = await createTestServices({ now: "2027-03-10T12:00" });
  const { tomas } = await givenTomas(services);
  id = await givenArchive(services, { personId: tomas, letter: "Dear Tomas" });
  await changeKeyDates(services, id, { add: { label: "Birthday", date: "--05-02" } });
  await changeKeyDates(services, id, { add: { label: "Died at home", date: "2026-03-10" } });
  keepsake = { url: `/archives/${id}` };
  await openApp(services, keepsake);
});

test("is worded for the reason", () => {
  expect(screen.getByText("In memory of Tomas")).toBeVisible();
});

test("tells the time together in one line", () => {
  expect(screen.getByText("2 contacts over 3 years in this journal")).toBeVisible();
});

test("offers a backup when it has just been finished", () => {
  expect(screen.getByRole("button", { name: "Save a backup" })).toBeVisible();
});

test("gives Back and Edit a title bar before words can scroll under them", () => {
  fireEvent(screen.getByLabelText("Back"), "layout", { nativeEvent: { layout: { height: 64 } } });

  fireEvent.scroll(screen.getByTestId("keepsake"), { nativeEvent: { contentOffset: { y: 190 } } });

  expect(screen.getAllByText("The garden years", { includeHiddenElements: true })).toHaveLength(2);
});

test("shows that it stays covered after “I had to leave” was chosen and taken back", async () => {
  await tap("Edit archive");
  await tap("Title", "radio");
  await tap("I had to leave", "radio");

  await tap("They died", "radio");

  expect(screen.getByRole("switch", { name: "Keep it covered" })).toBeChecked();
});

describe("an edit of the letter", () => {
  beforeEach(async () => {
    await tap("Edit archive");
    await type("Letter", "x");
  });

  test("leaves the finished words standing after Back", async () => {
    await tap("Back");

    expect(screen.getByText("Dear Tomas")).toBeVisible();
  });

  test("is not applied by adding to the story", async () => {
    await tapThrough("Back", "Add dates and moments", "Done");

    expect(screen.getByText("Dear Tomas")).toBeVisible();
  });

  test("replaces them on Done", async () => {
    await tap("Done");

    expect(screen.getByText("x")).toBeVisible();
    expect(screen.queryByText("An edit is waiting")).toBeNull();
  });

  test.each([[["Discard edit"]], [["Back", "Discard"]]])("is dropped by %j", async (buttons) => {
    await tapThrough(...buttons);

    expect(await archiveOf(services, id)).toMatchObject({
      letter: "Dear Tomas",
      pendingWords: null,
    });
  });

  test("is kept whole when the app is killed, even over the limit", async () => {
    await type("Letter", "x".repeat(10_001));

    await relaunch(services, keepsake);

    await tap("Continue editing");
    expect(screen.getByLabelText("Letter").props.value).toHaveLength(10_001);
  });
});

describe("a key date", () => {
  const stored = async (field) => (await archiveOf(services, id)).keyDates.map((one) => one[field]);

  test("is replaced by its edit, not doubled", async () => {
    await tap(/Died at home/);
    await type("What happened", "Died");

    await tap("Save");

    expect(await stored("label")).toEqual(["Birthday", "Died"]);
  });

  test("with no year gets none when it is moved by a day", async () => {
    await tap(/Birthday/);
    await pick("Date", "2000-05-03");

    await tap("Save");

    expect(await stored("date")).toEqual(["--05-03", "2026-03-10"]);
  });

  test("with no year is not given one unasked", async () => {
    await tap(/Birthday/);

    await tap("Full date", "radio");

    expect(screen.getByRole("button", { name: "Date: Not set" })).toBeVisible();
  });

  test("says on the rail that it is one year today", () => {
    expect(screen.getByText("March 10, 2026 · One year today")).toBeVisible();
  });

  test("leads the page on its day once it is to be remembered", async () => {
    await tap(/Died at home/);
    await tap("Remember this day each year", "switch");

    await tap("Save");

    expect(screen.getByText("One year today")).toBeVisible();
  });
});

describe("a moment", () => {
  test("can be written with only a year", async () => {
    await tapThrough("Add dates and moments", "Write a memory");
    await type("What you remember", "The pier");
    await type("Year", "1994");

    await tapThrough("Save", "Done");

    expect(screen.getByRole("button", { name: /The pier/ })).toHaveTextContent(/^1994/);
  });

  test("can be edited", async () => {
    await tap(/bag of chips/);
    await type("What you remember", "Two bags");

    await tap("Save");

    expect(await momentTextsOf(services, id)).toEqual(["Two bags"]);
  });

  test("can be removed", async () => {
    await tapThrough(/bag of chips/, "Remove moment");

    expect(await momentTextsOf(services, id)).toEqual([]);
  });
});

test("an open item's own page offers every closing", async () => {
  await tap(/^Sorry/);
  await tap("Done in their memory", "radio");

  await tap("Save");

  expect(screen.getByText("Done in their memory · March 10, 2027")).toBeVisible();
});

test("the page of unsaid words starts on “Said in my letter”", async () => {
  await tap(/^Sorry/);

  expect(screen.getByRole("radio", { name: "Said in my letter" })).toBeChecked();
});

describe("with no letter, it", () => {
  beforeEach(async () => {
    await tap("Edit archive");
    await type("Letter", "");
    await tap("Done");
  });

  test("leads to writing one", async () => {
    await tap("Write a letter");

    expect(screen.getByPlaceholderText("Dear…")).toBeVisible();
  });

  test("does not suggest that something was said in it", () => {
    expect(screen.getByText("Let it go")).toBeVisible();
    expect(screen.queryByText("Said in my letter")).toBeNull();
  });
});

describe("a long private note", () => {
  const note = "x".repeat(2000);
  beforeEach(async () => {
    const personId = await givenPerson(services);
    const { itemIds } = await givenTracker(services, { personId, items: ["Sorry"] });
    await savePrivateNote(services, itemIds[0], note);
    await relaunch(services, { url: `/archives/${await givenArchive(services, { personId })}` });
  });

  test("shows two lines", () => {
    expect(screen.getByText(note)).toHaveProp("numberOfLines", 2);
  });

  test("can be read whole", async () => {
    await tap("Read the whole note");

    expect(screen.getByText(note)).not.toHaveProp("numberOfLines", 2);
  });
});

describe("a closed item", () => {
  beforeEach(() => tap("Said in my letter: Sorry"));

  test("has today's date", () => {
    expect(screen.getByText("Said in my letter · March 10, 2027")).toBeVisible();
  });

  test("can be given another date", async () => {
    await tap(/Sorry/);
    await pick("Date", "2027-03-01");

    await tap("Save");

    expect(screen.getByText("Said in my letter · March 1, 2027")).toBeVisible();
  });

  test.each([[["Undo"]], [[/Sorry/, "Open it again"]]])(
    "is opened again by %p",
    async (buttons) => {
      await tapThrough(...buttons);

      expect(screen.getByRole("button", { name: "Let it go: Sorry" })).toBeVisible();
    },
  );
});

describe("a dated note", () => {
  beforeEach(async () => {
    await tap("Add a note");
    await pick("Date", "2027-03-01");
    await type("Note", "One year on");
    await tap("Save");
  });

  test("says where it went, since that may be far out of view", () => {
    expect(screen.getByRole("alert")).toHaveTextContent("Kept at the foot of this archive.");
  });

  test("stands under its date", () => {
    expect(screen.getByRole("button", { name: /One year on/ })).toHaveTextContent(/March 1, 2027/);
  });

  test("can be edited", async () => {
    await tap(/One year on/);
    await type("Note", "A year already");
    await tap("Save");

    expect(screen.getByText("A year already")).toBeVisible();
  });

  test("can be deleted", async () => {
    await tapThrough(/One year on/, "Delete note");

    expect(screen.queryByText("One year on")).toBeNull();
  });
});
