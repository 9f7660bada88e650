import { isDue, planReminder, snoozed } from "@/domain/reminders";
import { ago, TODAY } from "../support/builders";

const NOON = ago(0);
const QUIET = { quietStart: "21:00", quietEnd: "09:00" };

const calledAt = (time, day = TODAY) => ({
  reminderDays: 7,
  createdAt: ago(100),
  rest: null,
  leftFarewell: null,
  spaceEnded: null,
  lastContact: { day, at: new Date(time) },
});

test.each([
  ["scheduled", "2027-03-10T12:00", true],
  ["scheduled", "2027-03-10T12:01", false],
  ["cancelled", "2027-03-10T12:00", false],
])("at noon, a %s reminder for %s is due: %s", (state, time, due) => {
  expect(isDue({ state, dueAt: new Date(time) }, NOON)).toBe(due);
});

test("a reminder counts from a contact that a flight has left on tomorrow", () => {
  const { dueAt } = planReminder(calledAt("2027-03-11T10:00", TODAY + 1), null, QUIET, NOON);

  expect(dueAt).toEqual(new Date("2027-03-18T10:00"));
});

describe("a snooze after a call at ten", () => {
  const facts = calledAt("2027-03-10T10:00");

  test.each([
    ["survives an earlier call that day", calledAt("2027-03-10T09:00"), "snoozed"],
    ["survives a call on an earlier day", calledAt("2027-03-10T11:00", TODAY - 1), "snoozed"],
    ["ends with a later call that day", calledAt("2027-03-10T11:00"), "scheduled"],
    ["ends with a new interval", { ...facts, reminderDays: 14 }, "scheduled"],
  ])("%s", (_result, changed, state) => {
    const current = snoozed(planReminder(facts, null, QUIET, NOON), QUIET, NOON);

    expect(planReminder(changed, current, QUIET, NOON).state).toBe(state);
  });
});
