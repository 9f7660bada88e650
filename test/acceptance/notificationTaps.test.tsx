import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { changeKeyDates } from "@/actions/archives/changeKeyDates";
import { deleteAllData } from "@/actions/settings/deleteAllData";
import { savePreferences } from "@/actions/settings/savePreferences";
import { setLock } from "@/actions/settings/setLock";
import { openApp, settle, tap, type } from "../support/app";
import { givenArchive } from "../support/archives";
import { givenPerson, TODAY } from "../support/builders";
import { createTestServices } from "../support/services";
import { givenItem } from "../support/trackers";

let services, responses;
beforeEach(async () => {
  services = await createTestServices({ now: "2027-03-10T12:00" });
  await savePreferences(services, { birthdayNotices: true, weeklyLook: true });
  const maya = await givenPerson(services, { birthday: "--03-11" });
  await givenItem(services, { text: "Ask about the scan", plannedOn: TODAY + 2 });
  await changeKeyDates(services, await givenArchive(services, { title: "The garden years" }), {
    add: { label: "Born", date: "1950-03-13", isRemembered: true },
  });
  responses = {
    reminder: { personId: maya, choice: "open" },
    birthday: tapOnOccasionOfMarch(11),
    "dated item": tapOnOccasionOfMarch(12),
    "day to remember": tapOnOccasionOfMarch(13),
    "weekly look": tapOnOccasionOfMarch(14),
  };
});

function tapOnOccasionOfMarch(day) {
  const { opens } = services.reminders.pending().find(({ dueAt }) => dueAt.getDate() === day);
  return { opens };
}

async function tapNotification(kind) {
  act(() => void services.reminders.respond(responses[kind]));
  await settle();
}

const heading = (name) => screen.queryByRole("heading", { name });

describe.each([
  ["reminder", () => heading("Maya")],
  ["birthday", () => heading("Maya")],
  ["dated item", () => screen.queryByDisplayValue("Ask about the scan")],
  ["day to remember", () => heading("The garden years")],
  ["weekly look", () => heading("Reports")],
])("a tap on a %s", (kind, itsScreen) => {
  test("opens its screen from any other", async () => {
    await openApp(services, { url: "/settings/reminders" });

    await tapNotification(kind);

    expect(itsScreen()).toBeVisible();
  });

  test("that launches the app opens its screen only after the lock", async () => {
    await setLock(services, true);
    jest.spyOn(services.authenticator, "authenticate").mockResolvedValueOnce(false);
    services.reminders.respond(responses[kind]);
    await openApp(services);
    expect(itsScreen()).toBeNull();

    await tap("Unlock");

    expect(itsScreen()).toBeVisible();
  });
});

test.each([
  ["birthday", "This person is no longer in your journal."],
  ["dated item", "This item is no longer in your journal."],
  ["day to remember", "This archive is no longer in your journal."],
])("a tap on a %s whose record is gone says so", async (kind, message) => {
  await deleteAllData(services);
  services.reminders.respond(responses[kind]);

  await openApp(services);

  expect(screen.getByText(message)).toBeVisible();
});

test("a screen that is already in front is not opened a second time", async () => {
  await openApp(services);
  await tapNotification("dated item");

  await tapNotification("dated item");
  await tap("Back");

  expect(heading("People")).toBeVisible();
});

describe("the weekly look", () => {
  test("opens Reports when it launches the app", async () => {
    services.reminders.respond(responses["weekly look"]);

    await openApp(services);

    expect(heading("Reports")).toBeVisible();
  });

  test("leaves no screen hidden beneath the tabs", async () => {
    await openApp(services, { url: "/settings/reminders" });

    await tapNotification("weekly look");

    expect(router.canDismiss()).toBe(false);
  });

  test("asks before it closes a changed form", async () => {
    services.device.confirm.mockResolvedValue(false);
    await openApp(services, { url: "/settings/reminders" });
    await type("Default interval (days)", "21");

    await tapNotification("weekly look");

    expect(services.device.confirm).toHaveBeenCalledTimes(1);
    expect(screen.getByLabelText("Default interval (days)")).toHaveDisplayValue("21");
  });
});
