import { screen } from "@testing-library/react-native";
import { moveAppTo, openApp, settle, wait } from "../support/app";
import { givenPerson } from "../support/builders";
import { createTestServices } from "../support/services";

async function letMinutesPass({ clock }, minutes) {
  clock.set(new Date(clock.now().getTime() + minutes * 60_000));
  await wait(minutes * 60_000);
  await settle();
}

test("at midnight today's contact becomes yesterday's, with the app left open", async () => {
  const services = await createTestServices({ now: "2027-03-10T23:59" });
  await givenPerson(services, { contactsAgo: [0] });
  await openApp(services);

  await letMinutesPass(services, 1);

  expect(screen.getByRole("button", { name: /^Maya,.*yesterday/i })).toBeVisible();
});

test("the Due badge appears when its time comes, with the app left open", async () => {
  const services = await createTestServices({ now: "2027-03-03T12:00" });
  await givenPerson(services, { reminderDays: 7 });
  services.clock.set("2027-03-10T11:59");
  await openApp(services);
  expect(screen.queryByText("Due")).toBeNull();

  await letMinutesPass(services, 1);

  expect(screen.getByText("Due")).toBeVisible();
});

test("a new time zone is noticed on return, before the day is read", async () => {
  const services = await createTestServices({ now: "2027-03-10T20:00" });
  await givenPerson(services, { contactsAgo: [0] });
  await openApp(services);
  await moveAppTo("background");
  // As on Hermes, dates keep the old zone until they are made to notice.
  services.device.noticeTimeZone.mockImplementation(() => setTimeZone("Asia/Tokyo"));

  await moveAppTo("active");

  expect(screen.getByRole("button", { name: /^Maya,.*yesterday/i })).toBeVisible();
});

test.each(["/settings", "/settings/reminders"])(
  "%s follows the phone's 24-hour switch on return",
  async (url) => {
    const services = await createTestServices();
    await openApp(services, { url });
    expect(screen.getByText(/9:00\sPM/)).toBeVisible();
    await moveAppTo("background");
    services.device.uses24Hours.mockReturnValue(true);

    await moveAppTo("active");

    expect(screen.getByText(/21:00/)).toBeVisible();
  },
);
