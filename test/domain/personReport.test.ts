import { chartWeeks, describeWeek, explainChart } from "@/domain/reports/chartWeeks";
import { aBond, felt, reportOf } from "../support/bonds";
import { ago, TODAY } from "../support/builders";

test("the score names what it was worked out from", () => {
  expect(reportOf({ contacts: [4, 10, 20, 30, 89, 90, 200] }).basis).toEqual({
    daysSinceContact: 4,
    recentContacts: 5,
    warmthsCounted: 5,
  });
});

test("the latest ten warmths are shown, oldest first", () => {
  const contacts = felt([1, 2, 3, 3, 3, 3, 3, 3, 4, 5, 1]);

  expect(reportOf({ contacts }).recentWarmths).toEqual([5, 4, 3, 3, 3, 3, 3, 3, 2, 1]);
});

test("the kinds are listed by how often they were used", () => {
  const contacts = ["call", "letter", "letter", "letter", "visit", "visit"].map((kind) => ({
    ago: 1,
    kind,
  }));

  expect(reportOf({ contacts }).kinds.map(({ kind }) => kind)).toEqual(["letter", "visit", "call"]);
});

test("with no even rhythm, the usual gap is the middle one", () => {
  expect(reportOf({ contacts: [0, 1, 21, 121] }).usualGap).toBe(20);
});

test("only a hidden note that still holds is counted as hidden", () => {
  const hiddenNotes = { warming: ago(1).getTime(), cooling: ago(1).getTime() };
  const person = { birthday: "--03-12", contacts: felt([5, 5, 5, 3, 3, 3]), hiddenNotes };

  expect(reportOf(person).hiddenNoteCount).toBe(1);
});

test.each([
  ["a note", { contacts: [1], birthday: "--03-12" }],
  ["a suggested move", { contacts: [1], stage: "distant" }],
])("“Nothing stands out” never stands beside %s", (_news, person) => {
  expect(reportOf(person).isUneventful).toBe(false);
});

test.each([
  ["distant", { contacts: [100] }, "The score is 11, after about 3 months without contact."],
  [
    "drifting",
    { stage: "steady", contacts: [70] },
    "The score has been below 40 for at least two weeks.",
  ],
  [
    "steady",
    { stage: "distant", contacts: [2] },
    "You were in touch 2 days ago, and the score is 94.",
  ],
])("a move to %s gives its reason", (stage, person, reason) => {
  expect(reportOf(person).suggestion).toEqual({ stage, reason });
});

test.each([
  ["11:59", "steady"],
  ["12:00", undefined],
])("added as distant at %s, a call at noon that day suggests %s", (time, stage) => {
  const person = { stage: "distant", createdAt: new Date(`2027-03-09T${time}`), contacts: [1] };

  expect(reportOf(person).suggestion?.stage).toBe(stage);
});

describe("the chart", () => {
  const moves = [{ day: TODAY - 7, to: "steady" }];
  const weeks = () => chartWeeks(aBond({ contacts: [14], finishedWeeks: [90, 80] }), moves, TODAY);

  test("reads each week in words", () => {
    expect(weeks().slice(-4, -1).map(describeWeek)).toEqual([
      "Before the first contact",
      "Score 90 · 1 contact, warm",
      "Score 80 · no contact · moved to Steady",
    ]);
  });

  test.each([
    [1, "The line is each week’s score, and each dot is a contact."],
    [
      2,
      "The line is each week’s score, and each dot is a contact. A diamond is a change of stage.",
    ],
  ])("over %i weeks explains only the marks that it has", (count, explanation) => {
    expect(explainChart(weeks().slice(-count), TODAY - 14, TODAY)).toBe(explanation);
  });
});
