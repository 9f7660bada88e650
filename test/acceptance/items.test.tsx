import { screen } from "@testing-library/react-native";
import { openApp, pick, relaunch, tap, type, wait } from "../support/app";
import { givenArchive } from "../support/archives";
import { givenPerson, TODAY } from "../support/builders";
import { createTestServices, fillDisk } from "../support/services";
import { givenItem, givenQuestion, givenTracker } from "../support/trackers";

let services;
beforeEach(async () => {
  services = await createTestServices({ now: "2027-03-10T12:00" });
});

const tick = (name) => tap(name, "checkbox");

async function openTracker() {
  await openApp(services, { url: "/trackers" });
  await tap(/^Before she moves,/);
}

describe("unticking an item said on 2 March", () => {
  beforeEach(async () => {
    await givenItem(services, { text: "Thanks", doneOn: TODAY - 8, outcome: "She smiled" });
    await openTracker();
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
  beforeEach(async () => {
    await givenTracker(services, { items: ["Thanks", "Sorry"] });
    await openTracker();
  });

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

  test("letting both go closes the tracker", async () => {
    await tap("Let go of what is open");

    await tap("Let 2 items go");

    expect(screen.getByText("Closed")).toBeVisible();
  });

  test("letting both go can be undone", async () => {
    await tap("Let go of what is open");
    await tap("Let 2 items go");

    await tap("Undo");

    expect(screen.getByText("0/2")).toBeVisible();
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

describe("a private note", () => {
  const TOO_LONG = "x".repeat(2010);
  let url;
  beforeEach(async () => {
    url = `/items/${await givenItem(services)}`;
    await openApp(services, { url });
  });

  test("that is too long stops Save, and says by how much", async () => {
    await type("Private note", TOO_LONG);

    await tap("Save");

    expect(screen.getByRole("alert", { name: /It is 10 over/ })).toBeVisible();
  });

  test("that is too long is all there after the app is killed", async () => {
    await type("Private note", TOO_LONG);

    await relaunch(services, { url });

    expect(screen.getByLabelText("Private note")).toHaveDisplayValue(TOO_LONG);
  });

  test("that could not be saved is not left without a question", async () => {
    fillDisk(services);
    services.device.confirm.mockResolvedValue(false);
    await type("Private note", "Start with the soup");

    await tap("Back");

    expect(screen.getByRole("alert", { name: /storage is full/ })).toBeVisible();
    expect(screen.getByLabelText("Private note")).toHaveDisplayValue("Start with the soup");
  });
});

describe("the tracker of someone with an archive", () => {
  beforeEach(async () => {
    const personId = await givenPerson(services, { name: "Dad" });
    await givenTracker(services, {
      personId,
      title: "While we can",
      items: ["Record his stories"],
    });
    await givenArchive(services, { personId, title: "The long way home" });
    await openApp(services, { url: "/trackers" });
  });

  test("shows no words and no figure on the tab", () => {
    expect(screen.getByRole("heading", { name: "At rest" })).toBeVisible();
    expect(screen.queryByText(/Dad|While we can|Record his stories|still ahead|\d/)).toBeNull();
  });

  test("offers no box to tick once its section is opened", async () => {
    await tap("Show trackers at rest");

    expect(screen.getByText("While we can")).toBeVisible();
    expect(screen.queryByRole("checkbox")).toBeNull();
  });

  test("leads to the archive", async () => {
    await tap("Show trackers at rest");
    await tap(/^While we can,/);

    await tap(/Open their archive/);

    expect(screen.getByRole("heading", { name: "The long way home" })).toBeVisible();
  });
});

test("a question for next time is on the person's page, once", async () => {
  const maya = await givenPerson(services, { contactsAgo: [3] });
  await givenQuestion(services, maya, "How the scan went", TODAY + 1);

  await openApp(services, { url: `/people/${maya}` });

  expect(screen.getByRole("checkbox", { name: "How the scan went" })).toBeVisible();
  expect(screen.getByText("For next time · Tomorrow")).toBeVisible();
});
