import { FAREWELL_REASONS } from "@/domain/archives";
import {
  dedicationOf,
  letterPrompts,
  placeholdersFor,
  reasonEffect,
} from "@/domain/farewellWording";

test.each([
  ["died", "In memory of Rose", "In memory"],
  ["grew-apart", "My time with Rose", "A time together"],
  ["moved", "Across the miles, for Rose", "Across the miles"],
  ["had-to-leave", "On leaving Rose", "On leaving"],
  ["other", "For Rose", "A farewell"],
])("the dedication for %s is “%s”, or with no name “%s”", (reason, named, alone) => {
  expect(dedicationOf({ reason, personName: "Rose" })).toBe(named);
  expect(dedicationOf({ reason, personName: " " })).toBe(alone);
});

test.each(FAREWELL_REASONS)("the prompts for %s are all questions, never orders", (reason) => {
  const endings = new Set(letterPrompts[reason].map((prompt) => prompt.at(-1)));

  expect(endings).toEqual(new Set(["?"]));
});

test.each([
  ["died", { letter: "Dear…", note: "What you would tell them today" }],
  ["had-to-leave", { letter: "To them, or to yourself…", note: "How you are today" }],
])("for %s, the empty fields suggest %j", (reason, placeholders) => {
  expect(placeholdersFor(reason)).toMatchObject(placeholders);
});

test("only someone who had to leave is told that no photo goes in", () => {
  const told = FAREWELL_REASONS.filter((reason) => reasonEffect(reason).includes("No photo"));

  expect(told).toEqual(["had-to-leave"]);
});
