import { assert, constantFrom, integer, property } from "fast-check";
import { dayFromText as day, dayToText } from "@/domain/days";
import {
  describeDays,
  describeTotals,
  foundAgainOf,
  mostOftenOf,
  thingsLabel,
  warmestOf,
} from "@/domain/lookBack/lookBack";
import {
  comparedRange,
  comparedTitle,
  countedPart,
  monthsOf,
  periodAround,
  periodTitle,
  quartersOf,
  weeksOf,
} from "@/domain/lookBack/periods";

test.each([
  ["a finished month", "2026-12-05", "month", "2027-01-08", ["2026-11-01", "2026-11-30"]],
  ["an unfinished month", "2027-01-08", "month", "2027-01-08", ["2026-12-01", "2026-12-08"]],
  ["a month on its last day", "2027-02-28", "month", "2027-02-28", ["2027-01-01", "2027-01-31"]],
  ["March on its 30th", "2027-03-30", "month", "2027-03-30", ["2027-02-01", "2027-02-28"]],
  ["an unfinished year", "2027-03-10", "year", "2027-03-10", ["2026-01-01", "2026-03-10"]],
  ["a year on its leap day", "2028-02-29", "year", "2028-02-29", ["2027-01-01", "2027-02-28"]],
])(
  "%s is compared with the same part of the one before",
  (_case, inside, length, today, expected) => {
    const { first, last } = comparedRange(periodAround(day(inside), length), day(today));

    expect([first, last].map(dayToText)).toEqual(expected);
  },
);

test.each([
  ["In November", "2026-12-05", "month", "2026-11-01"],
  ["In November, from your first entry on Nov 25", "2026-12-05", "month", "2026-11-25"],
  ["By this time in 2026", "2027-01-08", "year", "2020-05-05"],
])("a comparison names its part: %s", (title, inside, length, firstContact) => {
  const period = periodAround(day(inside), length);

  expect(comparedTitle(period, day("2027-01-08"), day(firstContact))).toBe(title);
});

test("the calendars of a year hold each of its days once, in order", () => {
  assert(
    property(integer({ min: 0, max: 40_000 }), (someDay) => {
      const year = periodAround(someDay, "year");
      const shown = monthsOf(year)
        .flatMap(weeksOf)
        .flat()
        .filter((one) => one !== null);
      expect(shown).toEqual(
        Array.from({ length: year.last - year.first + 1 }, (_, index) => year.first + index),
      );
    }),
  );
});

test("a compared range ends before its period begins", () => {
  assert(
    property(integer({ min: 0, max: 40_000 }), constantFrom("month", "year"), (today, length) => {
      const period = periodAround(today, length);
      expect(comparedRange(period, today).last).toBeLessThan(period.first);
    }),
  );
});

test.each([
  [{ contacts: 3, meanWarmth: 3.5 }, 1],
  [{ contacts: 2, meanWarmth: 5 }, 0],
  [{ contacts: 9, meanWarmth: 3.4 }, 0],
])("%j is among the warmest %i times", (company, count) => {
  expect(warmestOf([{ name: "Maya", ...company }])).toHaveLength(count);
});

test("most often names three people, by count and then by name", () => {
  const company = Object.entries({ Zoë: 4, Adam: 4, Dad: 9, Bo: 2 }).map(([name, contacts]) => ({
    name,
    contacts,
  }));

  expect(mostOftenOf(company).map(({ name }) => name)).toEqual(["Dad", "Adam", "Zoë"]);
});

test("a single contact is not most often", () => {
  expect(mostOftenOf([{ name: "Maya", contacts: 1 }])).toEqual([]);
});

test.each([
  [{ days: 14, people: 10, said: 1, shared: 0 }, "14 days, 10 people, 1 thing said"],
  [{ days: 1, people: 1, said: 1, shared: 2 }, "1 day, 1 person, 3 things said or shared"],
  [{ days: 0, people: 0, said: 0, shared: 0 }, "no contact logged"],
])("totals of %j read as %s", (totals, words) => {
  expect(describeTotals(totals)).toBe(words);
});

test("a month's colours are also said in words", () => {
  expect(describeDays({ first: 10, last: 20 }, { 9: 1, 10: 5, 15: 2, 20: 5 })).toBe(
    "3 days in touch: 1 cool, 2 close",
  );
});

test("the warmest are three, by warmth, then by count and then by name", () => {
  const company = [
    ["Di", 4, 3],
    ["Cy", 4, 3],
    ["Ed", 4, 9],
    ["Flo", 5, 3],
  ].map(([name, meanWarmth, contacts]) => ({ name, meanWarmth, contacts }));

  expect(warmestOf(company).map(({ name }) => name)).toEqual(["Flo", "Ed", "Cy"]);
});

test("those found again are three, by their gap and then by name", () => {
  const gaps = [
    ["Di", 70],
    ["Cy", 70],
    ["Ed", 80],
    ["Flo", 200],
  ].map(([name, gapDays]) => ({ name, gapDays, reminderDays: 7 }));

  expect(foundAgainOf(gaps).map(({ name }) => name)).toEqual(["Flo", "Ed", "Cy"]);
});

test.each([
  [0, 1, "thing shared"],
  [2, 1, "things said or shared"],
  [0, 0, "things said or shared"],
])("%i said and %i shared are counted as “%s”", (said, shared, label) => {
  expect(thingsLabel({ said, shared })).toBe(label);
});

test.each([
  [{ 21: 5 }, "no contact logged"],
  [{ 20: 5 }, "1 day in touch, close"],
])("days 10 to 20 with the warmths %j are spoken as “%s”", (warmths, words) => {
  expect(describeDays({ first: 10, last: 20 }, warmths)).toBe(words);
});

test.each([
  ["month", "December 2026"],
  ["year", "2026"],
])("a %s is titled %s", (length, title) => {
  expect(periodTitle(periodAround(day("2026-12-03"), length))).toBe(title);
});

test("each quarter ends with its third month", () => {
  const quarters = quartersOf(periodAround(day("2026-12-03"), "year"));

  expect(quarters.map(({ last }) => dayToText(last))).toEqual([
    "2026-03-31",
    "2026-06-30",
    "2026-09-30",
    "2026-12-31",
  ]);
});

test.each([
  [15, 16],
  [20, 21],
  [21, 20],
])("on day %i, a period that ends on day 20 counts contacts up to day %i", (today, last) => {
  expect(countedPart({ first: 10, last: 20 }, today)).toEqual({ first: 10, last });
});
