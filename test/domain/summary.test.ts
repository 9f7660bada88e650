import { describeTrend } from "@/domain/reports/trend";
import { felt, summaryOf } from "../support/bonds";
import { ago, TODAY } from "../support/builders";

const closeToday = [{ ago: 0, warmth: 5 }];
const JON = { name: "Jon", stage: "farewell", contacts: [300], dueAgo: 270 };
const namesOf = (standings) => standings.map(({ person }) => person.name);

test("the average leaves out people at rest and people with no contact", () => {
  const resting = { name: "Kim", rest: "space", contacts: [50] };

  expect(summaryOf([{ contacts: closeToday }, JON, resting, { name: "New" }]).average).toBe(100);
});

test.each(["farewell", "draft", "space"])(
  "someone at rest (%s) is counted, but never named",
  (rest) => {
    const summary = summaryOf([
      { name: "Jon", stage: "drifting", rest, birthday: "--03-12", contacts: [1, 200] },
    ]);

    expect(summary.stageCounts).toContainEqual({ stage: "drifting", count: 1 });
    expect(JSON.stringify(summary)).not.toContain("Jon");
  },
);

describe("the average's change", () => {
  test("compares today with exactly 28 days ago", () => {
    expect(summaryOf([{ contacts: [28] }]).averageChange).toBe(-28);
  });

  test("leaves out someone who had no score then", () => {
    expect(summaryOf([{ contacts: [27] }]).averageChange).toBeNull();
  });

  test.each([
    ["Too early to compare", 27],
    ["31 lower than four weeks ago", 28],
  ])("from one Last in touch reads “%s” for someone added %i days ago", (words, days) => {
    const person = { createdAt: ago(days), contacts: [{ ago: 33, kind: "other", warmth: 3 }] };

    expect(summaryOf([person]).changeInWords).toBe(words);
  });

  test("is told at once where earlier contacts were written up", () => {
    expect(summaryOf([{ createdAt: ago(0), contacts: [28] }]).changeInWords).toBe(
      "28 lower than four weeks ago",
    );
  });

  test("rounds a negative half up", () => {
    const steady = { name: "Ana", contacts: [0, 28] };
    const oneLower = { name: "Ben", contacts: [1, 28] };

    expect(summaryOf([steady, oneLower]).averageChange).toBe(0);
  });
});

describe("needs attention", () => {
  test("is everyone drifting or due, the closest lately first", () => {
    const { needAttention } = summaryOf([
      { name: "Ana", stage: "drifting", contacts: [1] },
      { name: "Ben", contacts: [2] },
      { name: "Cy", stage: "drifting", contacts: [58], dueAgo: 28, finishedWeeks: [90, 80] },
      { name: "Di", contacts: [31], dueAgo: 1 },
    ]);

    expect(needAttention.map(({ person, concern }) => [person.name, concern])).toEqual([
      ["Cy", "Drifting · due 28 days ago"],
      ["Ana", "Drifting"],
      ["Di", "Due yesterday"],
    ]);
  });

  test("goes by name among those as close", () => {
    const people = ["Zoë", "émile", "Adam"].map((name) => ({ name, contacts: [40], dueAgo: 10 }));

    expect(namesOf(summaryOf(people).needAttention)).toEqual(["Adam", "émile", "Zoë"]);
  });

  test("keeps those with no contact apart", () => {
    expect(summaryOf([{ name: "Ana", dueAgo: 3 }, { name: "Ben" }])).toMatchObject({
      needAttention: [],
      noContactYet: [{ name: "Ana" }],
      everyoneElse: [{ person: { name: "Ben" } }],
    });
  });

  test("tells namesakes apart", () => {
    const sam = { name: "Sam", contacts: [40], dueAgo: 10 };
    const { needAttention } = summaryOf([sam, { ...sam, id: "other", type: "colleague" }]);

    expect(namesOf(needAttention)).toEqual(["Sam (colleague)", "Sam (friend)"]);
  });
});

test.each([
  ["due", { contacts: [40], dueAgo: 10 }, "Maya"],
  ["drifting but not due", { stage: "drifting", contacts: [5] }, undefined],
  ["distant", { stage: "distant", contacts: [40], dueAgo: 10 }, undefined],
  ["at a warmth of 2", { contacts: felt([2, 2, 2, 2, 2], 40), dueAgo: 10 }, undefined],
  ["at a warmth of 2.2", { contacts: felt([2, 2, 2, 2, 3], 40), dueAgo: 10 }, "Maya"],
  ["due with no contact", { dueAgo: 10 }, undefined],
])("who to try next, with someone %s", (_case, bond, name) => {
  expect(summaryOf([bond]).tryNext?.person.name).toBe(name);
});

test("the last 7 days count everyone reached, and picture those who are not at rest", () => {
  const { week } = summaryOf([
    { name: "Ana", contacts: [6] },
    { name: "Ben", contacts: [7] },
    { name: "Cy", contacts: [0, 1] },
    { name: "Di", rest: "space", contacts: [2] },
  ]);

  expect(week).toMatchObject({ reached: 3, faces: [{ name: "Cy" }, { name: "Ana" }] });
});

test("birthdays and dated items come up together, by date", () => {
  const item = { id: "item", kind: "words", text: "Ask about the scan", personName: "Ben" };
  const { comingUp } = summaryOf(
    [
      { name: "Ana", birthday: "1957-03-24" },
      { name: "Ben", birthday: "--03-10" },
      { name: "Cy", birthday: "--03-25" },
    ],
    { comingItems: [{ ...item, plannedOn: TODAY + 1 }] },
  );

  expect(comingUp.map(({ title, detail }) => [title, detail])).toEqual([
    ["Ben’s birthday", "Today"],
    ["Ask about the scan", "Tomorrow · Ben"],
    ["Ana turns 70", "Wednesday, March 24"],
  ]);
});

test("a high score does not stand alone for someone with whom it feels strained", () => {
  const { everyoneElse } = summaryOf([{ contacts: felt([1, 2, 1, 2, 2], 0, 7) }]);

  expect(everyoneElse).toMatchObject([{ score: 87, status: "Active · has felt strained or cool" }]);
});

test("one close evening does not hide the three quarrels since", () => {
  const { everyoneElse } = summaryOf([{ contacts: felt([1, 2, 2, 5, 1], 0, 7) }]);

  expect(everyoneElse).toMatchObject([{ status: "Active · has felt strained or cool" }]);
});

describe("All is well", () => {
  test("is said when everyone is in touch and it feels fine", () => {
    expect(summaryOf([{ contacts: [1] }, JON]).isAllWell).toBe(true);
  });

  test.each([
    ["someone is due", { contacts: [31], dueAgo: 1 }],
    ["someone long silent is snoozed", { contacts: [70], dueAgo: -2 }],
    ["a note is hidden", { contacts: [1], hiddenNotes: { cooling: ago(3).getTime() } }],
    ["five weekly contacts were strained or cool", { contacts: felt([1, 2, 1, 2, 2], 0, 7) }],
    ["the last three contacts were cool", { contacts: felt([2, 2, 2, 4, 4]) }],
    ["the only two contacts were strained", { contacts: felt([1, 1]) }],
    ["a move to drifting is suggested", { reminderDays: 365, contacts: felt([3], 360) }],
    ["everyone is in farewell", JON],
  ])("is not said when %s", (_case, bond) => {
    expect(summaryOf([bond]).isAllWell).toBe(false);
  });

  test("is not said when a circle pattern is hidden", () => {
    const hiddenPatterns = { "fewer-visits": ago(3).getTime() };

    expect(summaryOf([{ contacts: [1] }], { hiddenPatterns }).isAllWell).toBe(false);
  });
});

test.each([
  [[null, null], "No weekly scores yet."],
  [[null, 80], "One weekly score so far: 80."],
  [[15, 15, 15], "The score has stayed at 15 for 3 weeks."],
  [[null, 80, 90, 40], "Over 3 weeks the score went from 80 to 40. Lowest 40, highest 90."],
])("the trend %j is spoken as: %s", (trend, words) => {
  expect(describeTrend(trend)).toBe(words);
});
