import { fireEvent, screen } from "@testing-library/react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { choose, openApp, settle, tap, type, wait } from "../support/app";
import { givenPerson } from "../support/builders";
import { createTestServices, fillDisk } from "../support/services";
import { numberedItems } from "../support/trackers";
import { boxesRedrawnBy, itemNames, openNewTracker, tick } from "../support/trackerScreens";

let services, maya;
beforeEach(async () => {
  services = await createTestServices({ now: "2027-03-10T12:00" });
  maya = await givenPerson(services);
});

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

describe("a tracker", () => {
  test("needs a title", async () => {
    await openApp(services, { url: "/trackers/new" });

    await tap("Create tracker");

    expect(screen.getByRole("alert", { name: "Enter a title." })).toBeVisible();
  });

  test("can change its title, kind and person", async () => {
    await openNewTracker(services);
    await tap("Edit tracker");

    await type("Title", "Lisbon");
    await tap("Experiences", "radio");
    await choose("Person", maya);
    await tap("Save");

    expect(screen.getByRole("heading", { name: "Lisbon" })).toBeVisible();
    expect(screen.getByText("Experiences · Maya")).toBeVisible();
  });

  test("is deleted after one question, and none about what was typed in New item", async () => {
    await openNewTracker(services);
    await type("New item", "Half a thought");
    await tap("Edit tracker");

    await tap("Delete tracker");

    expect(services.device.confirm.mock.calls).toMatchObject([[{ title: "Delete this tracker?" }]]);
    expect(screen.getByText("Nothing waiting yet")).toBeVisible();
  });

  test("tells two Sams apart in its Person chooser", async () => {
    await givenPerson(services, { name: "Sam", type: "friend" });
    await givenPerson(services, { name: "Sam", type: "colleague" });
    await openApp(services, { url: "/trackers/new" });

    await choose("Person", maya);

    expect(screen.getByLabelText("Person").props.items.map(({ label }) => label)).toEqual([
      "No one in particular",
      "Maya",
      "Sam (colleague)",
      "Sam (friend)",
    ]);
  });

  test("is closed by letting all of it go", async () => {
    await openNewTracker(services, ["Thanks", "Sorry"]);
    await tap("Edit tracker");
    await tap("Let go of what is open");

    await tap("Let 2 items go");

    expect(screen.getByText("Closed")).toBeVisible();
  });

  test("is open again when letting all of it go is undone", async () => {
    await openNewTracker(services, ["Thanks", "Sorry"]);
    await tap("Let go of what is open");
    await tap("Let 2 items go");

    await tap("Undo");

    expect(screen.getByText("0/2")).toBeVisible();
  });
});

describe("adding items", () => {
  beforeEach(() => openNewTracker(services));

  test("the return key adds one and leaves the field ready for the next", async () => {
    await type("New item", "Thanks");

    fireEvent(screen.getByLabelText("New item"), "submitEditing");
    await settle();

    expect(itemNames()).toEqual(["Thanks"]);
    expect(screen.getByLabelText("New item")).toHaveDisplayValue("");
  });

  test("the starters make room for an added item while the keyboard is up", async () => {
    const keyboardUp = jest.replaceProperty(useKeyboardState(), "isVisible", true);

    await addItem("Thanks");

    keyboardUp.restore();
    expect(screen.queryByText("Need a start?")).toBeNull();
  });

  test.each([
    ["One\nTwo", 1],
    ["One\nTwo\nThree", 0],
  ])("after %j, the starters show %i times", async (items, times) => {
    await addItem(items);

    expect(screen.queryAllByText("Need a start?")).toHaveLength(times);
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

  test("an opening quotation mark is no fault", async () => {
    await type("New item", "“");

    expect(screen.queryByRole("alert")).toBeNull();
  });

  test("a paste of 625,000 lines is refused", async () => {
    await addItem("Thanks\n".repeat(625_000));

    expect(screen.getByRole("alert")).toBeVisible();
    expect(itemNames()).toEqual([]);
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

describe("a tracker of 200 items", () => {
  beforeEach(() => openNewTracker(services, numberedItems(200)));

  test("redraws only the item that is ticked", async () => {
    await tick("Item 0");

    expect(await boxesRedrawnBy(() => tick("Item 3"))).toEqual(["Item 3"]);
  });

  test("does not redraw its list for a keystroke", async () => {
    await wait(1000);
    const before = screen.getByText("0/200").props;

    await type("New item", "T");

    expect(screen.getByText("0/200").props).toBe(before);
  });

  test("shows an added item", async () => {
    await addItem("The last one");

    expect(itemNames().at(-1)).toBe("The last one");
  });

  test("shows an item that is added after one was deleted", async () => {
    await tap("Item 0");
    await tap("Delete item");

    await addItem("The last one");

    expect(itemNames().at(-1)).toBe("The last one");
  });

  test("still leads to its first items after an addition", async () => {
    await addItem("The last one");

    await tap("Show 189 earlier items");

    expect(itemNames()[0]).toBe("Item 0");
  });
});
