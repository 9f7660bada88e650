import { editContact } from "@/actions/contacts/editContact";
import { logContact } from "@/actions/contacts/logContact";
import { changeStage } from "@/actions/people/changeStage";
import { snoozeReminder } from "@/actions/reminders/snoozeReminder";
import { hideNote } from "@/actions/reports/hideNote";
import { readPersonReport } from "@/db/reports";
import { dayFromText } from "@/domain/days";
import { aContact, givenPerson, launch, profileOf, TODAY } from "../support/builders";
import { backUp, restore } from "../support/journal";
import { createTestServices, NOW, select } from "../support/services";
import { givenTracker } from "../support/trackers";

let services, maya;
const dueAtOf = async (id) => (await profileOf(services, id)).reminder.dueAt;
const report = () => services.db.read((tx) => readPersonReport(tx, maya, services.clock.now()));

describe.each([
  ["a flight to New York", () => launch(services)],
  ["a restore in New York", () => restore(services)],
])("after %s", (_way, arrive) => {
  beforeEach(async () => {
    setTimeZone("Asia/Tokyo");
    // A Monday morning, when it is still Sunday in New York.
    services = await createTestServices({ now: "2026-12-28T08:00" });
    maya = await givenPerson(services, { reminderDays: 14, contactsAgo: [0] });
    await changeStage(services, maya, "steady");
    await givenTracker(services, { items: ["[x] Thanks"] });
    await backUp(services);
    setTimeZone("America/New_York");
    services.clock.set("2027-01-05T12:00");
    await arrive();
  });

  test.each(["day from interactions", "day from stage_changes", "done_on from tracker_items"])(
    "the %s is the one placed in Tokyo",
    async (column) => {
      expect(await select(services, `select ${column}`)).toEqual([[dayFromText("2026-12-28")]]);
    },
  );

  test("the contact is in the same week of the chart", async () => {
    expect(await select(services, "select week_start from score_history")).toEqual([
      ["2026-12-28"],
    ]);
  });

  test("the reminder counts from that day", async () => {
    expect(await dueAtOf(maya)).toEqual(new Date("2027-01-11T18:00"));
  });
});

describe("what was done while the clock was a year ahead", () => {
  beforeEach(async () => {
    services = await createTestServices({ now: "2027-03-10T12:00" });
    maya = await givenPerson(services, { reminderDays: 14, contactsAgo: [60] });
  });

  async function aYearAhead(action) {
    services.clock.advanceDays(365);
    await launch(services);
    const result = await action();
    services.clock.set(NOW);
    await launch(services);
    return result;
  }

  const call = () => logContact(services, maya, aContact({ at: services.clock.now() }));

  test("a call is not the last contact", async () => {
    await aYearAhead(call);

    expect(await profileOf(services, maya)).toMatchObject({
      lastContactDay: TODAY - 60,
      reminder: { dueAt: new Date("2027-01-23T12:00") },
    });
  });

  test("a call counts once its day is tomorrow", async () => {
    await aYearAhead(call);
    services.clock.advanceDays(364);

    await launch(services);

    expect(await profileOf(services, maya)).toMatchObject({ lastContactDay: TODAY + 365 });
  });

  test("a person added counts from the day that this is noticed", async () => {
    const ravi = await aYearAhead(() => givenPerson(services, { reminderDays: 14 }));
    services.clock.advanceDays(92);

    await changeStage(services, ravi, "steady");

    expect(await dueAtOf(ravi)).toEqual(new Date("2027-03-24T12:00"));
  });

  test("a snooze snoozes nothing", async () => {
    await aYearAhead(() => snoozeReminder(services, maya));

    expect(await dueAtOf(maya)).toEqual(new Date("2027-01-23T12:00"));
  });

  test("hiding a note hides nothing", async () => {
    await aYearAhead(() => hideNote(services, maya, "long-silence"));

    expect((await report()).notes).toMatchObject([{ kind: "long-silence" }]);
  });

  test("a stage change holds back no suggestion", async () => {
    await aYearAhead(() => changeStage(services, maya, "steady"));

    expect((await report()).suggestion).toMatchObject({ stage: "drifting" });
  });
});

test("saving a contact with the day that it has keeps a snooze", async () => {
  services = await createTestServices({ now: "2027-03-10T12:00" });
  maya = await givenPerson(services, { reminderDays: 14 });
  const { id } = await logContact(services, maya, aContact({ at: new Date("2027-02-01T09:30") }));
  await snoozeReminder(services, maya);

  await editContact(services, id, aContact({ at: new Date("2027-02-01T12:00") }));

  expect(await dueAtOf(maya)).toEqual(new Date("2027-03-13T12:00"));
});
