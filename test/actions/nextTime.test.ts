import { takeSpace } from "@/actions/people/takeSpace";
import { editTracker } from "@/actions/trackers/editTracker";
import { letItemGo } from "@/actions/trackers/letItemGo";
import { tickItem } from "@/actions/trackers/tickItem";
import { countTrackers, listTrackerPage, listTrackers } from "@/db/trackers";
import { listComingUp, listNextTimeItems } from "@/db/waitingItems";
import { givenPerson, TODAY } from "../support/builders";
import { createTestServices } from "../support/services";
import { givenItem, givenLetGoTracker, givenQuestion, givenTracker } from "../support/trackers";

let services, maya;
beforeEach(async () => {
  services = await createTestServices();
  maya = await givenPerson(services);
});

const trackersOf = (personId) => services.db.read((tx) => listTrackers(tx, personId));
const textsOf = async (read) => (await services.db.read(read)).map(({ text }) => text);
const comingUp = (lastDay) => textsOf((tx) => listComingUp(tx, TODAY, lastDay));
const toAskMaya = () => textsOf((tx) => listNextTimeItems(tx, maya, TODAY));

describe("questions for next time", () => {
  test("go into one Words tracker for each person", async () => {
    const dad = await givenPerson(services, { name: "Dad" });

    await givenQuestion(services, maya, "The flat");
    await givenQuestion(services, dad, "The scan");
    await givenQuestion(services, maya, "The job");

    expect(await trackersOf(maya)).toMatchObject([{ kind: "words", total: 2 }]);
    expect(await trackersOf(dad)).toMatchObject([{ kind: "words", total: 1 }]);
  });

  test("start no tracker when nothing is asked", async () => {
    await givenQuestion(services, maya, "  ");

    expect(await trackersOf(maya)).toEqual([]);
  });

  test("need words once they have a day", async () => {
    await expect(givenQuestion(services, maya, "", TODAY)).rejects.toThrow("Write what to ask");
  });

  test.each([
    ["a new title", { title: "Small talk" }, 1],
    ["another kind", { kind: "experiences" }, 2],
  ])("after their tracker got %s (%j), are in %i trackers", async (_edit, changes, count) => {
    await givenQuestion(services, maya, "The flat");
    const [tracker] = await trackersOf(maya);
    await editTracker(services, tracker.id, { ...tracker, ...changes });

    await givenQuestion(services, maya, "The job");

    expect(await trackersOf(maya)).toHaveLength(count);
  });

  test("come after the trackers that the user made, however new they are", async () => {
    await givenTracker(services, { personId: maya, items: ["Thanks"] });
    services.clock.advanceDays(1);

    await givenQuestion(services, maya, "The flat");

    expect(await trackersOf(maya)).toMatchObject([
      { title: "Before she moves" },
      { title: "For next time" },
    ]);
  });

  test("are listed with the person's dated items, and nobody else's", async () => {
    await givenQuestion(services, maya, "The flat");
    await givenItem(services, { personId: maya, text: "Dinner", plannedOn: TODAY + 2 });
    await givenItem(services, { personId: maya, text: "Some day" });
    await givenQuestion(services, await givenPerson(services), "The scan");

    expect(await toAskMaya()).toEqual(["Dinner", "The flat"]);
  });
});

describe("Coming up", () => {
  beforeEach(async () => {
    await givenItem(services, { text: "Later", plannedOn: TODAY + 15 });
    await givenItem(services, { text: "Today", plannedOn: TODAY, personId: maya });
    await givenItem(services, { text: "Soon", plannedOn: TODAY + 14 });
  });

  test("has the soonest first", async () => {
    expect(await comingUp()).toEqual(["Today", "Soon", "Later"]);
  });

  test("can end after some days", async () => {
    expect(await comingUp(TODAY + 14)).toEqual(["Today", "Soon"]);
  });

  test("leaves out what is done or let go", async () => {
    await tickItem(services, await givenItem(services, { plannedOn: TODAY }), true);
    await letItemGo(services, await givenItem(services, { plannedOn: TODAY }));

    expect(await comingUp(TODAY + 0)).toEqual(["Today"]);
  });

  test("leaves out a day that has passed", async () => {
    expect(await textsOf((tx) => listComingUp(tx, TODAY + 1))).toEqual(["Soon", "Later"]);
  });
});

describe("the trackers of someone at rest", () => {
  beforeEach(async () => {
    await givenQuestion(services, maya, "The flat", TODAY + 1);
    await takeSpace(services, maya);
  });

  test("bring nothing up", async () => {
    expect([await comingUp(), await toAskMaya()]).toEqual([[], []]);
  });

  test("count in no figure", async () => {
    await givenItem(services);

    expect(await services.db.read(countTrackers)).toEqual([
      { kind: "words", status: "inProgress", trackers: 1, openItems: 1 },
    ]);
  });

  test("come after those in progress, complete and closed", async () => {
    await givenLetGoTracker(services, "of the weather");
    await givenTracker(services, { title: "Complete", items: ["✓ Thanks"] });
    await givenTracker(services, { title: "Empty" });

    const page = await services.db.read((tx) => listTrackerPage(tx, { offset: 0, limit: 30 }));

    expect(page.map(({ title }) => title)).toEqual([
      "Empty",
      "Complete",
      "Some day",
      "For next time",
    ]);
  });
});

test("a next-time tracker that is given to someone else becomes an ordinary one", async () => {
  await givenQuestion(services, maya, "How was Lisbon?");
  const [tracker] = await trackersOf(maya);
  const ravi = await givenPerson(services, { name: "Ravi" });

  await editTracker(services, tracker.id, { ...tracker, personId: ravi });

  expect(await trackersOf(ravi)).toMatchObject([{ isForNextTime: false }]);
});
