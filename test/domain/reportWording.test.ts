import { describeWeek, explainChart } from "@/domain/reports/chartWeeks";
import { evenly, felt, noteOn, reportOf, spaced } from "../support/bonds";
import { ago, TODAY } from "../support/builders";

// Today is Wednesday 10 March 2027. Lists of contacts run newest first.

test.each([
  ["birthday-soon", "Birthday tomorrow", { birthday: "--03-11" }],
  ["birthday-soon", "Birthday on Friday", { birthday: "--03-12" }],
  ["birthday-soon", "Birthday on Mar 17", { birthday: "--03-17" }],
  ["long-silence", "No contact for 8 weeks", { reminderDays: 7, contacts: evenly(56, 7, 6) }],
  ["long-silence", "No contact for about a year", { contacts: [362] }],
  ["long-silence", "No contact for about 13 months", { contacts: [395] }],
  ["long-silence", "No contact for about 3 years", { contacts: [1060] }],
  ["missed-birthday", "No contact since the last birthday", { birthday: "--02-01" }],
  [
    "missed-birthday",
    "No contact around the last birthday",
    { birthday: "--02-01", contacts: [2] },
  ],
  [
    "often-but-cool",
    "Often in touch, but lately it rarely feels warm",
    { contacts: felt([1, 1, 1, 1, 1], 27) },
  ],
  [
    "often-but-cool",
    "You were often in touch, but the last few times had little warmth",
    { contacts: felt([1, 1, 1, 1, 1], 28) },
  ],
  ["frequency-fell", "Contact frequency fell 50% over 8 weeks", { contacts: [1, 30, 40] }],
  ["frequency-fell", "Contact frequency fell 67% over 8 weeks", { contacts: [1, 30, 40, 50] }],
  [
    "interval-too-short",
    "You are in touch about monthly, but the reminder is weekly",
    { reminderDays: 7, contacts: evenly(0, 30, 5) },
  ],
  [
    "interval-too-short",
    "You were in touch about monthly, but the reminder is weekly",
    { reminderDays: 7, contacts: evenly(395, 30, 5) },
  ],
  [
    "interval-too-short",
    "The reminder is weekly, but your own pace has been slower",
    { reminderDays: 7, contacts: spaced(0, [12, 300, 15, 45]) },
  ],
  ["back-in-touch", "Back in touch after 5 months", { contacts: [0, 152] }],
])("%s is titled: %s", (kind, title, bond) => {
  expect(noteOn(bond, kind).title).toBe(title);
});

test.each([
  ["birthday-soon", "Maya turns 37 today.", { birthday: "1990-03-10" }],
  ["birthday-soon", "Maya’s birthday is on March 16.", { birthday: "--03-16" }],
  ["birthday-soon", "Maya’s birthday is in 7 days.", { birthday: "--03-17" }],
  [
    "longest-quiet",
    "28 days so far. Before that, the longest since Dec 2 was 7 days.",
    { reminderDays: 7, contacts: [...evenly(28, 7, 12), 147] },
  ],
  [
    "drifting",
    "You were in touch today.",
    { stage: "drifting", stageChangedAt: ago(5), contacts: [0] },
  ],
  [
    "cooling",
    "The last three felt cool. The three before felt warm or close.",
    { contacts: felt([2, 2, 2, 4, 5, 4]) },
  ],
  [
    "back-in-touch",
    "A letter on Monday, the first contact since Oct 9.",
    { contacts: [{ ago: 2, kind: "letter" }, 152] },
  ],
  [
    "interval-too-short",
    "The last 4 gaps between contacts were all 14 days.",
    { reminderDays: 7, contacts: evenly(0, 14, 5) },
  ],
  [
    "unsaid-words",
    "“Thank you”",
    { contacts: [1, 2, 3], oldestUnsaid: { text: "Thank you", writtenAt: ago(70).getTime() } },
  ],
])("%s gives as its evidence: %s", (kind, evidence, bond) => {
  expect(noteOn(bond, kind).evidence).toBe(evidence);
});

test("a slow, punctual friend is said to be within their interval", () => {
  const note = noteOn({ reminderDays: 60, contacts: evenly(40, 60, 4) }, "frequency-fell");

  expect(note.evidence).toMatch("still within your 60-day interval");
});

test("a snoozed friend past their interval is not said to be within it", () => {
  const note = noteOn({ reminderDays: 14, contacts: [40], dueAgo: -2 }, "frequency-fell");

  expect(note.evidence).not.toMatch("within");
});

test.each([
  [null, []],
  ["You were last in touch 30 days ago.", [{ ago: 30, kind: "other", warmth: 3 }]],
  ["You were in touch yesterday, and it felt warm.", [1]],
  ["You were last in touch about 2 years ago, and the last two times felt warm.", [730, 740]],
  [
    "You have been in touch about weekly over the past 5 weeks, and the last few times felt warm.",
    evenly(12, 7, 5),
  ],
  [
    "You were in touch about weekly until 13 days ago, and the last few times felt warm.",
    evenly(13, 7, 5),
  ],
  [
    "You have been in touch about weekly over the past 3 weeks, and the last few times felt warm.",
    spaced(0, [7, 7, 7, 90, 7]),
  ],
  ["You were in touch today, and the last few times felt mixed.", felt([5, 1, 3])],
  ["You were in touch today, and it felt strained.", felt([1, 5, 5])],
  [
    "You have been in touch about weekly over the past 3 weeks, and the last time felt cool.",
    felt([2, 5, 5, 5], 0, 7),
  ],
  [
    "You have been in touch every day or so over the past 2 weeks, and the last few times felt warm.",
    spaced(3, [1, 1, 1, 4, 4]),
  ],
  [
    "The last few times felt strained or cool, though you have been in touch about weekly over the past 4 weeks.",
    felt([1, 2, 1, 2, 2], 0, 7),
  ],
])("a report opens with: %s", (sentence, contacts) => {
  expect(reportOf({ contacts }).opening).toBe(sentence);
});

test("nothing stands out for someone in touch as usual", () => {
  expect(reportOf({ contacts: [1] }).isUneventful).toBe(true);
});

test.each([
  ["due", { reminderDays: 7, contacts: [10], dueAgo: 3 }],
  ["with a hidden note", { contacts: [40], hiddenNotes: { "frequency-fell": ago(1).getTime() } }],
  ["with whom it feels strained", { contacts: felt([1, 2]) }],
  ["whose report opens on three cool contacts", { contacts: felt([2, 2, 2, 4, 4]) }],
  ["whose weekly habit has stopped", { reminderDays: 90, contacts: evenly(60, 7, 5) }],
  ["at rest", { rest: "space", contacts: [1] }],
  ["with no contact", {}],
])("it does not say that nothing stands out for someone %s", (_case, bond) => {
  expect(reportOf(bond)).toMatchObject({ notes: [], isUneventful: false });
});

test("the last year holds the same contacts as the 1-year chart", () => {
  const { kinds, weeks } = reportOf({ contacts: evenly(0, 1, 400) });

  expect([kinds[0].count, weeks.flatMap(({ contacts }) => contacts).length]).toEqual([360, 360]);
});

test("each kind of contact says how it felt, the commonest first", () => {
  const contacts = [{ ago: 0, kind: "visit", warmth: 2 }, ...felt([5, 4], 1)];

  expect(reportOf({ contacts }).kinds).toEqual([
    { kind: "call", count: 2, meanWarmth: 4.5, felt: "warm or close" },
    { kind: "visit", count: 1, meanWarmth: 2, felt: "cool" },
  ]);
});

test("a week of the chart says its contacts' warmth in words", () => {
  const { weeks } = reportOf({ contacts: felt([5, 5]) });

  expect(describeWeek(weeks.at(-1))).toBe("Score 100 · 2 contacts, close");
});

test.each([
  [10, true],
  [400, false],
])("with a first contact %i days ago, the chart explains empty weeks: %s", (days, explains) => {
  const { weeks, firstContactDay } = reportOf({
    contacts: [days],
    finishedWeeks: Array(Math.floor(days / 7)).fill(50),
  });

  expect(explainChart(weeks, firstContactDay, TODAY).includes("have no score")).toBe(explains);
});
