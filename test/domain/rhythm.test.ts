import { median } from "@/domain/reports/arithmetic";
import { formatSilence, formatStretch, timeAgo } from "@/domain/reports/phrases";
import { areEven, describePace, hasEnded, rhythmOf } from "@/domain/reports/rhythm";
import { aLog, TODAY } from "../support/builders";

test.each([
  [[30, 2, 100], 30],
  [[9, 200, 1, 10], 10],
  [[], null],
])("the usual one of the gaps %j is %s", (gaps, usual) => {
  expect(median(gaps)).toBe(usual);
});

test.each([
  [42, true],
  [43, false],
  [8, true],
  [7, false],
])("beside gaps of 20 days, one of %i keeps the rhythm even: %s", (gap, isEven) => {
  expect(areEven([20, 20, gap], 20)).toBe(isEven);
});

test.each([
  [32, false],
  [33, true],
])("after %i silent days, a rhythm of 20 days has ended: %s", (silence, ended) => {
  expect(hasEnded(20, silence)).toBe(ended);
});

test("two contacts on one day make no gap", () => {
  expect(rhythmOf(aLog([0, 0, 7, 7, 14, 21]), TODAY)).toEqual({
    usualGap: 7,
    since: TODAY - 21,
    hasEnded: false,
  });
});

test.each([
  [2, "about every other day"],
  [4, "about twice a week"],
  [5, "about every 5 days"],
  [6, "about weekly"],
  [12, "about every 12 days"],
  [13, "about every 2 weeks"],
  [34, "about monthly"],
  [59, "about every 8 weeks"],
  [60, "about every 2 months"],
])("a usual gap of %i days is “%s”", (days, pace) => {
  expect(describePace(days)).toBe(pace);
});

test.each([
  [13, "13 days"],
  [14, "2 weeks"],
  [90, "12 weeks"],
  [91, "3 months"],
])("a stretch of %i days is “%s”", (days, words) => {
  expect(formatStretch(days)).toBe(words);
});

test("a silence that is told in months is only about that long", () => {
  expect(formatSilence(91)).toBe("about 3 months");
});

test.each([
  [59, "59 days ago"],
  [60, "about 2 months ago"],
])("%i days back is “%s”", (days, words) => {
  expect(timeAgo(days)).toBe(words);
});
