import { assert, integer, property } from "fast-check";
import { dayFromParts, dayFromText, dayToText } from "@/domain/days";
import {
  anniversaryOf,
  keyDateFields,
  keyDateSchema,
  narrowedTo,
  withKeyDateChange,
} from "@/domain/keyDates";
import { offeredDates } from "@/domain/offeredDates";

const TODAY = dayFromText("2027-03-10");

describe("a key date", () => {
  const parse = (keyDate) => keyDateSchema(TODAY).safeParse({ label: "Moved", ...keyDate });

  test.each(["9999", "9999-01-01", "2038"])("in %s is refused", (date) => {
    expect(parse({ date }).error.issues[0].message).toBe(
      "That is too far ahead. Choose a year up to 2037.",
    );
  });

  test.each(["1938", "2027-06-01", "--02-29"])("on %s is taken", (date) => {
    expect(parse({ date }).data).toEqual({ label: "Moved", date });
  });

  test.each([
    ["Persian", "۱۳۵۷", "Enter the Gregorian year"],
    ["Thai", "๒๕๒๑", "Choose a year up to 2037"],
  ])("is refused a year of the %s calendar, which would sort centuries away", (_, date, advice) => {
    expect(parse({ date }).error.issues[0].message).toContain(advice);
  });

  test.each(["۱۹۷۸", "๑๙๗๘"])("typed as %s is sorted as 1978", (date) => {
    const others = ["1961-06-10", "1999"].map((other) => ({ label: "Other", date: other }));

    expect(withKeyDateChange(others, { add: parse({ date }).data })[1].date).toBe("1978");
  });

  test.each([
    ["year", "1978-06-10", "1978"],
    ["yearless", "1978-06-10", "--06-10"],
    ["date", "--06-10", null],
    ["date", "1978", null],
  ])("has as its %s, of %s, %s", (precision, date, narrowed) => {
    expect(narrowedTo(precision, date)).toBe(narrowed);
  });

  test("with a day is marked on exactly one day of each later year", () => {
    const days = integer({ min: dayFromText("1900-01-01"), max: dayFromText("2026-12-31") });

    assert(
      property(days, integer({ min: 2027, max: 2032 }), (day, year) => {
        const first = dayFromParts(year, 1, 1);
        const length = dayFromParts(year + 1, 1, 1) - first;
        const marks = Array.from({ length }, (_, at) => anniversaryOf(dayToText(day), first + at));

        expect(marks.filter(Boolean)).toHaveLength(1);
      }),
      { examples: [[dayFromText("2024-02-29"), 2027]] },
    );
  });

  test("that the first release stored for 9999 can still be restored", () => {
    expect(keyDateFields.safeParse({ label: "Moved", date: "9999" }).success).toBe(true);
  });

  test("with only a year cannot be remembered", () => {
    expect(parse({ date: "1978", isRemembered: true }).data.isRemembered).toBeUndefined();
  });

  test.each([
    ["2026-03-10", "2027-03-10", "One year today"],
    ["1954-03-10", "2027-03-10", "73 years today"],
    ["2027-03-10", "2027-03-10", "Today"],
    ["--03-10", "2027-03-10", "Today"],
    ["2024-02-29", "2027-02-28", "3 years today"],
    ["2024-02-29", "2028-02-28", null],
    ["2026-03-11", "2027-03-10", null],
    ["2028-03-10", "2027-03-10", null],
    ["2026", "2027-01-01", null],
  ])("of %s, on %s, says %s", (date, today, words) => {
    expect(anniversaryOf(date, dayFromText(today))).toBe(words);
  });
});

describe("the dates on offer", () => {
  const father = { type: "family", birthday: "1954-06-12", lastContactDay: TODAY };
  const labels = (...facts) => offeredDates(...facts).map(({ label }) => label);

  test("for a father who died have neither a first contact nor a meeting", () => {
    expect(offeredDates("died", father, [])).toEqual([
      { label: "Born", date: "1954-06-12" },
      { label: "Last in touch", date: "2027-03-10" },
      { label: "Died", date: null },
    ]);
  });

  test("for a friend who moved have the meeting and the move", () => {
    expect(labels("moved", { ...father, type: "friend" }, [])).toEqual([
      "Born",
      "We met",
      "Moved away",
    ]);
  });

  test("for someone who had to leave take nothing from the journal", () => {
    expect(labels("had-to-leave", father, [])).toEqual(["The day I left", "A new beginning"]);
  });

  test("leave out one whose label the user has added to", () => {
    const chosen = [{ label: "Died at home", date: "2027" }];

    expect(labels("died", father, chosen)).toEqual(["Born", "Last in touch"]);
  });

  test("leave out what the archive has, under any label", () => {
    const chosen = [
      { label: "Born in Whitby", date: "1954-06-12" },
      { label: "Died", date: "2027" },
    ];

    expect(labels("died", father, chosen)).toEqual(["Last in touch"]);
  });
});
