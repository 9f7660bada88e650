import * as fc from "fast-check";
import { birthdayFromDay, birthdayToDay, latestBirthday, nextBirthday } from "@/domain/birthdays";
import { dayFromText, dayToText } from "@/domain/days";
import { TODAY } from "../support/builders";

afterEach(() => jest.restoreAllMocks());

test("before this year's birthday, the latest one was last year's", () => {
  expect(dayToText(latestBirthday("1991-12-24", TODAY))).toBe("2026-12-24");
});

test("after this year's birthday, the next one is next year's", () => {
  expect(dayToText(nextBirthday("--02-29", TODAY))).toBe("2028-02-29");
});

test.each([
  ["fa-IR", "۲۴ ژوئن"],
  ["th-TH", "24 มิถุนายน"],
])("in %s, a birthday with no year is shown as it was picked", (locale, text) => {
  const { DateTimeFormat } = Intl;
  jest
    .spyOn(Intl, "DateTimeFormat")
    .mockImplementation((_default, options) => new DateTimeFormat(locale, options));
  const birthday = birthdayFromDay(dayFromText("2027-06-24"), false);

  jest.isolateModules(() => {
    expect(jest.requireActual("@/domain/birthdays").formatBirthday(birthday)).toBe(text);
  });
});

describe("for any birthday", () => {
  const days = fc.integer({ min: dayFromText("1900-01-01"), max: dayFromText("2100-01-01") });
  const birthdays = fc.tuple(days, fc.boolean()).map((picked) => birthdayFromDay(...picked));
  const always = (check) => fc.assert(fc.property(birthdays, days, check), { seed: 1 });

  test("picking the day that the picker opens on changes nothing", () => {
    always((birthday) => {
      expect(birthdayFromDay(birthdayToDay(birthday), !birthday.startsWith("--"))).toBe(birthday);
    });
  });

  test("today lies between the latest and the next", () => {
    always((birthday, today) => {
      expect(latestBirthday(birthday, today)).toBeLessThanOrEqual(today);
      expect(nextBirthday(birthday, today)).toBeGreaterThanOrEqual(today);
    });
  });

  test("the latest and the next are the same day, or a year apart", () => {
    always((birthday, today) => {
      expect([0, 365, 366]).toContain(
        nextBirthday(birthday, today) - latestBirthday(birthday, today),
      );
    });
  });
});
