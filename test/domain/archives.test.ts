import { assert, nat, property, string } from "fast-check";
import { tellStory } from "@/domain/archiveMoments";
import { withParagraphs } from "@/domain/archives";
import { groupSnapshot, unsaidItems } from "@/domain/archiveSnapshots";
import { dayFromText } from "@/domain/days";
import { letterPrompts } from "@/domain/farewellWording";
import { anniversaryOf, keyDateFields, keyDateSchema } from "@/domain/keyDates";
import { offeredDates } from "@/domain/offeredDates";
import { endingOf, timeTogetherLine } from "@/domain/snapshotWording";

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

  test("leave out what the archive has, under any label", () => {
    const chosen = [
      { label: "Born in Whitby", date: "1954-06-12" },
      { label: "Died", date: "2027" },
    ];

    expect(labels("died", father, chosen)).toEqual(["Last in touch"]);
  });
});

test("the story runs through key dates and moments by date", () => {
  const keyDates = [
    { label: "Born", date: "1954-06-12" },
    { label: "Died", date: "2027-04-04" },
  ];
  const moments = [
    { date: "1994", text: "The pier", kind: null },
    { date: "2027-02-14", text: "Chips", kind: "visit" },
  ];

  expect(tellStory(keyDates, moments).map(({ when, text }) => [when, text])).toEqual([
    ["June 12, 1954", "Born"],
    ["1994", "The pier"],
    ["February 14, 2027 · Visit", "Chips"],
    ["April 4, 2027", "Died"],
  ]);
});

describe("a snapshot", () => {
  const open = { text: "Open", doneOn: null, outcome: "" };
  const done = { text: "Done", doneOn: "2027-01-05", outcome: "He laughed" };
  const letGo = { ...open, text: "Let go", letGo: { on: "2027-01-02", why: "Too late" } };
  const closed = (kind) => ({ ...open, text: "Closed", closing: { kind, on: "2027-04-11" } });
  const snapshot = [
    { title: "To say", kind: "words", items: [open, done, letGo, closed("said")] },
    { title: "To do", kind: "experiences", items: [done, open] },
  ];

  test("tells every item once", () => {
    const told = groupSnapshot(snapshot).map(({ heading, items }) => [
      heading,
      items.map(({ trackerTitle, text }) => `${trackerTitle}: ${text}`),
    ]);

    expect(told).toEqual([
      ["What was said", ["To say: Done"]],
      ["What was shared", ["To do: Done"]],
      ["What was let go", ["To say: Let go"]],
      ["Still with you", ["To say: Open", "To say: Closed", "To do: Open"]],
    ]);
  });

  test("counts only open words as unsaid", () => {
    expect(unsaidItems(snapshot)).toMatchObject([{ place: { tracker: 0, item: 0 } }]);
  });

  test.each([
    ["", open, "died"],
    ["January 5, 2027 · He laughed", done, "died"],
    ["Let go · January 2, 2027 · Too late", letGo, "died"],
    ["Said in my letter · April 11, 2027", closed("said"), "died"],
    ["Done in their memory · April 11, 2027", closed("done"), "died"],
    ["Done · April 11, 2027", closed("done"), "moved"],
    ["Let go · April 11, 2027", closed("let-go"), "moved"],
  ])("words an ending as “%s”", (words, item, reason) => {
    expect(endingOf(item, reason)).toBe(words);
  });
});

test.each([
  ["2027-01-01", 13, "13 contacts over 3 months in this journal"],
  ["2027-04-01", 1, "1 contact in this journal"],
])("the time together since %s is one line", (firstOn, count, line) => {
  const kinds = [{ kind: "call", count }];

  expect(timeTogetherLine({ firstOn, lastOn: "2027-04-01", kinds })).toBe(line);
});

test("the prompts for someone who had to leave ask for neither forgiveness nor fondness", () => {
  expect(letterPrompts["had-to-leave"].join(" ")).not.toMatch(/forgiv|thank|miss|love|best|wish/i);
});

describe("paragraphs brought into a letter", () => {
  test("stand at the cursor, which follows them", () => {
    expect(withParagraphs("Dear Dad,\n\nLove, Al", 9, ["Sorry", "Thanks"])).toEqual({
      letter: "Dear Dad,\n\nSorry\n\nThanks\n\nLove, Al",
      cursor: 24,
    });
  });

  test("never take any of its words away", () => {
    const squeezed = (text) => text.replace(/[\s§]/g, "");

    assert(
      property(string(), nat(20), (letter, cursor) => {
        expect(squeezed(withParagraphs(letter, cursor, ["§"]).letter)).toBe(squeezed(letter));
      }),
    );
  });
});
