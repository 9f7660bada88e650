import { summaryOf } from "../support/bonds";

const times = (count, contact) => Array(count).fill(contact);
const seen = (before, now, kind) => [
  ...times(now, { ago: 1, kind }),
  ...times(before, { ago: 60, kind }),
];
const patternIn = (people, kind) => summaryOf(people).patterns.find((one) => one.kind === kind);
const linesOf = ({ people }) => people.map(({ person, detail }) => `${person.name}: ${detail}`);

const SLIPPING_FRIENDS = [
  { name: "Ana", contacts: seen(4, 1, "visit") },
  { name: "Bo", contacts: seen(9, 0, "visit") },
  { name: "Cy", contacts: seen(2, 2, "visit") },
  { name: "Mum", type: "family", contacts: seen(8, 8, "call") },
];

describe("fewer visits", () => {
  test("are shown as two counts", () => {
    expect(patternIn(SLIPPING_FRIENDS, "fewer-visits")).toMatchObject({
      title: "Less time face to face",
      evidence: "3 visits in the last 8 weeks, and 15 in the 8 weeks before.",
      measure: "count",
      figures: [
        { label: "Before", value: 15 },
        { label: "Lately", value: 3 },
      ],
    });
  });

  test("lead to those seen less, the largest fall first", () => {
    expect(linesOf(patternIn(SLIPPING_FRIENDS, "fewer-visits"))).toEqual([
      "Bo: No visits in the last 8 weeks, and 9 in the 8 weeks before.",
      "Ana: 1 visit in the last 8 weeks, and 4 in the 8 weeks before.",
    ]);
  });
});

describe("a quiet group", () => {
  test("is counted in contacts of any kind", () => {
    expect(patternIn(SLIPPING_FRIENDS, "group-quiet")).toMatchObject({
      evidence: "3 contacts in the last 8 weeks, and 15 in the 8 weeks before.",
      people: [{}, { detail: "1 contact in the last 8 weeks, and 4 in the 8 weeks before." }],
    });
  });

  test("does not help the others to hold up", () => {
    const people = [
      { name: "Ana", contacts: seen(20, 8) },
      { type: "family", contacts: seen(20, 14) },
    ];

    expect(patternIn(people, "group-quiet")).toBeUndefined();
  });

  test.each([
    ["family", "family", "family"],
    ["friend", "a friend", "friends"],
    ["partner", "your partner", "partners"],
    ["mentor", "your mentor", "mentors"],
    ["colleague", "a colleague", "colleagues"],
    ["other", "someone in your wider circle", "your wider circle"],
  ])("of the type %s is “%s” for one person and “%s” for two", (type, one, several) => {
    const people = [
      { name: "Ana", type, contacts: seen(12, 0) },
      { name: "Bo", type: type === "family" ? "friend" : "family", contacts: seen(8, 8) },
    ];

    expect(patternIn(people, "group-quiet").title).toBe(`Less time with ${one} lately`);
    expect(patternIn([...people, { type }], "group-quiet").title).toBe(
      `Less time with ${several} lately`,
    );
  });
});

test("a narrowed circle is counted in people", () => {
  const people = [..."ABCDEFG"].map((name) => ({ name, contacts: seen(1, 0) }));

  expect(patternIn([...people, { contacts: seen(1, 8) }], "circle-narrowed")).toMatchObject({
    title: "Your circle has narrowed",
    evidence: "1 person in the last 8 weeks, and 8 in the 8 weeks before.",
  });
});

describe("a kind that feels warmer", () => {
  const someone = (name, call, message) => ({
    name,
    contacts: [
      ...times(15, { ago: 1, kind: "call", warmth: call }),
      ...times(15, { ago: 1, kind: "message", warmth: message }),
    ],
  });
  const people = [someone("Ana", 5, 4), someone("Bo", 4, 1), someone("Cy", 5, 3)];

  test.each([
    [1, "With the same person, over the last 16 weeks."],
    [3, "With the same people, over the last 16 weeks."],
  ])("with %i of them says “%s”", (count, evidence) => {
    expect(patternIn(people.slice(0, count), "warmer-kind")).toMatchObject({
      evidence,
      measure: "warmth",
    });
  });

  test("leads to each person, the largest difference first", () => {
    expect(linesOf(patternIn(people, "warmer-kind"))).toEqual([
      "Bo: Calls felt warm (4.0), and messages strained (1.0).",
      "Cy: Calls felt close (5.0), and messages neutral (3.0).",
      "Ana: Calls felt close (5.0), and messages warm (4.0).",
    ]);
  });

  test("is no bad news, so all can still be well", () => {
    expect(summaryOf(people).isAllWell).toBe(true);
  });
});

test("all is not well beside a pattern of less contact", () => {
  const people = [
    { name: "Ana", contacts: seen(12, 1) },
    { type: "family", contacts: seen(8, 8) },
  ];

  expect(summaryOf(people).isAllWell).toBe(false);
});
