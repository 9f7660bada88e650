import { act, screen } from "@testing-library/react-native";
import { changeInterval } from "@/actions/people/changeInterval";
import { openApp, settle, tap, wait } from "../support/app";
import { givenPerson } from "../support/builders";
import { createTestServices } from "../support/services";

let services, maya;
beforeEach(async () => {
  services = await createTestServices({ now: "2027-03-10T12:00" });
  maya = await givenPerson(services, { reminderDays: 14, contactsAgo: [0] });
});

test("30 days after the last contact, a notification has named her and the Due badge shows", async () => {
  services.clock.advanceDays(30);

  await openApp(services);

  expect(services.reminders.fired()).toMatchObject([
    { text: "It's been a while since you talked with Maya." },
  ]);
  expect(screen.getByText("Due")).toBeVisible();
});

test("with notifications denied, an overdue person has the badge and no notification", async () => {
  services.reminders.setPermission("denied");
  await givenPerson(services, { name: "Jonas", reminderDays: 7 });
  services.clock.advanceDays(8);

  await openApp(services);

  expect([...services.reminders.fired(), ...services.reminders.pending()]).toEqual([]);
  expect(screen.getByRole("button", { name: /^Jonas, Due/ })).toBeVisible();
});

test("the badge appears when the time comes, with the app left open", async () => {
  services.clock.set("2027-03-24T11:59");
  await openApp(services);
  expect(screen.queryByText("Due")).toBeNull();

  services.clock.set("2027-03-24T12:00");
  await wait(60_000);
  await settle();

  expect(screen.getByText("Due")).toBeVisible();
});

test("Snooze clears the badge for three days", async () => {
  services.clock.set("2027-04-09T12:00");
  await openApp(services);
  await tap(/^Maya, Due/);

  await tap("Snooze");

  await tap("Back");
  expect(screen.queryByText("Due")).toBeNull();
  expect(services.reminders.pending()).toMatchObject([{ dueAt: new Date("2027-04-12T12:00") }]);
});

test("a tap on a notification opens the person", async () => {
  await openApp(services);

  act(() => services.reminders.respond({ personId: maya, choice: "open" }));
  await settle();

  expect(screen.getByRole("heading", { name: "Maya" })).toBeVisible();
});

test("a tap that launches the app opens the person", async () => {
  services.reminders.respond({ personId: maya, choice: "open" });

  await openApp(services);

  expect(screen.getByRole("heading", { name: "Maya" })).toBeVisible();
});

test("the notification's Snooze button snoozes", async () => {
  services.clock.set("2027-03-24T12:30");
  services.reminders.respond({ personId: maya, choice: "snooze" });

  await openApp(services);

  expect(services.reminders.pending()).toMatchObject([{ dueAt: new Date("2027-03-27T12:30") }]);
});

test("a tap for someone who has been deleted says so", async () => {
  services.reminders.respond({ personId: "deleted", choice: "open" });

  await openApp(services);

  expect(screen.getByText("This person is no longer in your journal.")).toBeVisible();
});

describe("on her page", () => {
  const openHerPage = () => openApp(services, { url: `/people/${maya}` });

  test("with notifications denied, it says that only the badge will show", async () => {
    services.reminders.setPermission("denied");

    await openHerPage();

    expect(screen.getByText(/only the Due badge will show/)).toBeVisible();
    expect(screen.queryByText("Next reminder")).toBeNull();
  });

  test("a reminder a year away has its year", async () => {
    await changeInterval(services, maya, 365);

    await openHerPage();

    expect(screen.getByText("March 9, 2028")).toBeVisible();
  });

  test("after a snooze in quiet hours, the message and the date agree", async () => {
    services.clock.set("2027-04-09T21:30");
    await openHerPage();

    await tap("Snooze");

    expect(screen.getByRole("alert", { name: "Snoozed until Tuesday, April 13" })).toBeVisible();
    expect(screen.getByText("Tuesday, April 13")).toBeVisible();
  });
});
