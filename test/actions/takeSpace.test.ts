import { logContact } from "@/actions/contacts/logContact";
import { endSpace } from "@/actions/people/endSpace";
import { takeSpace } from "@/actions/people/takeSpace";
import { savePreferences } from "@/actions/settings/savePreferences";
import { readPersonReport, readSummary } from "@/db/reports";
import { isDue } from "@/domain/reminders";
import { aContact, givenPerson, launch, profileOf, TODAY } from "../support/builders";
import { countRows, createTestServices } from "../support/services";
import { givenItem } from "../support/trackers";

let services, carys;
beforeEach(async () => {
  services = await createTestServices({ now: "2027-03-10T12:00" });
  await launch(services);
  carys = await givenFadingFriend("Carys");
});

async function givenFadingFriend(name) {
  const personId = await givenPerson(services, {
    name,
    birthday: "--06-21",
    contactsAgo: [55, 80],
  });
  await givenItem(services, { personId, text: "I am sorry", plannedOn: TODAY + 60 });
  return personId;
}

/** The kinds of nudge that the app gives about someone, when it is opened each week for a year. */
async function nudgesInAYear(personId) {
  const seen = new Set();
  for (let week = 0; week < 53; week += 1) {
    services.clock.advanceDays(7);
    await launch(services);
    const now = services.clock.now();
    const { name, reminder } = await profileOf(services, personId);
    const report = await services.db.read((tx) => readPersonReport(tx, personId, now));
    const summary = await services.db.read((tx) => readSummary(tx, now));
    const notifications = [...services.reminders.pending(), ...services.reminders.fired()];
    if (notifications.some(({ text }) => text.includes(name))) seen.add("notification");
    if (isDue(reminder, now)) seen.add("badge");
    if (report.notes.length > 0) seen.add("note");
    if (report.suggestion) seen.add("suggestion");
    if (JSON.stringify(summary).includes(name)) seen.add("summary");
  }
  return [...seen].sort();
}

describe("in a year of taking space from someone with a birthday, a tracker and a low score", () => {
  beforeEach(async () => {
    await savePreferences(services, { birthdayNotices: true });
    await takeSpace(services, carys);
  });

  test("there is no notification, badge, note or suggestion for them", async () => {
    expect(await nudgesInAYear(carys)).toEqual([]);
  });

  test("no notification comes that leaves their name out, either", async () => {
    await nudgesInAYear(carys);

    expect([...services.reminders.pending(), ...services.reminders.fired()]).toEqual([]);
  });

  test("someone just like them gets them all", async () => {
    const jonas = await givenFadingFriend("Jonas");

    expect(await nudgesInAYear(jonas)).toEqual([
      "badge",
      "note",
      "notification",
      "suggestion",
      "summary",
    ]);
  });
});

test("taking space leaves the stage alone", async () => {
  await takeSpace(services, carys);

  expect(await profileOf(services, carys)).toMatchObject({ stage: "active", rest: "space" });
  expect(await countRows(services, "stage_changes")).toBe(0);
});

test("a contact logged meanwhile starts no reminder", async () => {
  await takeSpace(services, carys);

  await logContact(services, carys, aContact());

  expect(services.reminders.pending()).toEqual([]);
});

test("when it ends, the reminder counts from that day", async () => {
  await takeSpace(services, carys);
  services.clock.set("2027-08-01T15:00");

  await endSpace(services, carys);

  expect(services.reminders.pending()).toMatchObject([{ dueAt: new Date("2027-08-31T15:00") }]);
});

test("ending space that was never taken moves no reminder", async () => {
  const { reminder } = await profileOf(services, carys);

  await endSpace(services, carys);

  expect(await profileOf(services, carys)).toMatchObject({ reminder });
});

test("taking space from someone who was deleted is refused", async () => {
  await expect(takeSpace(services, "gone")).rejects.toThrow("no longer in your journal");
});
