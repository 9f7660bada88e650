import { assert, nat, property, string } from "fast-check";
import { closestFirst } from "@/domain/archiveDefaults";
import { tellStory } from "@/domain/archiveMoments";
import { stepOfEdit, withParagraphs } from "@/domain/archives";
import { groupSnapshot, unsaidItems } from "@/domain/archiveSnapshots";
import { letterPrompts } from "@/domain/farewellWording";
import { endingOf, timeTogetherLine } from "@/domain/snapshotWording";
import { someWords } from "../support/archives";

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

test.each([
  ["We met", ["We met", "Chips", "The first spring"]],
  ["Died", ["Chips", "Died", "The first spring"]],
  ["Died at home", ["Chips", "Died at home", "The first spring"]],
])("with only the year of “%s”, the story runs %j", (label, order) => {
  const moments = [
    { date: "2026-12-31", text: "Chips", kind: "visit" },
    { date: "2027", text: "The first spring", kind: null },
  ];

  expect(tellStory([{ label, date: "2026" }], moments).map(({ text }) => text)).toEqual(order);
});

test("the closest notes are offered first, and the others keep their order", () => {
  const notes = [2, 5, 4, 5].map((warmth, id) => ({ id, warmth }));

  expect(closestFirst(notes).map(({ id }) => id)).toEqual([1, 3, 0, 2]);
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
    const told = groupSnapshot(snapshot, "died").map(({ heading, items }) => [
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

  test("has a plainer last heading for someone who had to leave", () => {
    expect(groupSnapshot(snapshot, "had-to-leave").at(-1).heading).toBe("Left unfinished");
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

test.each([
  ["no waiting edit", null, "letter"],
  ["a new title waiting", someWords({ title: "The lake" }), "title"],
  ["a new letter waiting", someWords({ letter: "Dear Tomas" }), "letter"],
  ["a new letter and no title waiting", someWords({ title: "", letter: "Dear Tomas" }), "title"],
  [
    "a new letter and too long a name waiting",
    someWords({ personName: "a".repeat(61), letter: "Dear" }),
    "title",
  ],
])("with %s, the editor opens where it is needed", (_edit, pendingWords, step) => {
  expect(stepOfEdit({ ...someWords(), pendingWords })).toBe(step);
});

test("words brought in at the end of a letter leave no blank lines over", () => {
  expect(withParagraphs("Dear Tomas,\n", 12, ["Sorry"]).letter).toBe("Dear Tomas,\n\nSorry");
});
