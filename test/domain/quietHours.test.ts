import { assert, constantFrom, date, property } from "fast-check";
import { describeQuietHours, outsideQuietHours } from "@/domain/quietHours";

test.each([
  ["21:00", "09:00", "2027-03-10T20:59", "2027-03-10T20:59"],
  ["21:00", "09:00", "2027-03-10T21:00", "2027-03-11T09:00"],
  ["21:00", "09:00", "2027-03-10T08:59", "2027-03-10T09:00"],
  ["21:00", "09:00", "2027-03-10T09:00", "2027-03-10T09:00"],
  ["13:00", "15:30", "2027-03-10T14:00", "2027-03-10T15:30"],
  ["13:15", "15:30", "2027-03-10T13:15", "2027-03-10T15:30"],
  ["13:15", "15:30", "2027-03-10T16:00", "2027-03-10T16:00"],
  ["09:00", "09:00", "2027-03-10T03:00", "2027-03-10T03:00"],
  ["21:00", "09:00", "2027-03-27T23:00", "2027-03-28T09:00"],
])("with quiet from %s to %s, %s becomes %s", (quietStart, quietEnd, time, moved) => {
  expect(outsideQuietHours(new Date(time), { quietStart, quietEnd })).toEqual(new Date(moved));
});

test("on the night that clocks go back, a time never moves backwards", () => {
  const instants = date({
    min: new Date("2027-10-30T22:00Z"),
    max: new Date("2027-10-31T03:00Z"),
    noInvalidDate: true,
  });
  assert(
    property(instants, constantFrom("02:15", "02:45", "03:00"), (instant, quietEnd) => {
      const moved = outsideQuietHours(instant, { quietStart: "22:00", quietEnd });
      expect(moved.getTime()).toBeGreaterThanOrEqual(instant.getTime());
    }),
  );
});

test.each([
  ["09:30", "21:00 to 09:30"],
  ["21:00", "None"],
])("quiet hours from 21:00 until %s read “%s”", (quietEnd, words) => {
  expect(describeQuietHours({ quietStart: "21:00", quietEnd }, true)).toBe(words);
});
