import { array, assert, constantFrom, property } from "fast-check";
import { checked } from "@/domain/failures";
import { itemLinesSchema } from "@/domain/itemLines";
import { itemFields } from "@/domain/trackers";

const itemsIn = (typed) => checked(itemLinesSchema, typed);

test.each([
  "Thanks\nSorry",
  "Thanks\r\nSorry\r\n",
  "Thanks\rSorry",
  "Thanks\u2028Sorry",
  "\n  Thanks  \n\n \t\nSorry",
  "- Thanks\n* Sorry\n-",
  "•Thanks\n\t◦\tSorry",
  "1. Thanks\n12) Sorry",
  "•\u2060  \u2060Thanks\n2.\u2060 Sorry\n•\u2060  \u2060",
  "\u200F- Thanks\n- Sorry\n- \u200F",
  "- [ ] Thanks\n- [x] Sorry",
  "\uF0B7\tThanks\n☐ Sorry",
])("%j gives the same two items", (typed) => {
  expect(itemsIn(typed)).toEqual(["Thanks", "Sorry"]);
});

test.each([
  "-5 degrees and we still swam",
  "3.5 km along the shore",
  "1998. What a year",
  "*Really* listen",
])("%p has no bullet", (line) => {
  expect(itemsIn(line)).toEqual([line]);
});

test("280 emoji after a bullet fit", () => {
  expect(itemsIn(`- ${"🌻".repeat(280)}`)).toHaveLength(1);
});

test("a line over the limit is pointed out by its start", () => {
  expect(() => itemsIn(`Fine\nI never told you about ${"x".repeat(258)}`)).toThrow(
    "“I never told you about x…” is 1 character over the limit of 280.",
  );
});

test("whatever is pasted, each item is one that the editor and a restore accept unchanged", () => {
  const pieces = constantFrom("-", "•", "1.", "[x]", " ", "\n", "\u2060", "\u200F", "\u0301", "a");
  assert(
    property(array(pieces), (typed) => {
      const items = itemLinesSchema.safeParse(typed.join("")).data ?? [];
      expect(items.map((text) => itemFields.shape.text.parse(text))).toEqual(items);
    }),
    { numRuns: 1000 },
  );
});
