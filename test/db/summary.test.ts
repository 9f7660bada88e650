import { logContact } from "@/actions/contacts/logContact";
import { changeInterval } from "@/actions/people/changeInterval";
import { editItem } from "@/actions/trackers/editItem";
import { letItemGo } from "@/actions/trackers/letItemGo";
import { tickItem } from "@/actions/trackers/tickItem";
import { evenly } from "../support/bonds";
import { aContact, ago, givenPerson, TODAY } from "../support/builders";
import { readReport, readTab } from "../support/reports";
import { createTestServices, NOW, select } from "../support/services";
import { givenTracker } from "../support/trackers";

let services;
beforeEach(async () => {
  services = await createTestServices();
});

test("a call on each of five Mondays is, on the fifth, the same as four weeks ago", async () => {
  services.clock.set("2027-03-08T12:00");
  for (const name of ["Ana", "Ben"])
    await givenPerson(services, { name, reminderDays: 7, contactsAgo: evenly(0, 7, 5) });

  expect((await readTab(services)).averageChange).toBe(0);
});

test("after a new interval, the chart agrees with the suggestion", async () => {
  const maya = await givenPerson(services, { reminderDays: 60, contactsAgo: [30] });

  await changeInterval(services, maya, 7);

  const { suggestion, weeks } = await readReport(services, maya);
  expect(suggestion.reason).toBe("The score has been below 40 for at least two weeks.");
  expect(weeks.slice(-3).map(({ score }) => score)).toEqual([20, 18, 17]);
});

test("among 25 people, the close friend who slipped comes first and nobody fell 100%", async () => {
  services.clock.set(ago(84));
  for (const index of evenly(1, 1, 5)) await givenPerson(services, { name: `Unlogged ${index}` });
  services.clock.set(NOW);
  for (const days of evenly(2, 4, 19))
    await givenPerson(services, { name: `Acquaintance ${days}`, contactsAgo: [days] });
  await givenPerson(services, { name: "Zoe", reminderDays: 7, contactsAgo: evenly(20, 7, 10) });

  const summary = await readTab(services);

  expect(summary.needAttention[0].person.name).toBe("Zoe");
  expect(summary).toMatchObject({
    noContactYet: { length: 5 },
    noteGroups: [{ title: "Less often in touch with Zoe" }],
  });
});

test("one wedding raises no circle pattern two months later", async () => {
  await givenPerson(services, { type: "family", contactsAgo: evenly(0, 7, 16) });
  const guests = [];
  for (const index of evenly(1, 1, 12))
    guests.push(await givenPerson(services, { name: `Guest ${index}` }));

  await logContact(services, guests, aContact({ at: ago(111), kind: "visit" }));

  expect((await readTab(services)).patterns).toEqual([]);
});

test("items of the next 14 days are coming up", async () => {
  const { itemIds } = await givenTracker(services, { items: ["Soon", "Later"] });
  await editItem(services, itemIds[0], { plannedOn: TODAY + 14 });
  await editItem(services, itemIds[1], { plannedOn: TODAY + 15 });

  expect((await readTab(services)).comingUp).toMatchObject([{ title: "Soon" }]);
});

describe("words written down 70 days and three contacts ago", () => {
  let maya, tracker;
  beforeEach(async () => {
    maya = await givenPerson(services, { contactsAgo: [1, 2, 3] });
    services.clock.set(ago(70));
    tracker = await givenTracker(services, { personId: maya, items: ["Thank you"] });
    services.clock.set(NOW);
  });

  const makeItForNextTime = () => select(services, "update trackers set is_for_next_time = 1");

  test("are still to say", async () => {
    expect((await readReport(services, maya)).notes).toMatchObject([
      { title: "Still to say to Maya", evidence: "“Thank you”", step: { trackerId: tracker.id } },
    ]);
  });

  test.each([
    ["ticked", () => tickItem(services, tracker.itemIds[0], true)],
    ["let go", () => letItemGo(services, tracker.itemIds[0])],
    ["only to be asked next time", makeItForNextTime],
  ])("raise no note once %s", async (_case, change) => {
    await change();

    expect((await readReport(services, maya)).notes).toEqual([]);
  });

  test("are in the tracker that a note's next step opens", async () => {
    expect((await readReport(services, maya)).person.trackerIds).toEqual({ words: tracker.id });
  });

  test("are not where a next step leads, if they are for next time", async () => {
    await makeItForNextTime();

    expect((await readReport(services, maya)).person.trackerIds).toEqual({});
  });
});

test.each([
  [6, { words: "A long walk" }],
  [7, null],
])("a moment %i days ago makes the week's moment %j", async (days, moment) => {
  const contact = aContact({ at: ago(days), warmth: 5, note: "A long walk" });
  await logContact(services, await givenPerson(services), contact);

  expect(await readTab(services)).toMatchObject({ moment });
});

test.each([
  [[], false],
  [[1], true],
])(
  "with a second person's contacts %j, there is enough to report: %s",
  async (contactsAgo, isEnough) => {
    await givenPerson(services, { contactsAgo: [1] });
    await givenPerson(services, { contactsAgo });

    expect((await readTab(services)).hasEnoughContacts).toBe(isEnough);
  },
);

test("each stage counts its own people", async () => {
  for (const stage of ["active", "distant", "distant"]) await givenPerson(services, { stage });

  const { stageCounts } = await readTab(services);

  expect(stageCounts.map(({ count }) => count)).toEqual([1, 0, 0, 2, 0]);
});
