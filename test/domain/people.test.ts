import { replaceEqualDeep } from "@tanstack/react-query";
import { checked } from "@/domain/failures";
import { personSchema } from "@/domain/people";
import { arrangePeople, entriesFor } from "@/domain/peopleList";
import { ago, aPerson, TODAY } from "../support/builders";

const check = (details) => checked(personSchema(TODAY), aPerson(details));

test.each([
  [{ name: "   " }, "Enter a name."],
  [{ name: "x".repeat(61) }, "Keep this to 60 characters. It is 1 over."],
  [{ notes: "x".repeat(2003) }, "Keep this to 2,000 characters. It is 3 over."],
  [{ reminderDays: 6 }, "Enter a whole number of days from 7 to 365."],
  [{ reminderDays: "366" }, "Enter a whole number of days from 7 to 365."],
  [{ birthday: "2027-03-11" }, "A birthday can’t be in the future."],
  [{ birthday: "1991-02-29" }, "Choose a real date for the birthday."],
])("faulty details %# are refused with the cause", (details, message) => {
  expect(() => check(details)).toThrow(message);
});

test.each([
  { name: "🌻".repeat(60) },
  { reminderDays: 7 },
  { reminderDays: 365 },
  { birthday: "--02-29" },
])("details at the limit are kept: %j", (details) => {
  expect(check(details)).toMatchObject(details);
});

test("an interval can be typed in any script's digits", () => {
  expect(check({ reminderDays: "३०" })).toMatchObject({ reminderDays: 30 });
});

describe("the list", () => {
  const names = (people, filter, order) =>
    arrangePeople(people, filter, order).map(({ name }) => name);
  const people = [
    { name: "Recent", stage: "active", rest: null, score: 90, lastContactDay: TODAY - 1 },
    { name: "Gone", stage: "farewell", rest: "farewell", score: 5, lastContactDay: TODAY - 400 },
    { name: "Paused", stage: "steady", rest: "space", score: 9, lastContactDay: TODAY - 90 },
    { name: "Quiet", stage: "drifting", rest: null, score: 20, lastContactDay: TODAY - 80 },
    { name: "Unmet", stage: "active", rest: null, score: 0, lastContactDay: null },
  ];

  test("sorts names as the locale does", () => {
    const accented = ["Zoë", "émile", "Adam", "Åsa"].map((name) => ({ name }));

    expect(names(accented, "all", "name")).toEqual(["Adam", "Åsa", "émile", "Zoë"]);
  });

  test.each(["lastContact", "score"])(
    "by %s, puts the neediest first and those at rest last",
    (order) => {
      expect(names(people, "all", order)).toEqual(["Unmet", "Quiet", "Recent", "Paused", "Gone"]);
    },
  );

  test("by name, also puts those at rest last", () => {
    expect(names(people, "all", "name")).toEqual(["Quiet", "Recent", "Unmet", "Paused", "Gone"]);
  });

  test("filters by stage", () => {
    expect(names(people, "active", "name")).toEqual(["Recent", "Unmet"]);
  });
});

test("a row that is read again unchanged stays the same object, so it is not drawn again", () => {
  const read = (now) =>
    entriesFor(
      [
        {
          id: "maya",
          name: "Maya",
          createdAt: ago(40),
          reminder: { state: "fired", dueAt: ago(10) },
        },
      ],
      now,
    );
  const first = read(ago(1));

  expect(replaceEqualDeep(first, read(ago(0)))).toBe(first);
});

test.each([
  ["score", null, ["Bo", "Cy", "Ana"]],
  ["lastContact", null, ["Cy", "Bo", "Ana"]],
  ["score", "farewell", ["Ana", "Bo", "Cy"]],
])("sorted by %s, people whose rest is %s stand as %j", (order, rest, names) => {
  const people = [
    { name: "Ana", rest, score: 90, lastContactDay: TODAY },
    { name: "Bo", rest, score: 20, lastContactDay: TODAY - 10 },
    { name: "Cy", rest, score: 60, lastContactDay: TODAY - 100 },
  ];

  expect(arrangePeople(people, "all", order).map(({ name }) => name)).toEqual(names);
});
