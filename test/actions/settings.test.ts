import { allowNotifications } from "@/actions/reminders/allowNotifications";
import { finishWelcome } from "@/actions/settings/finishWelcome";
import { savePreferences } from "@/actions/settings/savePreferences";
import { setCrashReports } from "@/actions/settings/setCrashReports";
import { stepSlideSeconds } from "@/actions/settings/stepSlideSeconds";
import { readDeviceState } from "@/db/deviceState";
import { findNextDueTime } from "@/db/reminders";
import { readSettings } from "@/db/settings";
import { givenPerson } from "../support/builders";
import { createTestServices } from "../support/services";

let services;
beforeEach(async () => {
  services = await createTestServices();
});

test.each([
  [9, 1, 10],
  [10, 1, 10],
  [4, -1, 3],
  [3, -1, 3],
])("%i seconds for each photo, stepped by %i, become %i", async (from, step, slideSeconds) => {
  await savePreferences(services, { slideSeconds: from });

  await stepSlideSeconds(services, step);

  expect(await services.db.read(readSettings)).toMatchObject({ slideSeconds });
});

test.each([
  [{ quietEnd: "13:00" }, "2027-04-09T13:00"],
  [{ quietStart: "11:00" }, "2027-04-10T09:00"],
])("%j moves a reminder at noon to %s", async (change, dueAt) => {
  await givenPerson(services);

  await savePreferences(services, change);

  expect(await services.db.read((tx) => findNextDueTime(tx, services.clock.now()))).toEqual(
    new Date(dueAt),
  );
});

test.each(["24:00", "121:00", "21:000"])("quiet hours cannot start at %s", async (quietStart) => {
  await expect(savePreferences(services, { quietStart })).rejects.toThrow("Choose a time of day.");
});

test.each([
  [{ birthdayNotices: false }, true],
  [{ weeklyLook: true }, false],
])("%j answers the offer of birthday notices: %s", async (change, birthdayNoticesOffered) => {
  await savePreferences(services, change);

  expect(await services.db.read(readDeviceState)).toMatchObject({ birthdayNoticesOffered });
});

test.each([
  [false, 1],
  [true, 0],
])("setting crash reports to %s empties their queue %i times", async (isOn, times) => {
  const clear = jest.spyOn(services.crashQueue, "clear");

  await setCrashReports(services, isOn);

  expect(clear).toHaveBeenCalledTimes(times);
});

test("allowing notifications schedules the reminders that were waiting", async () => {
  services.reminders.setPermission("askable");
  await givenPerson(services);

  await allowNotifications(services);

  expect(services.reminders.pending()).toHaveLength(1);
});

test("finishing the welcome is no change that needs a backup", async () => {
  await finishWelcome(services);

  expect(await services.db.read(readDeviceState)).toMatchObject({
    welcomed: true,
    changedSinceBackupAt: null,
  });
});
