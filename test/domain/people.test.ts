import { checked } from "@/domain/failures";
import { initialsOf, personSchema } from "@/domain/people";
import { arrangePeople } from "@/domain/peopleList";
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

test.each([
  ["Amara Ngozi Okafor", "AO"],
  ["émile", "É"],
  ["Sam (work)", "SW"],
  ["陈伟", "陈"],
  ["🌻", "🌻"],
])("the initials of %s are %s", (name, initials) => {
  expect(initialsOf(name)).toBe(initials);
});

describe("the list", () => {
  const names = (people, filter, order) =>
    arrangePeople(people, filter, order).map(({ name }) => name);
  const people = [
    { name: "Recent", stage: "active", score: 90, lastContactAt: ago(1) },
    { name: "Gone", stage: "farewell", score: 5, lastContactAt: ago(400) },
    { name: "Quiet", stage: "drifting", score: 20, lastContactAt: ago(80) },
    { name: "New", stage: "active", score: 0, lastContactAt: null },
  ];

  test("sorts names as the locale does", () => {
    const accented = ["Zoë", "émile", "Adam", "Åsa"].map((name) => ({ name }));

    expect(names(accented, "all", "name")).toEqual(["Adam", "Åsa", "émile", "Zoë"]);
  });

  test.each(["lastContact", "score"])(
    "by %s, puts the neediest first and farewell last",
    (order) => {
      expect(names(people, "all", order)).toEqual(["New", "Quiet", "Recent", "Gone"]);
    },
  );

  test("filters by stage", () => {
    expect(names(people, "active", "name")).toEqual(["New", "Recent"]);
  });
});
