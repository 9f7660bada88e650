import { fireEvent, screen } from "@testing-library/react-native";
import { openApp, pick, relaunch, settle, tap, type, wait } from "../support/app";
import { TODAY } from "../support/builders";
import { createTestServices, fillDisk } from "../support/services";
import { givenItem } from "../support/trackers";
import { itemNames, openNewTracker, openTracker, tick } from "../support/trackerScreens";

let services;
beforeEach(async () => {
  services = await createTestServices({ now: "2027-03-10T12:00" });
});

describe("an item", () => {
  beforeEach(() => openNewTracker(services, ["One", "Two", "Three"]));

  test("is stamped when ticked, with a light haptic", async () => {
    await tick("Two");

    expect(screen.getByText("Said on Mar 10")).toBeVisible();
    expect(services.device.lightHaptic).toHaveBeenCalledTimes(1);
  });

  test("shows its tick before a slow disk has saved it", async () => {
    services.db.write = () => new Promise(() => {});

    await tick("Two");

    expect(screen.getByRole("checkbox", { name: "Two" })).toBeChecked();
  });

  test("loses a tick that could not be saved", async () => {
    fillDisk(services);

    await tick("Two");

    expect(screen.getByRole("checkbox", { name: "Two" })).not.toBeChecked();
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

describe("unticking an item said on 2 March", () => {
  beforeEach(async () => {
    await givenItem(services, { text: "Thanks", doneOn: TODAY - 8, outcome: "She smiled" });
    await openTracker(services);
    await tick("Thanks");
  });

  test("can be undone, with its day and how it went", async () => {
    await tap("Undo");

    expect(screen.getByText("Said on Mar 2 · She smiled")).toBeVisible();
  });

  test("and ticking it again at once keeps its day", async () => {
    await tick("Thanks");

    expect(screen.getByText("Said on Mar 2 · She smiled")).toBeVisible();
  });

  test("and ticking it again later dates it today", async () => {
    await wait(15_000);

    await tick("Thanks");

    expect(screen.getByText("Said on Mar 10 · She smiled")).toBeVisible();
  });
});

describe("in a tracker of two items", () => {
  beforeEach(() => openNewTracker(services, ["Thanks", "Sorry"]));

  test("how it went is one tap away from a tick", async () => {
    await tick("Thanks");

    await tap("Add how it went");

    expect(screen.getByLabelText("How it went")).toHaveProp("autoFocus", true);
  });

  test("Save does not bring back a tick that was undone under the open form", async () => {
    await tick("Thanks");
    await tap(/^Thanks/);
    await tap("Undo");

    await tap("Save");

    expect(screen.getByText("0/2")).toBeVisible();
  });

  test("an item that is let go says why, and leaves the total", async () => {
    await tap("Sorry");

    await tap("Let it go");
    await type("Why you let it go", "It stopped mattering");
    await tap("Save");

    expect(screen.getByText("Let go on Mar 10 · It stopped mattering")).toBeVisible();
    expect(screen.getByText("0/1")).toBeVisible();
  });

  test("an item that is given a day leads the tab", async () => {
    await tap("Sorry");

    await pick("Day", "2027-03-16");
    await tap("Save");

    await tap("Back");
    expect(screen.getByRole("heading", { name: "Coming up, 1" })).toBeVisible();
    expect(screen.getByText("Tuesday · Before she moves")).toBeVisible();
  });

  test("a private note needs no Save, and its first line shows under the item", async () => {
    await tap("Thanks");

    await type("Private note", "Start with the soup\nThen the snow");
    await tap("Back");

    expect(screen.getByText("Start with the soup")).toBeVisible();
    expect(services.device.confirm).not.toHaveBeenCalled();
  });
});

describe("an item that a notification opened", () => {
  const TOO_LONG = "x".repeat(2010);
  let url;
  beforeEach(async () => {
    url = `/items/${await givenItem(services)}`;
    await openApp(services, { url });
  });

  test("leads to its tracker", async () => {
    await tap("Open the tracker");

    expect(screen.getByRole("heading", { name: "Before she moves" })).toBeVisible();
  });

  test("says that its day brings no notification while they are off", async () => {
    services.reminders.setPermission("denied");

    await tap("Tomorrow", "radio");

    expect(screen.getByText("They are off, so none will come that morning.")).toBeVisible();
  });

  test("is not saved with too long a note, and says by how much", async () => {
    await type("Private note", TOO_LONG);

    await tap("Save");

    expect(screen.getByRole("alert", { name: /It is 10 over/ })).toBeVisible();
  });

  test("still has all of too long a note after the app is killed", async () => {
    await type("Private note", TOO_LONG);

    await relaunch(services, { url });

    expect(screen.getByLabelText("Private note")).toHaveDisplayValue(TOO_LONG);
  });

  test("is not left without a question when its note could not be saved", async () => {
    fillDisk(services);
    services.device.confirm.mockResolvedValue(false);
    await type("Private note", "Start with the soup");

    await tap("Back");

    expect(screen.getByRole("alert", { name: /storage is full/ })).toBeVisible();
    expect(screen.getByLabelText("Private note")).toHaveDisplayValue("Start with the soup");
  });
});
