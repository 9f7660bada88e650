import { screen } from "@testing-library/react-native";
import { logContact } from "@/actions/contacts/logContact";
import { doubleTap, openApp, tap, type, wait } from "../support/app";
import { givenArchive } from "../support/archives";
import { aContact, ago, givenPerson, TODAY } from "../support/builders";
import { countStatements, createTestServices, NOW } from "../support/services";
import { givenQuestion, givenTracker, itemOf, numberedItems } from "../support/trackers";
import { boxesRedrawnBy, itemNames, tick } from "../support/trackerScreens";

let services, maya;
beforeEach(async () => {
  services = await createTestServices({ now: "2027-03-10T12:00" });
  maya = await givenPerson(services);
});

describe("the tab", () => {
  test("explains the two kinds when it is empty", async () => {
    await openApp(services, { url: "/trackers" });

    expect(screen.getByText(/you still want to say/)).toBeVisible();
    expect(screen.getByText(/you still hope to do together/)).toBeVisible();
  });

  test("counts 40 trackers and draws them in four statements", async () => {
    for (let made = 0; made < 40; made += 1) await givenTracker(services, { items: ["Thanks"] });
    await openApp(services);

    const statements = await countStatements(services, () => tap("Trackers", "tab"));

    expect(screen.getByRole("heading", { name: "In progress, 40" })).toBeVisible();
    expect(statements).toBeLessThanOrEqual(4);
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
    });

    test("keeps a ticked item in view for two seconds, also the last one", async () => {
      await tick("Dinner");

      await wait(2000);

      expect(screen.getByRole("checkbox", { name: "Dinner" })).toBeChecked();
    });

    test("then shows the next one", async () => {
      await tick("Thanks");

      await wait(3000);

      expect(itemNames().sort()).toEqual(["Dinner", "Sorry"]);
    });

    test("a double tap on a card's last item does not also tick the card beneath", async () => {
      await doubleTap("Dinner", "checkbox", ["Thanks", "checkbox"]);

      await wait(3000);
      expect(itemNames()).toEqual(["Thanks"]);
    });

    test("shows an undone tick as open again at once", async () => {
      await tick("Thanks");

      await tap("Undo");

      expect(screen.getByRole("checkbox", { name: "Thanks" })).not.toBeChecked();
    });

    test("opens an item from its words, without ticking it", async () => {
      await tap("Thanks");

      expect(screen.getByRole("heading", { name: "To say" })).toBeVisible();
    });

    test("starts a new tracker as the kind that is shown", async () => {
      await tap("Experiences", "radio");

      await tap("New tracker");

      expect(screen.getByRole("radio", { name: /^Experiences/ })).toBeChecked();
    });

    test("redraws only the card that was ticked", async () => {
      expect(await boxesRedrawnBy(() => tick("Thanks"))).toEqual(["Thanks"]);
    });

    test("counts complete trackers apart", async () => {
      await tick("Dinner");

      await wait(3000);
      expect(screen.getByRole("heading", { name: "In progress, 1" })).toBeVisible();
      expect(screen.getByRole("heading", { name: "Complete, 1" })).toBeVisible();
    });

    test("filters by kind", async () => {
      await tap("Experiences", "radio");

      expect(itemNames()).toEqual(["Dinner"]);
    });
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
    const { itemIds } = await givenTracker(services, {
      personId: maya,
      items: ["Thanks", "Sorry"],
    });
    await openApp(services, { url: `/people/${maya}/log-contact` });

    await tap("Yesterday", "radio");
    await tick("Sorry");
    await tap("Save");

    expect((await itemOf(services, itemIds[0])).doneAt).toBeNull();
    expect((await itemOf(services, itemIds[1])).doneAt).toEqual(new Date("2027-03-09T12:00"));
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

  test("a tick in Log contact redraws only its own box", async () => {
    await givenTracker(services, { personId: maya, items: numberedItems(10) });
    await openApp(services, { url: `/people/${maya}/log-contact` });
    await tap("Show 2 more items");

    expect(await boxesRedrawnBy(() => tick("Item 9"))).toEqual(["Item 9"]);
  });

  test("a question for next time is on the person's page, once", async () => {
    const maya = await givenPerson(services, { contactsAgo: [3] });
    await givenQuestion(services, maya, "How the scan went", TODAY + 1);

    await openApp(services, { url: `/people/${maya}` });

    expect(screen.getByRole("checkbox", { name: "How the scan went" })).toBeVisible();
    expect(screen.getByText("For next time · Tomorrow")).toBeVisible();
  });
});
