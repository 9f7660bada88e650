import { evenly, felt, summaryOf } from "../support/bonds";
import { ago } from "../support/builders";

const QUIET = { contacts: evenly(30, 10, 8) };
const BACK = { contacts: [0, 100] };
const kindsOf = (groups) => groups.map(({ kind }) => kind);

test.each([
  ["several notes", { ...BACK, stage: "drifting", stageChangedAt: ago(5) }, ["drifting"]],
  ["a birthday soon", { ...BACK, birthday: "--03-12" }, ["back-in-touch"]],
  ["a long silence", { contacts: [100], dueAgo: 70 }, []],
  ["a fall from 3 contacts when due", { contacts: [40, 45, 50], dueAgo: 1 }, ["frequency-fell"]],
  ["a fall from 2 contacts when due", { contacts: [40, 45], dueAgo: 1 }, []],
  ["a fall from 3 contacts when not due", { contacts: [40, 45, 50] }, []],
  ["a birthday missed 28 days ago", { birthday: "--02-10" }, ["missed-birthday"]],
  ["a birthday missed 29 days ago", { birthday: "--02-09" }, []],
  ["a missed birthday with contact since", { ...BACK, birthday: "--02-20" }, ["back-in-touch"]],
  ["a quiet spell with someone distant", { ...QUIET, stage: "distant" }, []],
  ["good news of someone distant", { ...BACK, stage: "distant" }, ["back-in-touch"]],
])("the summary's note for %s", (_case, bond, kinds) => {
  expect(kindsOf(summaryOf([bond]).noteGroups)).toEqual(kinds);
});

test("one person's row names them and gives the evidence", () => {
  expect(summaryOf([BACK]).noteGroups).toMatchObject([
    { title: "Back in touch with Maya", detail: "A call today, the first contact since Nov 30." },
  ]);
});

test("all of one kind share a row", () => {
  const people = ["Amara", "Daniel", "Eve", "Femi"].map((name) => ({ ...QUIET, name }));

  expect(summaryOf(people).noteGroups).toMatchObject([
    { title: "Long quiet spells", detail: "With Amara, Daniel and 2 more", notes: { length: 4 } },
  ]);
});

test("good news is never behind Show all", () => {
  const { noteGroups } = summaryOf([
    { name: "Ana", ...QUIET },
    { name: "Ben", birthday: "--03-01" },
    { name: "Cy", stage: "drifting", stageChangedAt: ago(5) },
    { name: "Di", contacts: felt([3, 3, 3, 5, 5, 5]) },
    { name: "Eve", ...BACK },
    { name: "Femi", contacts: felt([5, 5, 5, 3, 3, 3]) },
  ]);

  expect(kindsOf(noteGroups.filter(({ isFolded }) => isFolded))).toEqual(["cooling"]);
});
