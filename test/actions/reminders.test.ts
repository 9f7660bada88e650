import { logContact } from "@/actions/contacts/logContact";
import { changeStage } from "@/actions/people/changeStage";
import { deletePerson } from "@/actions/people/deletePerson";
import { editPerson } from "@/actions/people/editPerson";
import { snoozeReminder } from "@/actions/reminders/snoozeReminder";
import { listPeople } from "@/db/people";
import { isDue } from "@/domain/reminders";
import { aContact, ago, aPerson, givenPerson, launch } from "../support/builders";
import { createTestServices, select } from "../support/services";

let services;
beforeEach(async () => {
  services = await createTestServices({ now: "2027-03-10T12:00" });
});

const pendingTimes = () => services.reminders.pending().map(({ dueAt }) => dueAt);

describe("the due time", () => {
  test("with no contact, counts from when the person was added", async () => {
    await givenPerson(services, { reminderDays: 14 });

    expect(pendingTimes()).toEqual([new Date("2027-03-24T12:00")]);
  });

  test.each(["Europe/Berlin", "America/Los_Angeles", "Pacific/Auckland"])(
    "keeps its clock time across the clock change in %s",
    async (zone) => {
      setTimeZone(zone);
      services.clock.set("2027-03-10T12:00");

      await givenPerson(services, { reminderDays: 30 });

      expect(pendingTimes()).toEqual([new Date("2027-04-09T12:00")]);
    },
  );

  test("moves out of quiet hours", async () => {
    services.clock.set("2027-03-10T23:30");

    await givenPerson(services, { reminderDays: 7 });

    expect(pendingTimes()).toEqual([new Date("2027-03-18T09:00")]);
  });

  test("stays out of quiet hours after a move to another time zone", async () => {
    await givenPerson(services, { reminderDays: 7 });
    setTimeZone("America/Los_Angeles");

    await launch(services);

    expect(pendingTimes()).toEqual([new Date("2027-03-17T09:00")]);
  });

  test("counts from a return from farewell", async () => {
    const maya = await givenPerson(services, {
      stage: "farewell",
      reminderDays: 7,
      contactsAgo: [200],
    });

    await changeStage(services, maya, "steady");

    expect(pendingTimes()).toEqual([new Date("2027-03-17T12:00")]);
  });
});

describe("a reminder that is already overdue", () => {
  test("fires a minute later", async () => {
    await givenPerson(services, { contactsAgo: [40] });

    expect(pendingTimes()).toEqual([new Date("2027-03-10T12:01")]);
  });

  test("waits for the end of quiet hours", async () => {
    services.clock.set("2027-03-10T20:59:30");

    await givenPerson(services, { contactsAgo: [40] });

    expect(pendingTimes()).toEqual([new Date("2027-03-11T09:00")]);
  });

  test.each([
    ["opening the app again", () => launch(services)],
    ["editing the person's notes", (id) => editPerson(services, id, aPerson({ notes: "New job" }))],
    ["changing their stage", (id) => changeStage(services, id, "drifting")],
    ["logging an older contact", (id) => logContact(services, id, aContact({ at: ago(90) }))],
  ])("is not repeated by %s", async (_change, change) => {
    const maya = await givenPerson(services, { contactsAgo: [40] });
    services.clock.advanceDays(1);

    await change(maya);

    expect(pendingTimes()).toEqual([]);
  });

  test("shows only the badge if it fell due while permission was denied", async () => {
    services.reminders.setPermission("denied");
    await givenPerson(services, { reminderDays: 7 });
    services.clock.advanceDays(10);
    services.reminders.setPermission("granted");

    await launch(services);

    expect(pendingTimes()).toEqual([]);
  });
});

describe("a snooze", () => {
  let maya;
  beforeEach(async () => {
    maya = await givenPerson(services, { reminderDays: 14, contactsAgo: [20] });
    await snoozeReminder(services, maya);
  });

  test("lasts three days from now when the due time has passed", () => {
    expect(pendingTimes()).toEqual([new Date("2027-03-13T12:00")]);
  });

  test("adds three days to a due time that is still ahead", async () => {
    await snoozeReminder(services, maya);

    expect(pendingTimes()).toEqual([new Date("2027-03-16T12:00")]);
  });

  test.each([
    ["survives a restart", () => launch(services), "2027-03-13T12:00"],
    [
      "survives an older contact",
      () => logContact(services, maya, aContact({ at: ago(50) })),
      "2027-03-13T12:00",
    ],
    [
      "gives way to a newer contact",
      () => logContact(services, maya, aContact()),
      "2027-03-24T12:00",
    ],
    [
      "gives way to a new interval",
      () => editPerson(services, maya, aPerson({ reminderDays: 30 })),
      "2027-03-20T12:00",
    ],
  ])("%s", async (_rule, change, dueAt) => {
    await change();

    expect(pendingTimes()).toEqual([new Date(dueAt)]);
  });
});

describe("the system's notifications", () => {
  test.each([
    ["is deleted", (id) => deletePerson(services, id)],
    ["moves to farewell", (id) => changeStage(services, id, "farewell")],
  ])("lose the one for a person who %s", async (_change, change) => {
    await change(await givenPerson(services));

    expect(pendingTimes()).toEqual([]);
  });

  test("follow a change of name", async () => {
    await editPerson(services, await givenPerson(services), aPerson({ name: "Maja" }));

    expect(services.reminders.pending()).toMatchObject([
      { text: "It's been a while since you talked with Maja." },
    ]);
  });

  test("lose a delivered one once a contact is logged", async () => {
    const maya = await givenPerson(services, { reminderDays: 7 });
    services.clock.advanceDays(8);

    await logContact(services, maya, aContact({ at: services.clock.now() }));

    expect(services.reminders.fired()).toEqual([]);
  });

  test("lose one that no reminder owns", async () => {
    await services.reminders.schedule("nobody", new Date("2027-04-01T12:00"), "Stray");

    await launch(services);

    expect(pendingTimes()).toEqual([]);
  });

  test("keep one that Android has not delivered on time", async () => {
    await givenPerson(services, { reminderDays: 7 });
    jest.spyOn(services.reminders, "listPending").mockResolvedValue(services.reminders.pending());
    const cancel = jest.spyOn(services.reminders, "cancel");
    services.clock.set("2027-03-17T12:05");

    await launch(services);

    expect(cancel).not.toHaveBeenCalled();
  });

  test("come back after a clock that was ahead is put right", async () => {
    await givenPerson(services, { reminderDays: 7 });
    services.clock.advanceDays(30);
    await launch(services);
    await services.reminders.cancel(services.reminders.fired()[0].id);

    services.clock.advanceDays(-30);
    await launch(services);

    expect(pendingTimes()).toEqual([new Date("2027-03-17T12:00")]);
  });

  test("are all scheduled again at launch", async () => {
    await givenPerson(services);
    const schedule = jest.spyOn(services.reminders, "schedule");

    await launch(services);

    expect(schedule).toHaveBeenCalledTimes(1);
    expect(pendingTimes()).toHaveLength(1);
  });

  test("stay one a person when saves overlap", async () => {
    const maya = await givenPerson(services, { reminderDays: 14 });

    await Promise.all(
      [3, 1, 2].map((days) => logContact(services, maya, aContact({ at: ago(days) }))),
    );

    expect(pendingTimes()).toEqual([new Date("2027-03-23T12:00")]);
  });
});

describe("when scheduling throws", () => {
  beforeEach(async () => {
    jest.spyOn(services.reminders, "schedule").mockRejectedValueOnce(new Error("refused"));
    await givenPerson(services, { reminderDays: 7 });
  });

  test("the reminder stays scheduled, without a notification", async () => {
    expect(await select(services, "select state, notification_id from reminders")).toEqual([
      ["scheduled", null],
    ]);
  });

  test("the next launch schedules it", async () => {
    await launch(services);

    expect(pendingTimes()).toEqual([new Date("2027-03-17T12:00")]);
  });

  test("a launch after its time fires it late", async () => {
    services.clock.set("2027-03-20T15:00");

    await launch(services);

    expect(pendingTimes()).toEqual([new Date("2027-03-20T15:01")]);
  });
});

describe("with 100 people added on one evening", () => {
  beforeEach(async () => {
    for (let added = 0; added < 100; added += 1) await givenPerson(services);
  });

  test("60 notifications are pending", () => {
    expect(pendingTimes()).toHaveLength(60);
  });

  test("a sooner reminder takes a later one's place", async () => {
    await givenPerson(services, { reminderDays: 7 });

    expect(pendingTimes()).toHaveLength(60);
    expect(pendingTimes()).toContainEqual(new Date("2027-03-17T12:00"));
  });

  test("the other 40 follow once there is room", async () => {
    services.clock.advanceDays(31);

    await launch(services);

    expect(pendingTimes()).toHaveLength(40);
  });

  test("all 100 are due when their time comes", async () => {
    services.clock.advanceDays(30);

    const people = await services.db.read(listPeople);

    expect(people.filter(({ reminder }) => isDue(reminder, services.clock.now()))).toHaveLength(
      100,
    );
  });
});
