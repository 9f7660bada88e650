import { Damage, existing, explainFailure, isGeneralFailure, Refusal } from "@/domain/failures";

const inQuery = (message) => new Error("Failed query", { cause: new Error(message) });

test.each([
  ["a refusal", new Refusal("Enter a name."), "Enter a name."],
  ["a refusal that quotes SQLite", new Refusal("“file is not a database” is full."), "is full."],
  ["a full disk", inQuery("database or disk is full"), "your phone’s storage is full"],
  ["a malformed file", inQuery("database disk image is malformed"), "your journal is damaged"],
  ["a failed check", new Damage(), "your journal is damaged"],
  ["a bug", new TypeError("x is undefined"), "Something went wrong"],
  ["a thrown text", "disk is full", "Something went wrong"],
  ["nothing at all", undefined, "Something went wrong"],
])("%s is explained by what is known", (_failure, error, words) => {
  expect(explainFailure(error)).toContain(words);
});

test.each([
  [new TypeError(), true],
  [new Refusal("“To tell Maya” is full."), false],
])("the explanation of %s may show above the lock: %s", (error, mayShow) => {
  expect(isGeneralFailure(explainFailure(error))).toBe(mayShow);
});

test.each([null, undefined])("a record that is %s is refused as gone", (record) => {
  expect(() => existing(record, "item")).toThrow("This item is no longer in your journal.");
});
