import { array, assert, asyncProperty, constantFrom, integer, oneof, record } from "fast-check";
import { logContact } from "@/actions/contacts/logContact";
import { listBonds } from "@/db/bonds";
import { readPersonReport, readSummary } from "@/db/reports";
import { reportOn } from "@/domain/reports/personReport";
import { CHANGE_OVER_DAYS } from "@/domain/reports/standing";
import { summarize } from "@/domain/reports/summary";
import { aContact, ago, givenPerson, TODAY } from "../support/builders";
import { countStatements, createTestServices, NOW } from "../support/services";

const now = new Date(NOW);

let services;
beforeEach(async () => {
  services = await createTestServices();
});

const summary = () => services.db.read((tx) => readSummary(tx, now));
const bondsOver = (days) =>
  services.db.read((tx) => listBonds(tx, { today: TODAY, days, weeks: 52 }));

test.each([2, 50])("the summary of %i people takes six statements", async (people) => {
  for (let added = 0; added < people; added += 1)
    await givenPerson(services, { contactsAgo: [added] });

  expect(await countStatements(services, summary)).toBe(6);
});

test("the summary reads a small slice of a long history", async () => {
  await givenPerson(services, {
    contactsAgo: Array.from({ length: 120 }, (_, month) => month * 30),
  });

  const [bond] = await bondsOver(CHANGE_OVER_DAYS);

  expect(bond.log.contacts.length).toBeLessThan(25);
});

test("many contacts on one day do not hide the gaps before it", async () => {
  await givenPerson(services, {
    contactsAgo: [...Array(40).fill(200), 210, 220, 230, 240, 250, 260, 270],
  });

  expect((await summary()).noteGroups).toMatchObject([{ kind: "longest-quiet" }]);
});

test("reports from a slice equal reports from the whole history", async () => {
  const contact = record({
    days: oneof(integer({ min: 0, max: 30 }), integer({ min: 0, max: 900 })),
    kind: constantFrom("message", "call"),
    warmth: integer({ min: 1, max: 5 }),
  });
  const person = record({
    reminderDays: constantFrom(7, 30, 200),
    birthday: constantFrom(null, "--02-20", "--03-26", "--09-01"),
  });
  await assert(
    asyncProperty(
      person,
      array(contact, { maxLength: 35, size: "max" }),
      constantFrom(0, 40, 150),
      async (details, contacts, silence) => {
        services = await createTestServices();
        const id = await givenPerson(services, details);
        for (const { days, ...rest } of contacts)
          await logContact(services, id, aContact({ ...rest, at: ago(silence + days) }));
        const [whole] = await bondsOver(10_000);
        const circle = { bonds: [whole], attendances: [], hiddenPatterns: {}, comingItems: [] };

        expect(await summary()).toMatchObject(summarize(circle, now));
        expect(await services.db.read((tx) => readPersonReport(tx, id, now))).toEqual(
          reportOn({ ...whole, phone: "", trackerIds: {} }, [], now),
        );
      },
    ),
    { numRuns: 30 },
  );
});
