import { logContact } from "@/actions/contacts/logContact";
import { changeStage } from "@/actions/people/changeStage";
import { takeSpace } from "@/actions/people/takeSpace";
import { editPhoto } from "@/actions/photos/editPhoto";
import { listDayEntries } from "@/db/dayEntries";
import { readLookBack } from "@/db/lookBack";
import { periodAround } from "@/domain/lookBack/periods";
import { givenArchive } from "../support/archives";
import { aContact, ago, givenPerson, TODAY } from "../support/builders";
import { givenPhotos } from "../support/photos";
import { countStatements, createTestServices, select } from "../support/services";
import { givenTracker } from "../support/trackers";

let services;
beforeEach(async () => {
  services = await createTestServices({ now: "2027-03-10T12:00" });
});

const lookBackAt = (period) => services.db.read((tx) => readLookBack(tx, period, TODAY));
const march = () => lookBackAt(periodAround(TODAY, "month"));
const entriesOn = (day) => services.db.read((tx) => listDayEntries(tx, day, TODAY));

async function givenPhotoTaken(personId, takenAt) {
  const [id] = await givenPhotos(services, personId, 1);
  await editPhoto(services, id, { caption: "", takenAt });
  return id;
}

test("a day has the rounded mean warmth of its contacts", async () => {
  for (const warmth of [2, 5])
    await logContact(services, await givenPerson(services), aContact({ at: ago(2), warmth }));

  expect((await march()).dayWarmths).toEqual({ [TODAY - 2]: 4 });
});

test("an unfinished month stands beside the same part of the month before", async () => {
  await givenPerson(services, { contactsAgo: [0, 9, 10, 27, 28, 37, 38] });
  await givenPerson(services, { contactsAgo: [0] });

  expect(await march()).toMatchObject({
    totals: { days: 2, people: 2 },
    totalsBefore: { days: 2, people: 1 },
  });
});

test("the month of the first contact is compared with nothing", async () => {
  await givenPerson(services, { contactsAgo: [9] });

  expect(await march()).toMatchObject({ totalsBefore: null, firstContactDay: TODAY - 9 });
});

test("things said and things shared are counted apart", async () => {
  await givenTracker(services, { kind: "words", items: ["[x] Thanks", "[x] Sorry", "Later"] });
  await givenTracker(services, { kind: "experiences", items: ["[x] The coast"] });

  expect((await march()).totals).toMatchObject({ said: 2, shared: 1 });
});

test("someone is found again by a contact that ends a gap of 60 days", async () => {
  await givenPerson(services, { name: "Chen", contactsAgo: [1, 5, 65] });
  await givenPerson(services, { name: "Ravi", contactsAgo: [5, 64] });
  await givenPerson(services, { name: "New", contactsAgo: [5] });

  expect((await march()).foundAgain).toMatchObject([{ name: "Chen", day: TODAY - 5, gapDays: 60 }]);
});

test("a contact that lies ahead counts for nothing, and tomorrow's counts as today's", async () => {
  services.clock.advanceDays(5);
  await givenPerson(services, { contactsAgo: [0, 4] });

  expect((await march()).dayWarmths).toEqual({ [TODAY]: 4 });
});

test("someone found again tomorrow was found today", async () => {
  services.clock.advanceDays(1);
  await givenPerson(services, { contactsAgo: [0, 100] });

  expect((await march()).foundAgain).toMatchObject([{ day: TODAY, gapDays: 99 }]);
});

test("a namesake is told apart, also from one who was not met", async () => {
  await givenPerson(services, { name: "Sam", type: "colleague", contactsAgo: [1, 2] });
  await givenPerson(services, { name: "Sam" });

  expect((await march()).mostOften).toMatchObject([{ name: "Sam (colleague)" }]);
});

test("a year's moments are not all from its December", async () => {
  const maya = await givenPerson(services);
  for (const note of ["02-01", "03-01", "08-01", "12-01", "12-02", "12-03", "12-04"])
    await logContact(
      services,
      maya,
      aContact({ at: new Date(`2026-${note}T12:00`), warmth: 5, note }),
    );

  const { moments } = await lookBackAt(periodAround(TODAY - 100, "year"));

  expect(moments.map(({ words }) => words)).toEqual(["12-04", "12-03", "08-01", "03-01"]);
});

test("only photos dated in the period are shown", async () => {
  const maya = await givenPerson(services);
  const inMarch = await givenPhotoTaken(maya, "2027-03-01");
  await givenPhotoTaken(maya, "2027-02-28");

  expect((await march()).photos).toMatchObject([{ id: inMarch }]);
});

describe("someone at rest", () => {
  beforeEach(async () => {
    const sam = await givenPerson(services, { name: "Sam", contactsAgo: [1, 2, 200] });
    await logContact(services, sam, aContact({ warmth: 5, note: "The pier" }));
    await givenPhotoTaken(sam, "2027-03-02");
    await takeSpace(services, sam);
  });

  test("counts in the totals", async () => {
    expect((await march()).totals).toMatchObject({ days: 3, people: 1 });
  });

  test("is not named, quoted or pictured", async () => {
    expect(await march()).toMatchObject({
      mostOften: [],
      warmest: [],
      foundAgain: [],
      moments: [],
      photos: [],
    });
  });

  test("is in the list of a day that the user opens", async () => {
    expect(await entriesOn(TODAY)).toMatchObject([{ names: ["Sam"], note: "The pier" }]);
  });
});

test("a day lists a gathering once", async () => {
  const people = [
    await givenPerson(services, { name: "Mum" }),
    await givenPerson(services, { name: "Dad" }),
  ];
  await logContact(services, people, aContact({ note: "Dinner" }));

  expect(await entriesOn(TODAY)).toMatchObject([{ names: ["Dad", "Mum"], note: "Dinner" }]);
});

test("a day tells namesakes apart", async () => {
  for (const type of ["friend", "colleague"])
    await givenPerson(services, { name: "Sam", type, contactsAgo: [0] });

  expect(await entriesOn(TODAY)).toMatchObject([
    { names: ["Sam (friend)"] },
    { names: ["Sam (colleague)"] },
  ]);
});

test("a day neither names nor quotes someone whose archive is covered", async () => {
  const personId = await givenPerson(services, { name: "Alex" });
  await logContact(services, personId, aContact({ note: "Alex shouted" }));
  await givenArchive(services, { personId });
  await changeStage(services, personId, "distant");
  await select(services, "update archives set is_covered = 1");

  expect(await entriesOn(TODAY)).toMatchObject([{ names: ["Someone"], note: "" }]);
});

test("it takes the same number of statements for 1 person as for 20", async () => {
  await givenPerson(services, { contactsAgo: [1] });
  const forOne = await countStatements(services, march);
  for (let added = 1; added < 20; added += 1) await givenPerson(services, { contactsAgo: [added] });

  expect(await countStatements(services, march)).toBe(forOne);
});

test.each([
  ["today's list has tomorrow's contact too", TODAY, 2],
  ["yesterday's list has none of today's", TODAY - 1, 0],
])("after a flight west, %s", async (_result, day, count) => {
  services.clock.advanceDays(1);
  await givenPerson(services, { contactsAgo: [0, 1] });

  expect(await entriesOn(day)).toHaveLength(count);
});

test("a month has none of the year's other moments", async () => {
  const maya = await givenPerson(services);
  await logContact(services, maya, aContact({ at: ago(1), warmth: 5, note: "In March" }));
  await logContact(services, maya, aContact({ at: ago(20), warmth: 5, note: "In February" }));

  expect((await march()).moments).toMatchObject([{ words: "In March" }]);
});
