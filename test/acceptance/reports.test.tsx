import { screen } from "@testing-library/react-native";
import { logContact } from "@/actions/contacts/logContact";
import { addPerson } from "@/actions/people/addPerson";
import { readSettings } from "@/db/settings";
import { doubleTap, openApp, tap } from "../support/app";
import { evenly } from "../support/bonds";
import { aContact, ago, aPerson, givenPerson, profileOf, TODAY } from "../support/builders";
import { createTestServices } from "../support/services";

let services;
beforeEach(async () => {
  services = await createTestServices({ now: "2027-03-10T12:00" });
});

const openReports = () => openApp(services, { url: "/reports" });

test("with contacts for one person only, it asks for a few more", async () => {
  await givenPerson(services, { contactsAgo: [1, 2, 3] });
  await givenPerson(services, { name: "Jonas" });

  await openReports();

  expect(screen.getByText("Log a few contacts to see patterns")).toBeVisible();
});

test("people with no contact share a row that opens Catch up", async () => {
  await givenPerson(services, { contactsAgo: [1] });
  await givenPerson(services, { name: "Jonas", contactsAgo: [1] });
  for (const name of ["Ana", "Ben"]) await givenPerson(services, { name, stage: "drifting" });
  await openReports();

  await tap(/2 people with no contact yet/);

  expect(screen).toHavePathname("/catch-up");
});

test("a new journal does not open on a fall that only Last in touch has made", async () => {
  for (const name of ["Maya", "Jonas"]) await addPerson(services, aPerson({ name }), TODAY - 30);

  await openReports();

  expect(screen.getByText("Too early to compare")).toBeVisible();
});

describe("in a week with nothing logged, and nobody due", () => {
  beforeEach(async () => {
    await givenPerson(services, { contactsAgo: [7] });
    await givenPerson(services, { name: "Jonas", contactsAgo: [8] });
    await openReports();
  });

  test("it says that all is well", () => {
    expect(screen.getByText("All is well")).toBeVisible();
  });

  test("it offers Catch up", async () => {
    await tap("Catch up");

    expect(screen).toHavePathname("/catch-up");
  });

  test("Catch up, with nobody to ask about, leads on to People", async () => {
    await tap("Catch up");

    await tap("Go to People");

    expect(screen).toHavePathname("/");
  });

  test("the Sunday notification can be turned on at the foot", async () => {
    await tap("A look each Sunday", "switch");

    expect(await services.db.read(readSettings)).toMatchObject({ weeklyLook: true });
  });
});

describe("with someone slipping away", () => {
  let jonas;
  beforeEach(async () => {
    const maya = await givenPerson(services);
    jonas = await givenPerson(services, { name: "Jonas", stage: "steady" });
    await logContact(
      services,
      maya,
      aContact({ at: ago(2), warmth: 5, note: "The long way home" }),
    );
    await logContact(services, jonas, aContact({ at: ago(70), note: "His new job" }));
  });

  test("the week leads with the user's own words, and who to try next", async () => {
    await openReports();

    expect(screen.getByRole("button", { name: /long way home/ })).toHaveTextContent(
      /Maya · Monday/,
    );
    expect(screen.getByRole("button", { name: /Perhaps Jonas next/ })).toHaveTextContent(
      /“His new job”/,
    );
  });

  test("he needs attention, and his row leads to his report", async () => {
    await openReports();

    await tap(/^Jonas, Due 40 days ago/);

    expect(screen.getByRole("heading", { name: "Why 22" })).toBeVisible();
  });

  test("a stage's count opens People, filtered to it", async () => {
    await openReports();

    await tap("Steady: 1");

    expect(screen.getByRole("button", { name: /^Jonas, Due, Steady/ })).toBeVisible();
    expect(screen.queryByText("Maya")).toBeNull();
  });

  test.each([
    ["Confirm", "drifting"],
    ["Not now", "steady"],
  ])("%s ends the suggestion and leaves him %s", async (answer, stage) => {
    await openReports();

    await tap(`${answer}: Jonas`);

    expect(screen.queryByText("Move Jonas to Drifting?")).toBeNull();
    expect(await profileOf(services, jonas)).toMatchObject({ stage });
  });

  test.each(["Confirm", "Not now"])("%s can be undone", async (answer) => {
    await openReports();
    await tap(`${answer}: Jonas`);

    await tap("Undo");

    expect(screen.getByText("Move Jonas to Drifting?")).toBeVisible();
  });

  test.each(["Confirm", "Not now"])(
    "a double tap on %s spares the card beneath",
    async (answer) => {
      await givenPerson(services, { name: "Lena", contactsAgo: [70] });
      await openReports();

      await doubleTap(`${answer}: Jonas`, "button", [`${answer}: Lena`, "button"]);

      expect(screen.getByText(/^Move .* to Drifting/)).toHaveTextContent("Move Lena to Drifting?");
    },
  );

  test("the suggestion is on his page too", async () => {
    await openApp(services, { url: `/people/${jonas}` });

    expect(screen.getByText("Move Jonas to Drifting?")).toBeVisible();
  });
});

describe("with two friends gone quiet", () => {
  beforeEach(async () => {
    await givenPerson(services, { name: "Dad", type: "family", contactsAgo: evenly(0, 7, 16) });
    for (const name of ["Amara", "Jonas"])
      await givenPerson(services, { name, reminderDays: 90, contactsAgo: evenly(56, 7, 8) });
    await openReports();
  });

  test("the circle pattern leads to the people behind it", async () => {
    await tap("See who: Less time with friends lately");

    expect(screen.getByRole("heading", { name: "Who, 2" })).toBeVisible();
    expect(screen.queryByText("Dad")).toBeNull();
  });

  test("the circle pattern can be hidden", async () => {
    await tap("Hide: Less time with friends lately");

    expect(screen.queryByText("Less time with friends lately")).toBeNull();
  });

  test("their notes share a row, which opens to each one's evidence", async () => {
    await tap(/Long quiet spells/);

    expect(screen.getAllByText(/^56 days so far/)).toHaveLength(2);
  });
});

test("a pattern that has passed says so", async () => {
  await openApp(services, { url: "/patterns/fewer-visits" });

  expect(screen.getByText("No longer in your reports")).toBeVisible();
});
