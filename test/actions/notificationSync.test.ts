import { logContact } from "@/actions/contacts/logContact";
import { tidyUp } from "@/actions/tidyUp";
import { aContact, givenPerson } from "../support/builders";
import { exportCopy, restore } from "../support/journal";
import { createTestServices } from "../support/services";

let services, maya;
beforeEach(async () => {
  services = await createTestServices({ now: "2027-03-10T22:00" });
  maya = await givenPerson(services, { reminderDays: 7, contactsAgo: [0] });
});

function callAgainInQuietHours() {
  services.clock.set("2027-03-10T23:00");
  return logContact(services, maya, aContact({ at: services.clock.now() }));
}

test.each([
  ["a second call that evening", callAgainInQuietHours],
  ["a restore", () => exportCopy(services).then(() => restore(services))],
])("a reminder that %s plans for the same time is shown once", async (_change, change) => {
  await change();
  services.clock.set("2027-03-18T10:00");

  await tidyUp(services, "return");

  expect(services.reminders.fired()).toMatchObject([{ dueAt: new Date("2027-03-18T09:00") }]);
  expect(services.reminders.pending()).toEqual([]);
});

test("a save leaves other people's notifications alone", async () => {
  const schedule = jest.spyOn(services.reminders, "schedule");

  const jonas = await givenPerson(services, { name: "Jonas" });

  expect(schedule.mock.calls.map(([personId]) => personId)).toEqual([jonas]);
});
