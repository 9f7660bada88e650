import { NOTE_KINDS } from "@/domain/reports/patternNotes";
import { evenly, felt, noteOn, spaced } from "../support/bonds";
import { ago } from "../support/builders";

// Today is Wednesday 10 March 2027. Lists of contacts run newest first.
const KINDS = { m: "message", c: "call", v: "visit", l: "letter" };
const made = (letters, latest = 0) =>
  [...letters].map((letter, index) => ({ ago: latest + index, kind: KINDS[letter] }));
const unsaid = (days) => ({
  trackerId: "tracker",
  text: "Thank you",
  writtenAt: ago(days).getTime(),
});

/** Each row: the kind, one threshold, a bond just inside it, and a bond just outside. */
const THRESHOLDS = [
  ["birthday-soon", "14 days ahead", { birthday: "--03-24" }, { birthday: "--03-25" }],
  ["birthday-soon", "today", { birthday: "1990-03-10" }, { birthday: "1990-03-09" }],
  [
    "longest-quiet",
    "28 days of silence",
    { contacts: evenly(28, 10, 8) },
    { contacts: evenly(27, 10, 8) },
  ],
  [
    "longest-quiet",
    "8 days with a contact",
    { contacts: evenly(30, 10, 8) },
    { contacts: [30, ...evenly(30, 10, 7)] },
  ],
  [
    "longest-quiet",
    "56 days of history",
    { contacts: evenly(49, 1, 8) },
    { contacts: evenly(48, 1, 8) },
  ],
  [
    "longest-quiet",
    "longer than each gap",
    { contacts: evenly(31, 30, 8) },
    { contacts: evenly(30, 30, 8) },
  ],
  [
    "longest-quiet",
    "only 10 gaps count",
    { contacts: [...evenly(30, 5, 11), 300] },
    { contacts: [...evenly(30, 5, 10), 300] },
  ],
  [
    "long-silence",
    "28 days",
    { reminderDays: 7, contacts: [28] },
    { reminderDays: 7, contacts: [27] },
  ],
  ["long-silence", "2 intervals", { contacts: [60] }, { contacts: [59] }],
  [
    "long-silence",
    "not the longest lately",
    { contacts: evenly(60, 10, 7) },
    { contacts: evenly(60, 10, 8) },
  ],
  ["missed-birthday", "over 3 days ago", { birthday: "--03-06" }, { birthday: "--03-07" }],
  [
    "missed-birthday",
    "3 days after",
    { birthday: "--02-28", contacts: [6] },
    { birthday: "--02-28", contacts: [7] },
  ],
  [
    "missed-birthday",
    "3 days before",
    { birthday: "--02-28", contacts: [14] },
    { birthday: "--02-28", contacts: [13] },
  ],
  [
    "missed-birthday",
    "added by then",
    { birthday: "--02-28", createdAt: ago(10) },
    { birthday: "--02-28", createdAt: ago(9) },
  ],
  [
    "missed-birthday",
    "contacted by then",
    { birthday: "--02-28", createdAt: ago(0), contacts: [40] },
    { birthday: "--02-28", createdAt: ago(0), contacts: [2] },
  ],
  [
    "drifting",
    "put there by a change",
    { stage: "drifting", stageChangedAt: ago(5) },
    { stage: "drifting" },
  ],
  [
    "drifting",
    "still there",
    { stage: "drifting", stageChangedAt: ago(5) },
    { stage: "steady", stageChangedAt: ago(5) },
  ],
  [
    "cooling",
    "a fall of 4",
    { contacts: felt([3, 3, 3, 4, 4, 5]) },
    { contacts: felt([3, 3, 3, 4, 4, 4]) },
  ],
  [
    "cooling",
    "6 contacts",
    { contacts: felt([1, 1, 1, 5, 5, 5]) },
    { contacts: felt([1, 1, 1, 5, 5]) },
  ],
  [
    "cooling",
    "one in 90 days",
    { contacts: felt([1, 1, 1, 5, 5, 5], 89) },
    { contacts: felt([1, 1, 1, 5, 5, 5], 90) },
  ],
  [
    "warming",
    "a rise of 4",
    { contacts: felt([5, 4, 4, 3, 3, 3]) },
    { contacts: felt([4, 4, 4, 3, 3, 3]) },
  ],
  [
    "often-but-cool",
    "an average of 2",
    { contacts: felt([2, 2, 2, 1, 3]) },
    { contacts: felt([2, 2, 2, 2, 3]) },
  ],
  [
    "often-but-cool",
    "5 in 90 days",
    { contacts: felt([1, 1, 1, 1, 1], 85) },
    { contacts: felt([1, 1, 1, 1, 1], 86) },
  ],
  [
    "frequency-fell",
    "half as many",
    { contacts: [1, 2, 30, 31, 32, 33] },
    { contacts: [1, 2, 30, 31, 32] },
  ],
  ["frequency-fell", "28 days ago", { contacts: [28] }, { contacts: [27] }],
  ["frequency-fell", "55 days ago", { contacts: [55] }, { contacts: [56] }],
  [
    "only-messages",
    "3 spoken before",
    { contacts: made("mmmmmcvcml") },
    { contacts: made("mmmmmcvlml") },
  ],
  [
    "only-messages",
    "5 messages",
    { contacts: made("mmmmmccccc") },
    { contacts: made("mmmmcccccc") },
  ],
  [
    "only-messages",
    "10 contacts",
    { contacts: made("mmmmmccccc") },
    { contacts: made("mmmmmcccc") },
  ],
  [
    "only-messages",
    "one in 90 days",
    { contacts: made("mmmmmccccc", 89) },
    { contacts: made("mmmmmccccc", 90) },
  ],
  [
    "unsaid-words",
    "60 days old",
    { oldestUnsaid: unsaid(60), contacts: [1, 2, 3] },
    { oldestUnsaid: unsaid(59), contacts: [1, 2, 3] },
  ],
  [
    "unsaid-words",
    "3 contacts since",
    { oldestUnsaid: unsaid(70), contacts: [1, 2, 69] },
    { oldestUnsaid: unsaid(70), contacts: [1, 2, 71] },
  ],
  [
    "interval-too-short",
    "1.5 intervals",
    { contacts: spaced(0, [46, 46, 46, 46]) },
    { contacts: spaced(0, [46, 46, 46, 45]) },
  ],
  ["interval-too-short", "4 gaps", { contacts: evenly(0, 50, 5) }, { contacts: evenly(0, 50, 4) }],
  [
    "interval-too-short",
    "an interval under 365",
    { reminderDays: 364, contacts: evenly(0, 600, 5) },
    { reminderDays: 365, contacts: evenly(0, 600, 5) },
  ],
  [
    "back-in-touch",
    "a gap of 60 days",
    { reminderDays: 7, contacts: [0, 60] },
    { reminderDays: 7, contacts: [0, 59] },
  ],
  [
    "back-in-touch",
    "2 intervals",
    { reminderDays: 50, contacts: [0, 100] },
    { reminderDays: 50, contacts: [0, 99] },
  ],
  ["back-in-touch", "in the last 28 days", { contacts: [1, 27, 200] }, { contacts: [1, 28, 200] }],
];

describe.each(THRESHOLDS)("%s, %s", (kind, _threshold, inside, outside) => {
  test("shows just inside", () => {
    expect(noteOn(inside, kind)).toBeDefined();
  });

  test("does not show just outside", () => {
    expect(noteOn(outside, kind)).toBeUndefined();
  });
});

test("every kind has its thresholds tested", () => {
  expect(new Set(THRESHOLDS.map(([kind]) => kind))).toEqual(new Set(NOTE_KINDS));
});
