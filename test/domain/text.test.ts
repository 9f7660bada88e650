import { assert, property, string } from "fast-check";
import { readWholeNumber, tidyLine, tidyText } from "@/domain/text";

test.each([
  ["spaces around it", "  Zoë Marsh\t"],
  ["a decomposed accent", "Zoe\u0308 Marsh"],
  ["a no-break space", "Zoë\u00A0Marsh"],
  ["a line break", "Zoë\r\nMarsh\n"],
  ["a byte-order mark and a NUL", "\uFEFFZoë\u0000 Marsh"],
])("a name pasted with %s equals the clean one", (_variation, typed) => {
  expect(tidyLine(typed)).toBe("Zoë Marsh");
});

test("every kind of line end becomes one kind", () => {
  expect(tidyText("a\r\nb\rc\u2028d")).toBe("a\nb\nc\nd");
});

test("text of only invisible characters is empty", () => {
  expect(tidyText("\u200B \u200E")).toBe("");
});

test("a joined emoji stays whole", () => {
  expect(tidyLine("👩‍👩‍👧")).toBe("👩‍👩‍👧");
});

test("tidying twice is the same as tidying once", () => {
  assert(
    property(string({ unit: "binary" }), (typed) => {
      expect(tidyLine(tidyLine(typed))).toBe(tidyLine(typed));
    }),
  );
});

test.each(["14", " 14 ", "014", "١٤", "۱۴", "１４"])("%p reads as 14", (typed) => {
  expect(readWholeNumber(typed)).toBe(14);
});

test.each(["", "1e2", "14.5", "-7", "two weeks"])("%p is no whole number", (typed) => {
  expect(readWholeNumber(typed)).toBeNaN();
});

test.each(["३०", "๓๐", "৩০", "𝟛𝟘"])("the digits %s read as 30", (typed) => {
  expect(readWholeNumber(typed)).toBe(30);
});

test("half of a surrogate pair is dropped, and a whole pair is kept", () => {
  expect(tidyText("a\uD83D 😀\uDE00")).toBe("a 😀");
});
