import { dayFromText } from "@/domain/days";
import { daysAgo, formatShortDate, formatSpan } from "@/domain/wording";

afterEach(() => jest.restoreAllMocks());

function wordingIn(locale) {
  const { DateTimeFormat } = Intl;
  jest
    .spyOn(Intl, "DateTimeFormat")
    .mockImplementation((_default, options) => new DateTimeFormat(locale, options));
  let wording;
  jest.isolateModules(() => (wording = jest.requireActual("@/domain/wording")));
  return wording;
}

test.each([
  ["fa-IR", /۱۴ مارس ۱۹۷۸/],
  ["th-TH", /^14 มีนาคม .*1978$/],
])("in %s a date is in the Gregorian calendar", (locale, text) => {
  expect(wordingIn(locale).formatFullDate(dayFromText("1978-03-14"))).toMatch(text);
});

test.each([
  [0, "today"],
  [1, "yesterday"],
  [2, "2 days ago"],
])("%i days back is %s", (days, words) => {
  expect(daysAgo(days)).toBe(words);
});

test.each([
  [59, "59 days"],
  [60, "2 months"],
  [700, "23 months"],
  [730, "2 years"],
])("%i days are %s", (days, span) => {
  expect(formatSpan(days)).toBe(span);
});

test.each([
  ["2027-01-02", "2027-12-30", "Jan 2"],
  ["2026-09-11", "2027-03-10", "Sep 11"],
  ["2026-09-10", "2027-03-10", "Sep 10, 2026"],
])("%s, seen on %s, reads %s", (date, today, words) => {
  expect(formatShortDate(dayFromText(date), dayFromText(today))).toBe(words);
});
