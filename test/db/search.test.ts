import { deleteContact } from "@/actions/contacts/deleteContact";
import { logContact } from "@/actions/contacts/logContact";
import { takeSpace } from "@/actions/people/takeSpace";
import { readSearchIndex } from "@/db/search/searchIndex";
import { searchJournal } from "@/db/search/searchJournal";
import { aContact, ago, givenPerson } from "../support/builders";
import { givenPeople } from "../support/contacts";
import { hitsFor, search } from "../support/search";
import { countStatements, createTestServices } from "../support/services";

let services, maya, ravi;
beforeEach(async () => {
  services = await createTestServices();
  [maya, ravi] = await givenPeople(services, ["Maya", "Ravi"]);
});

const log = (whom, note, days = 0) => logContact(services, whom, aContact({ note, at: ago(days) }));
const excerptsFor = async (...query) =>
  (await hitsFor(services, ...query)).map((hit) => hit.excerpt);
const namesFor = async (typed) => (await search(services, typed)).people.map(({ label }) => label);

test.each(["%", "_", "'", '"', "\\", "*"])("%s is only text", async (sign) => {
  await log(maya, `a${sign}b`);
  await log(maya, "acb");

  expect(await excerptsFor(`a${sign}b`)).toEqual([`[a${sign}b]`]);
});

test("a blank query finds nothing", async () => {
  await log(maya, "Long walk");

  expect(await search(services, " \u001E ")).toMatchObject({ people: [], sections: [] });
});

test("words in two different notes are no match", async () => {
  await log(maya, "The garden");
  await log(maya, "The train");

  expect(await excerptsFor("train garden")).toEqual([]);
});

test("a name among the words narrows the others to that person", async () => {
  await log(maya, "Moving to Lisbon");
  await log(ravi, "A week in Lisbon");

  expect(await excerptsFor("lisbon maya")).toEqual(["Moving to [Lisbon]"]);
});

test("a name among the words is also found in notes about others", async () => {
  await log(ravi, "He met Maya in Lisbon");

  expect(await excerptsFor("lisbon maya")).toEqual(["He met [Maya] in [Lisbon]"]);
});

test("a gathering shows once, under everyone's name", async () => {
  await log([ravi, maya], "Dumplings");

  expect(await hitsFor(services, "dumplings")).toMatchObject([{ whose: "Maya and Ravi" }]);
});

test("a gathering is found by the name of anyone who was there", async () => {
  await log([ravi, maya], "Dumplings");

  expect(await excerptsFor("maya dumplings")).toEqual(["[Dumplings]"]);
});

test("a gathering is still found once its first contact is deleted", async () => {
  await deleteContact(services, (await log([ravi, maya], "Dumplings")).id);

  expect(await hitsFor(services, "dumplings")).toMatchObject([{ whose: "Maya" }]);
});

test("names that start with the query come before those that only hold it", async () => {
  await givenPeople(services, ["Dan", "Zoë Ångström"]);

  expect(await namesFor("an")).toEqual(["Zoë Ångström", "Dan"]);
});

test("namesakes are told apart", async () => {
  await log(await givenPerson(services, { name: "Maya", type: "colleague" }), "Budget");

  expect(await hitsFor(services, "budget")).toMatchObject([{ whose: "Maya (colleague)" }]);
});

test("contacts of many years are each found once, the latest first", async () => {
  for (const days of [365, 0, 9000, 364, 730]) await log(maya, `Walk ${days}`, days);

  expect(await excerptsFor("walk")).toEqual(
    [0, 364, 365, 730, 9000].map((days) => `[Walk] ${days}`),
  );
});

describe("with seven matching contacts", () => {
  beforeEach(async () => {
    for (const days of [3, 7, 1, 5, 2, 6, 4]) await log(maya, `Walk ${days}`, days);
  });

  test("the latest five show first", async () => {
    expect(await excerptsFor("walk")).toEqual([1, 2, 3, 4, 5].map((days) => `[Walk] ${days}`));
  });

  test.each([
    [6, true],
    [7, false],
  ])("with %i shown, that there are more is %s", async (contacts, hasMore) => {
    const { sections } = await search(services, "walk", { limits: { contacts } });

    expect(sections).toMatchObject([{ hasMore, hits: { length: contacts } }]);
  });

  test("a keystroke reads only its hits, in one statement", async () => {
    const index = await services.db.read(readSearchIndex);
    const keystroke = () => services.db.read((tx) => searchJournal(tx, index, { typed: "walk" }));

    expect(await countStatements(services, keystroke)).toBe(1);
  });
});

describe("someone at rest", () => {
  beforeEach(async () => {
    await log(maya, "Lisbon in May");
    await log(ravi, "The row in Lisbon");
    await log([maya, ravi], "Dumplings");
    await takeSpace(services, ravi);
  });

  test("is found by name", async () => {
    expect(await namesFor("ravi")).toEqual(["Ravi"]);
  });

  test("is not quoted until the user asks", async () => {
    expect(await excerptsFor("lisbon")).toEqual(["[Lisbon] in May"]);
  });

  test("is quoted once the user asks", async () => {
    expect(await excerptsFor("row", { showsResting: true })).toEqual(["The [row] in Lisbon"]);
  });

  test("puts a gathering that included them behind the row too", async () => {
    expect(await search(services, "dumplings")).toMatchObject({ sections: [], hasResting: true });
  });

  test("raises no row when nothing about them matches", async () => {
    expect(await search(services, "may")).toMatchObject({ hasResting: false });
  });
});

test.each([
  [{}, 5, true],
  [{ people: 6 }, 6, false],
])("with the limits %j, %i of six names are shown", async (limits, shown, hasMorePeople) => {
  await givenPeople(services, ["Ana", "Anders", "Andy", "Anika", "Anne", "Anton"]);

  const results = await search(services, "an", { limits });

  expect(results).toMatchObject({ people: Array(shown).fill({}), hasMorePeople });
});

test("the name of someone at rest comes last", async () => {
  await takeSpace(services, maya);

  expect(await namesFor("a")).toEqual(["Ravi", "Maya"]);
});
