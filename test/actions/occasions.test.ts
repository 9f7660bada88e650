import { changeKeyDates } from "@/actions/archives/changeKeyDates";
import { coverArchive } from "@/actions/archives/coverArchive";
import { deletePerson } from "@/actions/people/deletePerson";
import { takeSpace } from "@/actions/people/takeSpace";
import { savePreferences } from "@/actions/settings/savePreferences";
import { setLock } from "@/actions/settings/setLock";
import { setNamesInNotifications } from "@/actions/settings/setNamesInNotifications";
import { givenArchive } from "../support/archives";
import { givenPerson, launch, TODAY } from "../support/builders";
import { createTestServices, select } from "../support/services";
import { givenTracker } from "../support/trackers";

let services, maya;
beforeEach(async () => {
  services = await createTestServices({ now: "2027-03-10T12:00" });
  maya = await givenPerson(services, { birthday: "--03-14" });
});

const occasions = () => services.reminders.pending().filter(({ opens }) => opens);

async function givenDatedItem(changes = `planned_on = ${TODAY + 2}`) {
  const { itemIds } = await givenTracker(services, {
    personId: maya,
    items: ["Ask about the scan"],
  });
  await select(services, `update tracker_items set ${changes}`);
  await launch(services);
  return itemIds[0];
}

async function givenDayToRemember({ isRemembered = true, date = "2026-04-04", ...words } = {}) {
  const archive = await givenArchive(services, { personName: "Tomas", ...words });
  await changeKeyDates(services, archive, {
    add: { label: "Died at home", date, isRemembered },
  });
  return archive;
}

test("a default journal has no occasion", async () => {
  await givenDayToRemember({ isRemembered: false });

  expect(occasions()).toEqual([]);
});

describe("a birthday notice", () => {
  beforeEach(() => savePreferences(services, { birthdayNotices: true }));

  test("comes at nine and opens the person", () => {
    expect(occasions()).toMatchObject([
      {
        dueAt: new Date("2027-03-14T09:00"),
        text: "It’s Maya’s birthday.",
        opens: `/people/${maya}`,
      },
    ]);
  });

  test("waits for the end of quiet hours", async () => {
    await savePreferences(services, { quietEnd: "10:30" });

    expect(occasions()).toMatchObject([{ dueAt: new Date("2027-03-14T10:30") }]);
  });

  test("is next year's once this year's is past", async () => {
    services.clock.set("2027-03-14T09:01");

    await launch(services);

    expect(occasions()).toMatchObject([{ dueAt: new Date("2028-03-14T09:00") }]);
  });

  test("is not sent for someone at rest", async () => {
    await takeSpace(services, maya);

    expect(occasions()).toEqual([]);
  });

  test("takes a later reminder's place among the 60 soonest", async () => {
    for (let added = 0; added < 60; added += 1) await givenPerson(services);

    expect([services.reminders.pending().length, occasions().length]).toEqual([60, 1]);
  });
});

describe("an occasion that is on show", () => {
  beforeEach(async () => {
    await savePreferences(services, { birthdayNotices: true });
    services.clock.set("2027-03-14T09:30");
  });

  test("stays when the app is opened that day", async () => {
    await launch(services);

    expect(services.reminders.fired()).toMatchObject([{ text: "It’s Maya’s birthday." }]);
  });

  test("goes when the app is opened the next day", async () => {
    services.clock.set("2027-03-15T00:00");

    await launch(services);

    expect(services.reminders.fired()).toEqual([]);
  });

  test.each([
    ["names are turned off", () => setNamesInNotifications(services, false)],
    ["its person is deleted", () => deletePerson(services, maya)],
  ])("goes when %s", async (_change, change) => {
    await change();

    expect(services.reminders.fired()).toEqual([]);
  });
});

describe("a dated item", () => {
  test("is announced that morning, without its words", async () => {
    const item = await givenDatedItem();

    expect(occasions()).toMatchObject([
      {
        dueAt: new Date("2027-03-12T09:00"),
        text: "You picked today for something with Maya.",
        opens: `/items/${item}`,
      },
    ]);
  });

  test.each([
    ["done", `planned_on = ${TODAY + 2}, done_on = ${TODAY}, done_at = 1`],
    ["let go", `planned_on = ${TODAY + 2}, let_go_on = ${TODAY}`],
    ["for this morning", `planned_on = ${TODAY}`],
  ])("that is %s is not announced", async (_state, changes) => {
    await givenDatedItem(changes);

    expect(occasions()).toEqual([]);
  });

  test("of someone at rest is not announced", async () => {
    await givenDatedItem();

    await takeSpace(services, maya);

    expect(occasions()).toEqual([]);
  });
});

describe("a day to remember", () => {
  test("comes each year and opens the archive", async () => {
    const archive = await givenDayToRemember();

    expect(occasions()).toMatchObject([
      {
        dueAt: new Date("2027-04-04T09:00"),
        text: "A day to remember Tomas.",
        opens: `/archives/${archive}`,
      },
    ]);
  });

  test("does not come in the years before its date", async () => {
    await givenDayToRemember({ date: "2028-06-01" });

    expect(occasions()).toMatchObject([{ dueAt: new Date("2028-06-01T09:00") }]);
  });

  test("does not name someone whom the user had to leave", async () => {
    const archive = await givenDayToRemember({ reason: "had-to-leave" });

    await coverArchive(services, archive, false);

    expect(occasions()).toMatchObject([{ text: "A day that you asked to remember." }]);
  });

  test("of a covered archive names nobody", async () => {
    const archive = await givenDayToRemember();

    await coverArchive(services, archive, true);

    expect(occasions()).toMatchObject([{ text: "A day that you asked to remember." }]);
  });
});

describe("the weekly look", () => {
  test("comes on Sunday at six", async () => {
    await savePreferences(services, { weeklyLook: true });

    expect(occasions()).toMatchObject([{ dueAt: new Date("2027-03-14T18:00"), opens: "/reports" }]);
  });

  test("that quiet hours carried into Monday is still sent", async () => {
    services.clock.set("2027-03-15T07:00");

    await savePreferences(services, { weeklyLook: true, quietStart: "17:00" });

    expect(occasions()).toMatchObject([{ dueAt: new Date("2027-03-15T09:00") }]);
  });
});

describe.each([
  ["turning names off", () => setNamesInNotifications(services, false)],
  ["turning the lock on", () => setLock(services, true)],
])("after %s", (_way, hideNames) => {
  test("no kind of notification names anyone", async () => {
    await savePreferences(services, { birthdayNotices: true });
    await givenDatedItem();
    await givenDayToRemember();

    await hideNames();

    expect(
      services.reminders
        .pending()
        .map(({ text }) => text)
        .sort(),
    ).toEqual([
      "A day that you asked to remember.",
      "It's been a while since you talked with someone who matters.",
      "Someone who matters has a birthday.",
      "You picked today for something in a tracker.",
    ]);
  });

  test("a reminder that is showing a name is taken away", async () => {
    services.clock.advanceDays(31);
    await launch(services);

    await hideNames();

    expect(services.reminders.fired()).toEqual([]);
  });
});

test("two birthdays on one day are both announced", async () => {
  await givenPerson(services, { name: "Ravi", birthday: "--03-14" });

  await savePreferences(services, { birthdayNotices: true });

  expect(occasions()).toHaveLength(2);
});

test.each([
  ["items", givenDatedItem],
  ["days to remember", givenDayToRemember],
])("two %s on one day are both announced", async (_kind, givenOne) => {
  await givenOne();
  await givenOne();

  expect(occasions()).toHaveLength(2);
});

test("a weekly look that is chosen on Sunday night starts the Sunday after", async () => {
  services.clock.set(new Date("2027-03-14T19:00"));

  await savePreferences(services, { weeklyLook: true });

  expect(occasions()).toMatchObject([{ dueAt: new Date("2027-03-21T18:00") }]);
});
