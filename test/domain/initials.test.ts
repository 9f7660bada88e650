import { initialsOf } from "@/domain/initials";

test.each([
  ["Amara Ngozi Okafor", "AO"],
  ["émile", "É"],
  ["Sam (colleague)", "S"],
  ["Robert (Bob) Lind", "RL"],
  ["Robert (Bob) Lind (2)", "RL"],
  ["陈伟", "陈"],
])("the initials of %s are %s", (name, initials) => {
  expect(initialsOf(name)).toBe(initials);
});

test("Persian initials do not join into a word", () => {
  expect(initialsOf("سارا گلزار")).toBe("س\u200Cگ");
});

test.each(["🇯🇵", "🇯🇵 Ken", "🇯🇵🇧🇷"])("%s shows its whole flag", (name) => {
  expect(initialsOf(name)).toBe("🇯🇵");
});

test.each(["🌻", "👍🏽", "👩‍👩‍👧", "🏳️‍🌈"])("a name of emoji shows the whole of %s", (emoji) => {
  expect(initialsOf(`${emoji}🌙`)).toBe(emoji);
});
