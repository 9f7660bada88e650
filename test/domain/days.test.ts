import { assert, constantFrom, integer, property } from "fast-check";
import {
  daysSince,
  dayFromText,
  dayOf,
  dayToText,
  instantForPickedDay,
  isDateText,
  mondayOf,
  noonOn,
} from "@/domain/days";

const ZONES = [
  "America/Los_Angeles",
  "America/Santiago",
  "UTC",
  "Europe/Berlin",
  "Asia/Kolkata",
  "Pacific/Kiritimati",
];

describe.each(ZONES)("in %s", (zone) => {
  beforeEach(() => {
    setTimeZone(zone);
  });

  test("a contact at 23:50 is one day old at 00:10", () => {
    expect(dayOf(new Date("2027-03-11T00:10")) - dayOf(new Date("2027-03-10T23:50"))).toBe(1);
  });

  test("a contact at 00:10 is still today's at 23:50", () => {
    expect(dayOf(new Date("2027-03-10T23:50")) - dayOf(new Date("2027-03-10T00:10"))).toBe(0);
  });
});

test.each([
  ["Europe/Berlin", "2027-03-28T00:30", "2027-03-29T00:15", 1],
  ["Europe/Berlin", "2027-10-31T00:10", "2027-10-31T23:50", 0],
  ["America/Los_Angeles", "2027-03-14T00:30", "2027-03-15T00:15", 1],
  ["America/Los_Angeles", "2027-11-07T00:10", "2027-11-07T23:50", 0],
])("across the clock change in %s, %s to %s is %i days", (zone, from, to, days) => {
  setTimeZone(zone);

  expect(dayOf(new Date(to)) - dayOf(new Date(from))).toBe(days);
});

test("noon on any day falls on that day, in any zone", () => {
  assert(
    property(constantFrom(...ZONES), integer({ min: 10_000, max: 30_000 }), (zone, day) => {
      setTimeZone(zone);
      expect(dayOf(noonOn(day))).toBe(day);
    }),
  );
});

test.each([
  ["2027-03-08", "2027-03-08"],
  ["2027-03-14", "2027-03-08"],
  ["1969-12-31", "1969-12-29"],
])("the week of %s starts on Monday %s", (day, monday) => {
  expect(dayToText(mondayOf(dayFromText(day)))).toBe(monday);
});

test.each([
  [-3, 3],
  [0, 0],
  [1, 0],
  [2, null],
])("a day %i ahead counts as %s days ago", (ahead, days) => {
  expect(daysSince(100 + ahead, 100)).toBe(days);
});

test.each([
  ["2027-03-10", "2027-03-10T08:15"],
  ["2027-03-01", "2027-03-01T12:00"],
])("picking %s at 08:15 on 10 March means %s", (day, instant) => {
  expect(instantForPickedDay(dayFromText(day), new Date("2027-03-10T08:15"))).toEqual(
    new Date(instant),
  );
});

test.each(["2027-02-29", "2027-13-01", "2027-3-1", "2027", "yesterday", ""])(
  "%p is not a date",
  (text) => {
    expect(isDateText(text)).toBe(false);
  },
);
