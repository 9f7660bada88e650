import { fireEvent, screen } from "@testing-library/react-native";
import { openApp, relaunch, tap } from "../support/app";
import { givenPerson, profileOf } from "../support/builders";
import { createTestServices } from "../support/services";

let services;
beforeEach(async () => {
  services = await createTestServices({ now: "2027-03-10T12:00" });
});

async function openReports() {
  await openApp(services);
  await tap("Reports", "tab");
}

async function openReportOf(details) {
  const id = await givenPerson(services, details);
  await openApp(services, { url: `/people/${id}` });
  await tap(/Health report/);
  return id;
}

const chart = () => screen.getByRole("img", { name: /^Weekly score/ });

test("with contacts for one person only, it asks for a few more", async () => {
  await givenPerson(services, { contactsAgo: [1, 2, 3] });
  await givenPerson(services, { name: "Jonas" });

  await openReports();

  expect(screen.getByText("Log a few contacts to see patterns")).toBeVisible();
});

test("when nobody is due or drifting, it says that all is well", async () => {
  await givenPerson(services, { contactsAgo: [1] });
  await givenPerson(services, { name: "Jonas", contactsAgo: [2] });

  await openReports();

  expect(screen.getByText("All is well")).toBeVisible();
});

describe("with someone slipping away", () => {
  let jonas;
  beforeEach(async () => {
    await givenPerson(services, { contactsAgo: [1], birthday: "--03-11" });
    jonas = await givenPerson(services, { name: "Jonas", stage: "steady", contactsAgo: [70] });
    await openReports();
  });

  test("he needs attention, and his row leads to his report", async () => {
    await tap(/^Jonas, Due 40 days ago/);

    expect(screen.getByRole("heading", { name: "Why 22" })).toBeVisible();
  });

  test("a stage's count opens People, filtered to it", async () => {
    await tap("Steady: 1");

    expect(screen.getByRole("button", { name: /^Jonas, Due, Steady/ })).toBeVisible();
    expect(screen.queryByText("Maya")).toBeNull();
  });

  test.each([
    ["Confirm", "drifting"],
    ["Not now", "steady"],
  ])("%s ends the suggestion and leaves him %s", async (answer, stage) => {
    await tap(answer);

    expect(screen.queryByText("Move Jonas to Drifting?")).toBeNull();
    expect(await profileOf(services, jonas)).toMatchObject({ stage });
  });

  test("the suggestion is on his page too", async () => {
    await relaunch(services, { url: `/people/${jonas}` });

    expect(screen.getByText("Move Jonas to Drifting?")).toBeVisible();
  });

  test("a note leads to the report that it comes from", async () => {
    await tap(/Maya has a birthday on Thursday/);

    expect(screen.getByText("Birthday on Thursday")).toBeVisible();
  });
});

describe("a person's report", () => {
  test("shows the true decline after two months unopened", async () => {
    const maya = await openReportOf({ contactsAgo: [0] });

    services.clock.advanceDays(61);
    await relaunch(services, { url: `/people/${maya}/report` });

    expect(chart()).toHaveAccessibleName(/Over 10 weeks the score went from 92 to 24/);
  });

  test("can show a year", async () => {
    await openReportOf({ contactsAgo: [0, 500] });

    await tap("1 year", "radio");

    expect(chart()).toHaveAccessibleName(/Over 52 weeks/);
  });

  test("reads out the week that is touched", async () => {
    await openReportOf({ contactsAgo: [10] });
    fireEvent(chart(), "layout", { nativeEvent: { layout: { width: 234 } } });

    fireEvent(chart(), "responderGrant", { nativeEvent: { locationX: 187 } });

    expect(screen.getByText("Week of Feb 22")).toBeVisible();
    expect(screen.getByText("Score 96 · 1 contact")).toBeVisible();
  });

  test("splits the score into parts that add up to it", async () => {
    await openReportOf({ reminderDays: 14, contactsAgo: [24] });

    expect(screen.getByRole("heading", { name: "Why 34" })).toBeVisible();
    expect(screen.getAllByRole("progressbar").map((bar) => bar.props["aria-valuenow"])).toEqual([
      8, 15, 11,
    ]);
  });

  test("hides a note", async () => {
    await openReportOf({ birthday: "--03-11" });

    await tap("Hide: Birthday on Thursday");

    expect(screen.getByText("Nothing stands out")).toBeVisible();
  });

  test("changes an interval that is too short in one tap", async () => {
    const maya = await openReportOf({ reminderDays: 7, contactsAgo: [0, 30, 60, 90, 120] });

    await tap("Remind me every 30 days");

    expect(await profileOf(services, maya)).toMatchObject({ reminderDays: 30 });
  });
});
