import { addPerson } from "@/actions/people/addPerson";
import { catchUpWith } from "@/actions/people/catchUpWith";
import { takeSpace } from "@/actions/people/takeSpace";
import { undoCatchUp } from "@/actions/people/undoCatchUp";
import { snoozeReminder } from "@/actions/reminders/snoozeReminder";
import { listPeople } from "@/db/people";
import { belongsInCatchUp, lastInTouchPresets } from "@/domain/lastInTouch";
import { entriesFor } from "@/domain/peopleList";
import { aPerson, givenPerson, launch, profileOf, TODAY } from "../support/builders";
import { countRows, createTestServices, select } from "../support/services";

let services;
beforeEach(async () => {
  services = await createTestServices({ now: "2027-03-10T12:00" });
  await launch(services);
});

const pendingTimes = () => services.reminders.pending().map(({ dueAt }) => dueAt);

describe("a new person's last in touch", () => {
  test("logs a contact that claims only its day", async () => {
    await addPerson(services, aPerson(), TODAY - 7);

    expect(await select(services, "select day, kind, warmth, note from interactions")).toEqual([
      [TODAY - 7, "other", 3, ""],
    ]);
  });

  test("starts the reminder from that day", async () => {
    await addPerson(services, aPerson({ reminderDays: 14 }), TODAY - 7);

    expect(pendingTimes()).toEqual([new Date("2027-03-17T12:00")]);
  });

  test("has an overdue reminder wait for the morning, also after a restart", async () => {
    await addPerson(services, aPerson({ reminderDays: 14 }), TODAY - 30);

    await launch(services);

    expect(pendingTimes()).toEqual([new Date("2027-03-11T09:00")]);
  });

  test("holds back nobody else's overdue reminder", async () => {
    const jonas = await givenPerson(services, { name: "Jonas", contactsAgo: [40] });

    await addPerson(services, aPerson({ reminderDays: 14 }), TODAY - 30);

    expect(services.reminders.pending()).toContainEqual(
      expect.objectContaining({ personId: jonas, dueAt: new Date("2027-03-10T12:01") }),
    );
  });

  test("in the future is refused, and adds nobody", async () => {
    await expect(addPerson(services, aPerson(), TODAY + 3)).rejects.toThrow("an earlier day");

    expect(await countRows(services, "people")).toBe(0);
  });
});

describe("Catch up", () => {
  test("asks about those who are due or have no contact, and nobody at rest", async () => {
    await givenPerson(services, { name: "Due", contactsAgo: [40] });
    await givenPerson(services, { name: "New" });
    await givenPerson(services, { name: "Recent", contactsAgo: [2] });
    await givenPerson(services, { name: "Gone", stage: "farewell" });
    await takeSpace(services, await givenPerson(services, { name: "Apart" }));

    const people = await services.db.read(listPeople);

    const asked = entriesFor(people, services.clock.now()).filter(belongsInCatchUp);
    expect(asked.map(({ name }) => name).sort()).toEqual(["Due", "New"]);
  });

  test.each([
    [null, [TODAY, TODAY - 7, TODAY - 30]],
    [TODAY - 30, [TODAY, TODAY - 7]],
    [TODAY - 7, [TODAY]],
  ])("offers only the choices later than the last contact (%#)", (lastContactDay, days) => {
    expect(lastInTouchPresets(TODAY, lastContactDay)).toEqual(days);
  });

  test("refuses a day that is not later than the last contact", async () => {
    const maya = await givenPerson(services, { contactsAgo: [40] });

    await expect(catchUpWith(services, maya, TODAY - 40)).rejects.toThrow(
      "Choose a day after their last contact, on Jan 29.",
    );
  });

  test("has a reminder that is still overdue wait for the morning", async () => {
    const maya = await givenPerson(services, { reminderDays: 14, contactsAgo: [90] });

    await catchUpWith(services, maya, TODAY - 30);

    expect(pendingTimes()).toEqual([new Date("2027-03-11T09:00")]);
  });
});

describe("Undo", () => {
  test("removes that contact and no other", async () => {
    const maya = await givenPerson(services, { contactsAgo: [40] });

    await undoCatchUp(services, await catchUpWith(services, maya, TODAY));

    expect(await select(services, "select day from interactions")).toEqual([[TODAY - 40]]);
  });

  test("leaves the person as they were, snooze included", async () => {
    const maya = await givenPerson(services, { contactsAgo: [40] });
    await snoozeReminder(services, maya);
    const before = await profileOf(services, maya);

    await undoCatchUp(services, await catchUpWith(services, maya, TODAY));

    expect(await profileOf(services, maya)).toEqual(before);
  });

  test("does not repeat a reminder that has been shown", async () => {
    const maya = await givenPerson(services, { contactsAgo: [0] });
    services.clock.advanceDays(40);
    await launch(services);

    await undoCatchUp(services, await catchUpWith(services, maya, TODAY + 40));

    expect(pendingTimes()).toEqual([]);
  });

  test("schedules a reminder that was still to come again", async () => {
    const maya = await givenPerson(services);

    await undoCatchUp(services, await catchUpWith(services, maya, TODAY - 7));

    expect(pendingTimes()).toEqual([new Date("2027-04-09T12:00")]);
  });
});
