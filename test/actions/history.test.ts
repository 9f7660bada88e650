import { array, assert, asyncProperty, integer, record } from "fast-check";
import { editContact } from "@/actions/contacts/editContact";
import { logContact } from "@/actions/contacts/logContact";
import { editPerson } from "@/actions/people/editPerson";
import { dayToText } from "@/domain/days";
import { finishedWeekScores } from "@/domain/history";
import {
  aContact,
  ago,
  aLog,
  aPerson,
  givenPerson,
  launch,
  profileOf,
  TODAY,
} from "../support/builders";
import { countStatements, createTestServices, select } from "../support/services";

let services;
beforeEach(async () => {
  services = await createTestServices({ now: "2027-03-10T12:00" });
  await launch(services);
});

const weeks = () => select(services, "select week_start, score from score_history order by 1");

test("each finished week since the first contact holds its Sunday's score", async () => {
  await givenPerson(services, { reminderDays: 30, contactsAgo: [10] });

  expect(await weeks()).toEqual([
    ["2027-02-22", 96],
    ["2027-03-01", 89],
  ]);
});

test("a week is not recorded until its Sunday is over", async () => {
  await givenPerson(services, { contactsAgo: [0] });
  services.clock.set("2027-03-14T23:59");

  await launch(services);

  expect(await weeks()).toEqual([]);
});

test("after two months unopened, every week holds the score that it really had", async () => {
  await givenPerson(services, { reminderDays: 30, contactsAgo: [0] });
  services.clock.advanceDays(61);

  await launch(services);

  expect((await weeks()).map(([, score]) => score)).toEqual([92, 85, 78, 71, 63, 51, 42, 32, 24]);
});

test("history reaches back 52 weeks at most", async () => {
  await givenPerson(services, { contactsAgo: [900] });
  services.clock.advanceDays(30);

  await launch(services);

  expect(await weeks()).toHaveLength(52);
});

test("a new interval redraws today's score and every week", async () => {
  const maya = await givenPerson(services, { reminderDays: 30, contactsAgo: [10] });

  await editPerson(services, maya, aPerson({ reminderDays: 7 }));
  await launch(services);

  expect(await profileOf(services, maya)).toMatchObject({ score: 46 });
  expect(await weeks()).toEqual([
    ["2027-02-22", 96],
    ["2027-03-01", 66],
  ]);
});

test("moving a contact later removes the weeks before it", async () => {
  const call = await logContact(services, await givenPerson(services), aContact({ at: ago(40) }));

  await editContact(services, call.id, aContact({ at: ago(3) }));

  expect(await weeks()).toEqual([["2027-03-01", 96]]);
});

test("weeks recorded while the clock was wrongly ahead are dropped", async () => {
  await givenPerson(services, { contactsAgo: [3] });
  services.clock.advanceDays(800);
  await launch(services);

  services.clock.advanceDays(-800);
  await launch(services);

  expect(await weeks()).toEqual([["2027-03-01", 96]]);
});

test("opening takes the same number of statements for 2 people as for 40", async () => {
  async function statementsToOpen(people) {
    const journal = await createTestServices();
    for (let added = 0; added < people; added += 1)
      await givenPerson(journal, { contactsAgo: [5] });
    journal.clock.advanceDays(10);
    return countStatements(journal, () => launch(journal));
  }

  expect(await statementsToOpen(40)).toBe(await statementsToOpen(2));
});

test("weeks scored from a slice of the contacts equal those scored from all of them", async () => {
  const contacts = array(
    record({ ago: integer({ min: 0, max: 600 }), warmth: integer({ min: 1, max: 5 }) }),
    { maxLength: 25, size: "max" },
  );
  await assert(
    asyncProperty(contacts, integer({ min: 0, max: 200 }), async (entries, daysUnopened) => {
      services = await createTestServices();
      await launch(services);
      const maya = await givenPerson(services, { reminderDays: 30 });
      for (const entry of entries)
        await logContact(services, maya, aContact({ at: ago(entry.ago), warmth: entry.warmth }));
      services.clock.advanceDays(daysUnopened);
      await launch(services);

      const wholeLog = aLog([...entries].reverse().sort((a, b) => a.ago - b.ago));
      const expected = finishedWeekScores(wholeLog, 30, 0, TODAY + daysUnopened);
      expect(await weeks()).toEqual(
        expected.map(({ monday, score }) => [dayToText(monday), score]),
      );
    }),
    { numRuns: 25 },
  );
});
