import { summaryOf } from "../support/bonds";
import { ago, TODAY } from "../support/builders";

// "Now" is 0 to 55 days ago, and "before" 56 to 111.
const times = (count, contact) => Array(count).fill(contact);
const contacts = (before, now, kind = "call") => [
  ...times(now, { ago: 55, kind }),
  ...times(before, { ago: 56, kind }),
];
const named = (people) => people.map((person, index) => ({ name: `P${index}`, ...person }));
const patternIn = (people, kind, rest) =>
  summaryOf(named(people), rest).patterns.find((pattern) => pattern.kind === kind);

/** Each of `before` people had one contact. Now `now` of them share `contactsNow`. */
const circle = (before, now, contactsNow) => [
  { contacts: contacts(1, contactsNow - now + 1) },
  ...times(now - 1, { contacts: contacts(1, 1) }),
  ...times(before - now, { contacts: contacts(1, 0) }),
];
/** Friends are visited and family is called. Each pair is the contacts before and now. */
const split = (friends, family) => [
  { type: "friend", contacts: contacts(...friends, "visit") },
  { type: "friend" },
  { type: "family", contacts: contacts(...family) },
];
const ofKind = (kind, warmths, days = 1) => warmths.map((warmth) => ({ ago: days, kind, warmth }));
const both = (calls, messages, days) => ({
  contacts: [...ofKind("call", calls, days), ...ofKind("message", messages, days)],
});

/** Each row: the kind, one threshold, people just inside it, and people just outside. */
const THRESHOLDS = [
  ["circle-narrowed", "8 people before", circle(8, 1, 8), circle(7, 1, 8)],
  ["circle-narrowed", "60% of the people", circle(20, 12, 20), circle(20, 13, 20)],
  ["circle-narrowed", "75% of the contacts", circle(20, 5, 15), circle(20, 5, 14)],
  ...["group-quiet", "fewer-visits"].flatMap((kind) => [
    [kind, "12 before", split([12, 0], [8, 8]), split([11, 0], [8, 8])],
    [kind, "40% as many", split([20, 8], [8, 8]), split([20, 9], [8, 8])],
    [kind, "8 others before", split([12, 0], [8, 8]), split([12, 0], [7, 8])],
    [kind, "75% of the others", split([12, 0], [20, 15]), split([12, 0], [20, 14])],
    [
      kind,
      "111 days ago",
      [...split([11, 0], [8, 8]), { contacts: ofKind("visit", [4], 111) }],
      [...split([11, 0], [8, 8]), { contacts: ofKind("visit", [4], 112) }],
    ],
  ]),
  [
    "warmer-kind",
    "a weight of 15",
    [both(times(15, 5), times(30, 3))],
    [both(times(14, 5), times(30, 3))],
  ],
  [
    "warmer-kind",
    "a difference of 0.7",
    [both([...times(14, 4), ...times(6, 3)], times(20, 3))],
    [both([...times(13, 4), ...times(7, 3)], times(20, 3))],
  ],
  [
    "warmer-kind",
    "111 days ago",
    [both(times(15, 5), times(15, 3), 111)],
    [both(times(15, 5), times(15, 3), 112)],
  ],
];

describe.each(THRESHOLDS)("%s, %s", (kind, _threshold, inside, outside) => {
  test("shows just inside", () => {
    expect(patternIn(inside, kind)).toBeDefined();
  });

  test("does not show just outside", () => {
    expect(patternIn(outside, kind)).toBeUndefined();
  });
});

describe("twelve friends seen on one day, two months ago", () => {
  const people = named([
    ...times(12, { contacts: contacts(1, 0, "visit") }),
    { type: "family", contacts: contacts(10, 20) },
  ]);
  const wedding = people.slice(0, 12).map(({ name }) => ({
    gatheringId: "wedding",
    personId: name,
    day: TODAY - 56,
    kind: "visit",
  }));

  test("raise three patterns if they were seen one by one", () => {
    expect(summaryOf(people).patterns).toHaveLength(3);
  });

  test("raise none if it was one wedding", () => {
    const call = { gatheringId: "call", personId: "P12", day: TODAY - 56, kind: "call" };

    expect(summaryOf(people, { attendances: [call, ...wedding] }).patterns).toEqual([]);
  });
});

test("a pattern that holds without the gathering still counts it", () => {
  const attendances = [{ gatheringId: "party", personId: "P0", day: TODAY - 56, kind: "visit" }];

  expect(patternIn(split([13, 0], [8, 8]), "fewer-visits", { attendances }).evidence).toBe(
    "No visits in the last 8 weeks, and 13 in the 8 weeks before.",
  );
});

test("someone at rest raises no pattern", () => {
  const [friend, ...others] = split([12, 0], [8, 8]);

  expect(summaryOf(named([{ ...friend, rest: "draft" }, ...others])).patterns).toEqual([]);
});

test("of two quiet groups, the one that fell furthest is shown", () => {
  const colleagues = times(2, { type: "colleague", contacts: contacts(6, 0) });

  expect(patternIn([...split([12, 4], [20, 40]), ...colleagues], "group-quiet").title).toBe(
    "Less time with colleagues lately",
  );
});

test("a narrowed circle leads to those who dropped out of it", () => {
  const { people } = patternIn(circle(8, 4, 8), "circle-narrowed");

  expect(people.map(({ person }) => person.name)).toEqual(["P4", "P5", "P6", "P7"]);
});

test("warm calls with one person and cool messages with another are no pattern", () => {
  const people = [both(times(20, 5), []), both([], times(20, 2))];

  expect(patternIn(people, "warmer-kind")).toBeUndefined();
});

test("each person weighs as much as the smaller of their two counts", () => {
  const people = [both(times(12, 3), times(40, 5)), both(times(9, 2), times(4, 3))];

  expect(patternIn(people, "warmer-kind")).toMatchObject({
    title: "Messages feel warmer than calls",
    figures: [
      { label: "Messages", value: 4.5 },
      { label: "Calls", value: 2.75 },
    ],
  });
});

test("of several pairs of kinds, the one furthest apart is shown", () => {
  const person = {
    contacts: [...both(times(15, 4), times(15, 3)).contacts, ...ofKind("visit", times(15, 5))],
  };

  expect(patternIn([person], "warmer-kind").title).toBe("Visits feel warmer than messages");
});

test.each([
  [27, false],
  [28, true],
])("%i days after Hide, the pattern shows: %s", (days, shows) => {
  const hiddenPatterns = { "circle-narrowed": ago(days).getTime() };

  expect(patternIn(circle(8, 1, 8), "circle-narrowed", { hiddenPatterns }) !== undefined).toBe(
    shows,
  );
});
