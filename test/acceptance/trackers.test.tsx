import { fireEvent, screen } from "@testing-library/react-native";
import { logContact } from "@/actions/contacts/logContact";
import { choose, openApp, pick, settle, tap, type } from "../support/app";
import { aContact, ago, givenPerson } from "../support/builders";
import { countStatements, createTestServices, fillDisk, NOW } from "../support/services";
import { givenTracker, trackerOf } from "../support/trackers";

let services, maya;
beforeEach(async () => {
  services = await createTestServices({ now: "2027-03-10T12:00" });
  maya = await givenPerson(services);
});

const itemNames = () =>
  screen.queryAllByRole("checkbox").map((box) => box.props.accessibilityLabel);
const tick = (name) => tap(name, "checkbox");

async function openTracker(details) {
  const { id } = await givenTracker(services, details);
  await openApp(services, { url: "/trackers" });
  await tap(/^Before she moves,/);
  return id;
}

async function addItem(text) {
  await type("New item", text);
  await tap("Add item");
}

test("a new Words tracker with both items ticked shows 2/2, is complete and gives a toast", async () => {
  await openApp(services, { url: "/trackers" });
  await tap("New tracker");
  await type("Title", "For Maya");
  await tap("Create tracker");
  await addItem("Thanks");
  await addItem("Sorry");

  await tick("Thanks");
  await tick("Sorry");

  expect(screen.getByText("2/2")).toBeVisible();
  expect(screen.getByText("Complete")).toBeVisible();
  expect(screen.getByRole("alert", { name: /“For Maya” is complete.*Well done/ })).toBeVisible();
});

describe("the tab", () => {
  test("explains the two kinds when it is empty", async () => {
    await openApp(services, { url: "/trackers" });

    expect(screen.getByText(/you still want to say/)).toBeVisible();
    expect(screen.getByText(/you still hope to do together/)).toBeVisible();
  });

  test.each([1, 100])("counts %i trackers and draws them in three statements", async (count) => {
    for (let made = 0; made < count; made += 1) await givenTracker(services, { items: ["Thanks"] });
    await openApp(services);

    const statements = await countStatements(services, () => tap("Trackers", "tab"));

    expect(screen.getByRole("heading", { name: `In progress, ${count}` })).toBeVisible();
    expect(statements).toBe(3);
  });

  describe("with one tracker of each kind", () => {
    beforeEach(async () => {
      await givenTracker(services, { personId: maya, items: ["Thanks", "Sorry"] });
      await givenTracker(services, { title: "This year", kind: "experiences", items: ["Dinner"] });
      await openApp(services, { url: "/trackers" });
    });

    test("ticks the next item in place", async () => {
      await tick("Thanks");

      expect(
        screen.getByRole("button", {
          name: "Before she moves, Words to share · Maya, 1 of 2 done",
        }),
      ).toBeVisible();
      expect(itemNames()).toContain("Sorry");
    });

    test("a double tap does not also tick the item that takes its place", async () => {
      await tick("Thanks");

      await tick("Sorry");

      expect(itemNames()).toContain("Sorry");
    });

    test("counts complete trackers apart", async () => {
      await tick("Dinner");

      expect(screen.getByRole("heading", { name: "In progress, 1" })).toBeVisible();
      expect(screen.getByRole("heading", { name: "Complete, 1" })).toBeVisible();
    });

    test("filters by kind", async () => {
      await tap("Experiences", "radio");

      expect(itemNames()).toEqual(["Dinner"]);
    });

    test("loses a deleted person's trackers, and keeps the others", async () => {
      await tap("People", "tab");
      await tap(/^Maya,/);
      await tap("Edit person");

      await tap("Delete person");

      await tap("Trackers", "tab");
      expect(itemNames()).toEqual(["Dinner"]);
    });
  });
});

describe("a tracker", () => {
  test("needs a title", async () => {
    await openApp(services, { url: "/trackers/new" });

    await tap("Create tracker");

    expect(screen.getByRole("alert", { name: "Enter a title." })).toBeVisible();
  });

  test("can change its title, kind and person", async () => {
    await openTracker();
    await tap("Edit tracker");

    await type("Title", "Lisbon");
    await tap("Experiences", "radio");
    await choose("Person", maya);
    await tap("Save");

    expect(screen.getByRole("heading", { name: "Lisbon" })).toBeVisible();
    expect(screen.getByText("Experiences · Maya")).toBeVisible();
  });

  test("is deleted after a question", async () => {
    await openTracker();
    await tap("Edit tracker");

    await tap("Delete tracker");

    expect(services.device.confirm).toHaveBeenCalledTimes(1);
    expect(screen.getByText("Nothing waiting yet")).toBeVisible();
  });

  test("reopens when an item is added", async () => {
    await openTracker({ items: ["Thanks"] });
    await tick("Thanks");

    await addItem("Sorry");

    expect(screen.getByText("Said so far")).toBeVisible();
  });

  test("completes quietly for someone in farewell", async () => {
    await openTracker({
      personId: await givenPerson(services, { stage: "farewell" }),
      items: ["Thanks"],
    });

    await tick("Thanks");

    expect(screen.getByRole("alert")).toHaveTextContent(
      "“Before she moves” is complete. It will be kept here.",
    );
  });
});

describe("adding items", () => {
  beforeEach(() => openTracker());

  test("the return key adds one and leaves the field ready for the next", async () => {
    await type("New item", "Thanks");

    fireEvent(screen.getByLabelText("New item"), "submitEditing");
    await settle();

    expect(itemNames()).toEqual(["Thanks"]);
    expect(screen.getByLabelText("New item")).toHaveDisplayValue("");
  });

  test("pasted lines become one item each", async () => {
    await addItem("- Thanks\r\n\r\n- Sorry");

    expect(itemNames()).toEqual(["Thanks", "Sorry"]);
  });

  test("a line that is too long is pointed out, and the whole paste stays", async () => {
    const paste = `Thanks\n${"x".repeat(290)}`;

    await addItem(paste);

    expect(screen.getByRole("alert", { name: /10 characters over/ })).toBeVisible();
    expect(screen.getByLabelText("New item")).toHaveProp("value", paste);
  });

  test("a failed save puts the words back in the field", async () => {
    fillDisk(services);

    await addItem("Thanks");

    expect(screen.getByLabelText("New item")).toHaveDisplayValue("Thanks");
  });

  test.each([
    ["", "Thank you for "],
    ["You were right", "You were right\nThank you for "],
  ])("a starter after %p fills the field with %p", async (typed, filled) => {
    await type("New item", typed);

    await tap("Thank you for…");

    expect(screen.getByLabelText("New item")).toHaveProp("value", filled);
  });
});

describe("an item", () => {
  beforeEach(() => openTracker({ items: ["One", "Two", "Three"] }));

  test("is stamped when ticked, with a light haptic", async () => {
    await tick("Two");

    expect(screen.getByText("Said on Mar 10")).toBeVisible();
    expect(services.device.lightHaptic).toHaveBeenCalledTimes(1);
  });

  test("can be reworded", async () => {
    await tap("Two");

    await type("Item", "Second");
    await tap("Save");

    expect(itemNames()).toEqual(["One", "Second", "Three"]);
  });

  test("can have its date corrected and a line about how it went", async () => {
    await tick("Two");
    await tap(/^Two/);

    await pick("Said on", "2027-03-02");
    await type("How it went", "She laughed");
    await tap("Save");

    expect(screen.getByText("Said on Mar 2 · She laughed")).toBeVisible();
  });

  test("moves down by a screen reader's action", async () => {
    fireEvent(screen.getByRole("button", { name: "One" }), "accessibilityAction", {
      nativeEvent: { actionName: "moveDown" },
    });
    await settle();

    expect(itemNames()).toEqual(["Two", "One", "Three"]);
  });

  test("moves up by a button", async () => {
    await tap("Three");

    await tap("Move up");

    await tap("Back");
    expect(itemNames()).toEqual(["One", "Three", "Two"]);
  });

  test("comes back in its place after Delete and Undo", async () => {
    await tap("Two");
    await tap("Delete item");
    expect(itemNames()).toEqual(["One", "Three"]);

    await tap("Undo");

    expect(itemNames()).toEqual(["One", "Two", "Three"]);
  });
});

test("ticking one of 200 items does not redraw the others", async () => {
  await openTracker({ items: Array.from({ length: 200 }, (_, index) => `Item ${index}`) });
  await tick("Item 0");
  // React gives an element new props each time that it is drawn.
  const before = screen.getAllByRole("checkbox").map((box) => box.props);

  await tick("Item 3");

  const redrawn = screen.getAllByRole("checkbox").filter((box) => !before.includes(box.props));
  expect(redrawn.map((box) => box.props.accessibilityLabel)).toEqual(["Item 3"]);
});

describe("across the app", () => {
  test("a tracker made from a person's page shows there", async () => {
    await openApp(services, { url: `/people/${maya}` });
    await tap("New tracker");
    await type("Title", "Lisbon");

    await tap("Create tracker");

    await tap("Back");
    expect(
      screen.getByRole("button", { name: "Lisbon, Words to share, 0 of 0 done" }),
    ).toBeVisible();
  });

  test("an item ticked in Log contact is done at the contact's time", async () => {
    const { id } = await givenTracker(services, { personId: maya, items: ["Thanks", "Sorry"] });
    await openApp(services, { url: `/people/${maya}/log-contact` });

    await pick("Date", "2027-03-01");
    await tick("Sorry");
    await tap("Save");

    expect((await trackerOf(services, id)).items).toMatchObject([
      { doneAt: null },
      { doneAt: new Date("2027-03-01T12:00") },
    ]);
  });

  test("the report's note on unsaid words opens the tracker", async () => {
    services.clock.set(ago(60));
    await givenTracker(services, { personId: maya, items: ["Thanks"] });
    services.clock.set(NOW);
    for (const days of [1, 2, 3]) await logContact(services, maya, aContact({ at: ago(days) }));
    await openApp(services, { url: `/people/${maya}/report` });

    await tap("Open the tracker");

    expect(screen.getByRole("heading", { name: "Before she moves" })).toBeVisible();
  });
});
