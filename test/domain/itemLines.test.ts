import { array, assert, constantFrom, property } from "fast-check";
import { checked } from "@/domain/failures";
import { itemLinesSchema } from "@/domain/itemLines";
import { itemFields } from "@/domain/trackers";

const linesIn = (typed) => checked(itemLinesSchema, typed);
const itemsIn = (typed) => linesIn(typed).map(({ text }) => text);

test.each([
  ["plain lines", "Thanks\nSorry"],
  ["Windows line ends", "Thanks\r\nSorry\r\n"],
  ["old Mac line ends", "Thanks\rSorry"],
  ["a line separator", "Thanks\u2028Sorry"],
  ["Word's soft return", "Thanks\vSorry"],
  ["blank lines", "\n  Thanks  \n\n \t\nSorry"],
  ["Markdown bullets", "- Thanks\n* Sorry\n-"],
  ["Markdown boxes", "- [ ] Thanks\n  + [] Sorry"],
  ["Markdown rules and fences", "```\nThanks\n---\n* * *\n|---|---|\nSorry\n===\n```"],
  ["a Markdown heading and quotation", "## Thanks\n> - Sorry"],
  ["Markdown emphasis", "- **Thanks**\n- _Sorry_"],
  ["tabbed bullets", "\t•\tThanks\n\t\t◦\tSorry"],
  ["tabbed dashes, and an attachment", "\t⁃\tThanks\n\uFFFC\n\t⁃\tSorry"],
  ["Google Docs' bullets", "●\tThanks\n○\tSorry"],
  ["empty boxes", "☐ Thanks\n⬜️ Sorry"],
  ["emoji bullets", "🔹Thanks\n➡️ Sorry"],
  ["WhatsApp's padded bullets", "•\u2060  \u2060Thanks\n•\u2060  \u2060Sorry\n•\u2060  \u2060"],
  ["WhatsApp's padded numbers", " 1.\u2060 \u2060Thanks\n 2.\u2060 \u2060Sorry"],
  ["WhatsApp's stamps", "[08/01/2027, 10:15:02] Maya: - Thanks\n[1/8, 9:16\u202FPM] Maya: Sorry"],
  ["WhatsApp's export", "08/01/2027, 10:15 - Maya: Thanks\n1/8/27, 9:16\u202FPM - Maya: Sorry"],
  [
    "Telegram's headers",
    "Maya, [08.01.27 10:15]\nThanks\n\nMaya, [Jan 8, 2027 at 9:16:02 PM]:\nSorry",
  ],
  ["dashes typed with no space", "-Thanks\n-Sorry"],
  ["stars typed with no space", "*Thanks\n*Sorry"],
  ["boxes typed with no space", "[ ]Thanks\n-[ ] Sorry"],
  ["typed arrows", "-> Thanks\n=> Sorry"],
  ["stars and crosses", "★ Thanks\n✘ Sorry"],
  ["a pointing hand with a skin tone", "👉🏽 Thanks\n👉🏽 Sorry"],
  ["boxes that were attachments", "\uFFFC Thanks\n\uFFFC Sorry"],
  ["direction marks", "\u200F- Thanks\n- Sorry\n- \u200F"],
  ["Word's private bullets", "\uF0B7\tThanks\n\uF0A7\tSorry"],
  ["Word's first and second levels", "·\tThanks\no\tSorry"],
  ["Word's third level and arrow", "§\tThanks\nØ\tSorry"],
  ["Word's bullets by way of mail", "·\u00A0\u00A0\u00A0 Thanks\no\u00A0\u00A0 Sorry"],
  ["numbers", "1. Thanks\n2. Sorry"],
  ["numbers from the middle of a list", "9)\tThanks\n\n10)\tSorry"],
  ["numbers with no space", "1.Thanks\n2)Sorry"],
  ["numbers before a dash or colon", "1 - Thanks\n2: Sorry"],
  ["circled numbers", "① Thanks\n②Sorry"],
  ["letters", "a. Thanks\nb. Sorry"],
  ["bracketed capitals", "(A) Thanks\n(B) Sorry"],
  ["Cyrillic letters", "а) Thanks\nб) Sorry"],
  ["Roman numerals", "iii.\tThanks\niv.\tSorry"],
  ["outline numbers", "2.1\tThanks\n2.2\tSorry"],
  ["Arabic digits", "١. Thanks\n٢. Sorry"],
  ["Chinese numbering", "1、Thanks\n2、Sorry"],
  ["emoji numbers", "1️⃣ Thanks\n2️⃣ Sorry"],
  ["bold and struck lines", "__Thanks__\n~~Sorry~~"],
  ["later Roman numerals", "viii. Thanks\nix. Sorry"],
  ["an outline's tenth part", "10.1. Thanks\n10.2. Sorry"],
  ["numbers with a dash", "1- Thanks\n2- Sorry"],
])("%s give two open items with no marks", (_source, typed) => {
  expect(linesIn(typed)).toEqual([
    { text: "Thanks", isDone: false },
    { text: "Sorry", isDone: false },
  ]);
});

test.each([
  "- [x]",
  "[X]",
  "[v]",
  "(x)",
  "☑",
  "☑️",
  "☒",
  "\t✓\t",
  "✔️",
  "✅",
  "• ✅",
  "ü\t",
  ":white_check_mark:",
])("a line that starts with %j arrives done", (mark) => {
  expect(linesIn(`${mark} Thanks`)).toEqual([{ text: "Thanks", isDone: true }]);
});

test("two ticked lines and a rule give two done items", () => {
  expect(linesIn("- [x] Thank her\n☑ Call back\n---")).toEqual([
    { text: "Thank her", isDone: true },
    { text: "Call back", isDone: true },
  ]);
});

test("a box can follow a number", () => {
  expect(linesIn("1. [x] Thanks\n2. [ ] Sorry")).toEqual([
    { text: "Thanks", isDone: true },
    { text: "Sorry", isDone: false },
  ]);
});

test.each(["1.\tA\na.\tB\nb.\tC\n2.\tD", "1. A\n   1. B\n   2. C\n2. D", "1. A\n- B\nC\n2. D"])(
  "the nested list %j loses the marks of each level",
  (typed) => {
    expect(itemsIn(typed)).toEqual(["A", "B", "C", "D"]);
  },
);

test.each([
  "24. December at Grandma's",
  "24. December at Grandma's\n31. December at ours",
  "24. December at Grandma's\n25. December at ours",
  "1-2 days in Rome\n2-3 days in Naples",
  "9:30 breakfast\n10:15 the ferry",
  "A.J. first\nB.B. King after",
  "-ish is her favourite word",
  "-5 degrees in Oslo\n-10 in Tromsø",
  "*Really* listen\n*Never* interrupt",
  "Dinner, [Jan 20 at 7:30]",
  "J. Smith's wedding\nA. Jones's party",
  "3.5 km along the shore\n3.6 km back",
  "-5 degrees and we still swam",
  "1998. What a year",
  "*Really* listen",
  "#1 on her list",
  "o que ela disse",
  "🌻",
  "🇵🇹",
  "谢谢",
  "Tea ✓ cake • jam 👉 home",
  "Mark [x] or [ ] with :white_check_mark:",
  "She wrote [08/01/2027, 10:15] Maya: sorry",
  "Say it *now*",
])("%j is kept whole", (typed) => {
  expect(itemsIn(typed)).toEqual(typed.split("\n"));
});

test("a date in a numbered list keeps its own number", () => {
  expect(itemsIn("1. Call\n2. 24. December\n31. December")).toEqual([
    "Call",
    "24. December",
    "31. December",
  ]);
});

test("Markdown's bold loses its stars inside a line too", () => {
  expect(itemsIn("1. **Call** her\n2. **Write**: a **real** letter")).toEqual([
    "Call her",
    "Write: a real letter",
  ]);
});

test("a Markdown link keeps its words and its address", () => {
  expect(itemsIn("- Buy [tickets](https://example.com/a_b) [soon]")).toEqual([
    "Buy tickets (https://example.com/a_b) [soon]",
  ]);
});

test("a link whose word is “x” is not a tick", () => {
  expect(linesIn("[x](https://example.org)")).toEqual([
    { text: "x (https://example.org)", isDone: false },
  ]);
});

test("280 emoji after a bullet fit", () => {
  expect(itemsIn(`- ${"🌻".repeat(280)}`)).toHaveLength(1);
});

test("a line over the limit is pointed out by its start", () => {
  expect(() => itemsIn(`Fine\nI never told you about ${"x".repeat(258)}`)).toThrow(
    "“I never told you about x…” is 1 character over the limit of 280.",
  );
});

test("625,000 lines are refused for their size", () => {
  expect(() => itemsIn("Thanks\n".repeat(625_000))).toThrow("too much to add at once");
});

test("whatever is pasted, each item is one that the editor and a restore accept unchanged", () => {
  const pieces = constantFrom(..."- • 1. 2. [x] * \n \t \u2060 \u200F \u0301 a".split(" "), " ");
  assert(
    property(array(pieces), (typed) => {
      const items = (itemLinesSchema.safeParse(typed.join("")).data ?? []).map(({ text }) => text);
      expect(items.map((text) => itemFields.shape.text.parse(text))).toEqual(items);
    }),
    { numRuns: 1000, seed: 1 },
  );
});

test.each([
  ["1. May\n2. May", ["1. May", "2. May"]],
  ["1. May I come?\n2. Sorry", ["May I come?", "Sorry"]],
  ["-ish\nWell-being\nCheck-up", ["-ish", "Well-being", "Check-up"]],
])("whether %j has marks depends on all its lines", (typed, items) => {
  expect(itemsIn(typed)).toEqual(items);
});
