import { groupNotes } from "@/domain/reports/noteGroups";
import { evenly, felt, noteOn, spaced } from "../support/bonds";
import { ago } from "../support/builders";

const REACH_OUT = { does: "reach-out", label: "Log a contact" };
const WRITE = { does: "add-to-tracker", kind: "words", label: "Note what you’d like to say" };
const PLAN = { does: "add-to-tracker", kind: "experiences", label: "Plan something together" };

const messagesAfter = (kinds) =>
  [...Array(5).fill("message"), ...kinds].map((kind, index) => ({ ago: index, kind }));

test.each([
  [
    "birthday-soon",
    "Birthday today",
    { birthday: "--03-10" },
    { evidence: "Maya’s birthday is today.", step: REACH_OUT },
  ],
  [
    "birthday-soon",
    "Birthday on Friday",
    { birthday: "1990-03-12" },
    { evidence: "Maya turns 37 on March 12.", step: WRITE },
  ],
  [
    "longest-quiet",
    "Your longest quiet spell lately",
    { contacts: evenly(30, 7, 8) },
    { evidence: "30 days so far. Before that, the longest since Dec 21 was 7 days." },
  ],
  [
    "long-silence",
    "No contact for 10 weeks",
    { contacts: [70] },
    { evidence: "The last contact that you logged was on Dec 30.", step: REACH_OUT },
  ],
  [
    "drifting",
    "Moved to drifting on Mar 7",
    { stage: "drifting", stageChangedAt: ago(3) },
    {
      evidence: "No contact is logged yet.",
      step: { does: "change-stage", label: "Review the stage" },
    },
  ],
  [
    "cooling",
    "Recent contacts felt cooler",
    { contacts: felt([1, 1, 1, 3, 3, 3]) },
    { headline: "It has felt cooler with Maya", step: WRITE },
  ],
  [
    "warming",
    "Recent contacts felt warmer",
    { contacts: felt([5, 5, 5, 3, 3, 3]) },
    { headline: "It has felt warmer with Maya", step: PLAN },
  ],
  [
    "often-but-cool",
    "Often in touch, but lately it rarely feels warm",
    { contacts: felt([2, 2, 2, 2, 2, 5]) },
    {
      headline: "Often in touch with Maya, but lately it rarely feels warm",
      evidence: "6 contacts in the last 90 days. The latest 5 felt cool.",
      step: { does: "take-space", label: "Take some space" },
    },
  ],
  [
    "frequency-fell",
    "Contact frequency fell 67% over 8 weeks",
    { contacts: [20, 30, 40, 50], dueAgo: 1 },
    { evidence: "1 contact in the last 4 weeks, and 3 in the 4 weeks before." },
  ],
  [
    "frequency-fell",
    "Contact frequency fell 100% over 8 weeks",
    { contacts: [30] },
    {
      evidence:
        "None in the last 4 weeks, and 1 in the 4 weeks before. You are still within your 30-day interval.",
    },
  ],
  [
    "only-messages",
    "Calls and visits have turned into messages",
    { contacts: messagesAfter(["call", "visit", "call", "letter", "message"]) },
    {
      headline: "Only messages with Maya lately",
      evidence: "The last 5 contacts were messages. Of the 5 before, 3 were calls or visits.",
      step: PLAN,
    },
  ],
  [
    "unsaid-words",
    "Still to say to Maya",
    {
      contacts: [1, 2, 3],
      oldestUnsaid: { trackerId: "t", text: "Sorry", writtenAt: ago(60).getTime() },
    },
    {
      evidence: "“Sorry”",
      step: { does: "open-tracker", trackerId: "t", label: "Open the tracker" },
    },
  ],
  [
    "interval-too-short",
    "You are in touch about monthly, but the reminder is every 2 weeks",
    { reminderDays: 14, contacts: spaced(1, [28, 32, 29, 31]) },
    {
      headline: "The reminder for Maya runs ahead of your pace",
      evidence: "The last 4 gaps between contacts were 31, 29, 32 and 28 days.",
      step: { does: "set-interval", days: 30, label: "Remind me every 30 days" },
    },
  ],
  [
    "interval-too-short",
    "You are in touch about yearly, but the reminder is every 90 days",
    { reminderDays: 90, contacts: evenly(1, 370, 5) },
    { step: { days: 365 } },
  ],
])("%s says “%s”, with its evidence and next step", (kind, title, person, rest) => {
  expect(noteOn(person, kind)).toMatchObject({ title, ...rest });
});

test("five calls before the messages are “all” of them", () => {
  const contacts = messagesAfter(Array(5).fill("call"));

  expect(noteOn({ contacts }, "only-messages").evidence).toContain("Of the 5 before, all were");
});

test("someone born today does not turn 0", () => {
  expect(noteOn({ birthday: "2027-03-10" }, "birthday-soon").evidence).toBe(
    "Maya’s birthday is today.",
  );
});

test.each([
  ["message", "A message"],
  ["visit", "A visit"],
  ["other", "In touch"],
])("being back in touch by %s begins “%s”", (kind, beginning) => {
  expect(noteOn({ contacts: [{ ago: 1, kind }, 70] }, "back-in-touch").evidence).toBe(
    `${beginning} yesterday, the first contact since Dec 30.`,
  );
});

test("a contact from before a missed birthday is not one since", () => {
  const note = noteOn({ birthday: "--03-01", contacts: [20] }, "missed-birthday");

  expect(note.title).toBe("No contact since the last birthday");
});

describe("a row for several people", () => {
  const rowOf = (kind, names) => groupNotes(names.map((name) => ({ kind, person: { name } })))[0];

  test.each([
    ["missed-birthday", "No contact since their birthdays", "Ana and Bo"],
    ["drifting", "Moved to drifting", "Ana and Bo"],
    ["cooling", "Recent contacts felt cooler", "With Ana and Bo"],
    ["often-but-cool", "Many contacts, but little warmth lately", "With Ana and Bo"],
    ["frequency-fell", "Less often in touch in the last 4 weeks", "With Ana and Bo"],
    ["only-messages", "Only messages lately", "With Ana and Bo"],
    ["unsaid-words", "Still to say", "To Ana and Bo"],
    ["interval-too-short", "Reminders that run ahead of your pace", "For Ana and Bo"],
    ["back-in-touch", "Back in touch", "With Ana and Bo"],
    ["warming", "Recent contacts felt warmer", "With Ana and Bo"],
  ])("with %s reads “%s: %s”", (kind, title, detail) => {
    expect(rowOf(kind, ["Ana", "Bo"])).toMatchObject({ title, detail });
  });

  test.each([
    [["Ana", "Bo", "Cy"], "Ana, Bo and Cy"],
    [["Ana", "Bo", "Cy", "Di"], "Ana, Bo and 2 more"],
  ])("names %j as “%s”", (names, detail) => {
    expect(rowOf("drifting", names).detail).toBe(detail);
  });
});
