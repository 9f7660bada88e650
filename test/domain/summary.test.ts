import { summarize } from "@/domain/reports/summary";
import { describeTrend } from "@/domain/reports/trend";
import { aBond } from "../support/bonds";
import { NOW } from "../support/services";

const summaryOf = (...bonds) => summarize(bonds.map(aBond), new Date(NOW));
const kindsIn = (summary) => summary.notes.map(({ kind }) => kind);
const closeToday = [{ ago: 0, warmth: 5 }];
const JON = { name: "Jon", stage: "farewell", contacts: [300], dueAgo: 270 };

test("the average leaves out people in farewell and people with no contact", () => {
  expect(summaryOf({ contacts: closeToday }, JON, { name: "New" }).average).toBe(100);
});

test("someone in farewell counts under that stage and appears nowhere else", () => {
  const summary = summaryOf(JON);

  expect(summary.stageCounts).toContainEqual({ stage: "farewell", count: 1 });
  expect(summary).toMatchObject({
    needAttention: [],
    suggestions: [],
    notes: [],
    everyoneElse: [],
  });
});

test("the change compares today with four weeks ago", () => {
  expect(
    summaryOf({ contacts: closeToday, finishedWeeks: [10, 93, 20, 30, 40] }).averageChange,
  ).toBe(7);
});

test("someone new does not turn a fall into a rise", () => {
  const fading = { contacts: [70], finishedWeeks: [50, 40, 30, 25] };

  expect(summaryOf(fading, { name: "New", contacts: closeToday }).averageChange).toBe(-28);
});

test("everyone drifting or due needs attention, lowest score first", () => {
  const { needAttention } = summaryOf(
    { name: "Ana", stage: "drifting", contacts: [1] },
    { name: "Ben", contacts: [2] },
    { name: "Cy", stage: "drifting", contacts: [58], dueAgo: 28 },
    { name: "Di", contacts: [40], dueAgo: 10 },
  );

  expect(needAttention.map(({ person, concern }) => [person.name, concern])).toEqual([
    ["Cy", "Drifting · due 28 days ago"],
    ["Di", "Due 10 days ago"],
    ["Ana", "Drifting"],
  ]);
});

test("each person gives one note, and the notes are ranked", () => {
  const summary = summaryOf(
    { name: "Ana", contacts: [0, 100] },
    { name: "Ben", contacts: [0, 100], birthday: "--03-12" },
  );

  expect(kindsIn(summary)).toEqual(["birthday-soon", "back-in-touch"]);
});

test.each([
  ["falling frequency when not due", { contacts: [40] }, []],
  ["falling frequency when due", { contacts: [40], dueAgo: 1 }, ["frequency-fell"]],
  ["a birthday missed 28 days ago", { birthday: "--02-10" }, ["missed-birthday"]],
  ["a birthday missed 29 days ago", { birthday: "--02-09" }, []],
  [
    "a missed birthday with contact since",
    { birthday: "--02-20", contacts: [0, 100] },
    ["back-in-touch"],
  ],
])("the summary's note for %s", (_case, bond, kinds) => {
  expect(kindsIn(summaryOf(bond))).toEqual(kinds);
});

test.each([
  [[null, null], "No weekly scores yet."],
  [[null, 80], "One weekly score so far: 80."],
  [[15, 15, 15], "The score has stayed at 15 for 3 weeks."],
  [[null, 80, 90, 40], "Over 3 weeks the score went from 80 to 40. Lowest 40, highest 90."],
])("the trend %j is spoken as: %s", (trend, words) => {
  expect(describeTrend(trend)).toBe(words);
});
