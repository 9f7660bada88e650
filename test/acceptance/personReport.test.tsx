import { fireEvent, screen } from "@testing-library/react-native";
import { logContact } from "@/actions/contacts/logContact";
import { openApp, relaunch, tap } from "../support/app";
import { aContact, ago, givenPerson, profileOf } from "../support/builders";
import { createTestServices } from "../support/services";
import { givenTracker } from "../support/trackers";

let services;
beforeEach(async () => {
  services = await createTestServices({ now: "2027-03-10T12:00" });
});

const openReport = (id) => openApp(services, { url: `/people/${id}/report` });

async function openReportOf(details) {
  const id = await givenPerson(services, details);
  await openReport(id);
  return id;
}

const chart = () => screen.getByRole("img", { name: /^Weekly score/ });

test("it shows the true decline after two months unopened", async () => {
  const maya = await openReportOf({ contactsAgo: [0] });

  services.clock.advanceDays(61);
  await relaunch(services, { url: `/people/${maya}/report` });

  expect(chart()).toHaveAccessibleName(/Over 10 weeks the score went from 92 to 24/);
});

test("it can show a year", async () => {
  await openReportOf({ contactsAgo: [0, 500] });

  await tap("1 year", "radio");

  expect(chart()).toHaveAccessibleName(/Over 52 weeks/);
});

test("it reads out the week that is touched", async () => {
  await openReportOf({ contactsAgo: [10] });
  fireEvent(chart(), "layout", { nativeEvent: { layout: { width: 234 } } });

  fireEvent(chart(), "responderGrant", { nativeEvent: { locationX: 187 } });

  expect(screen.getByText("Week of Feb 22")).toBeVisible();
  expect(screen.getByText("Score 96 · 1 contact, warm")).toBeVisible();
});

test("it splits the score into parts that add up to it", async () => {
  await openReportOf({ reminderDays: 14, contactsAgo: [24] });

  expect(screen.getByRole("heading", { name: "Why 34" })).toBeVisible();
  expect(screen.getAllByRole("progressbar").map((bar) => bar.props["aria-valuenow"])).toEqual([
    8, 15, 11,
  ]);
});

test("a hidden note gives way to no reassurance", async () => {
  await openReportOf({ birthday: "--03-11", contactsAgo: [1] });

  await tap("Hide: Birthday tomorrow");

  expect(screen.getByText("1 note hidden")).toBeVisible();
  expect(screen.queryByText("Nothing stands out")).toBeNull();
});

test("it changes an interval that is too short in one tap", async () => {
  const maya = await openReportOf({ reminderDays: 7, contactsAgo: [0, 30, 60, 90, 120] });

  await tap("Remind me every 30 days");

  expect(await profileOf(services, maya)).toMatchObject({ reminderDays: 30 });
  expect(screen.getByText(/the chart is redrawn/)).toBeVisible();
});

test("reaching out calls someone who has a number", async () => {
  await openReportOf({ phone: "+1 202 555 0117", contactsAgo: [70] });

  await tap("Call them");

  expect(services.device.openUrl).toHaveBeenCalledWith("tel:+12025550117");
});

test("noting what to say opens the Words tracker that they have", async () => {
  const maya = await givenPerson(services, { birthday: "--03-12" });
  const tracker = await givenTracker(services, { personId: maya });
  await openReport(maya);

  await tap("Note what you’d like to say");

  expect(screen).toHavePathname(`/trackers/${tracker.id}`);
});

test("where it has felt strained, the next step is to take space", async () => {
  const maya = await givenPerson(services, { phone: "555 0117" });
  await logContact(services, maya, aContact({ at: ago(70), warmth: 1 }));
  await openReport(maya);

  await tap("Take some space");

  expect(await profileOf(services, maya)).toMatchObject({ rest: "space" });
  expect(screen.getByText("Notes are paused")).toBeVisible();
});

test("the question about taking space names nobody, since it would stay above the app lock", async () => {
  const maya = await givenPerson(services);
  await logContact(services, maya, aContact({ at: ago(70), warmth: 1 }));
  await openReport(maya);

  await tap("Take some space");

  const [[question]] = services.device.confirm.mock.calls;
  expect(JSON.stringify(question)).not.toContain("Maya");
});
