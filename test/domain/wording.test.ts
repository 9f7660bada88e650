import { dayFromText } from "@/domain/days";
import { daysAgo } from "@/domain/wording";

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
