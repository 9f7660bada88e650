import { array, assert, integer, property, record } from "fast-check";
import { MAX_POINTS, scoreOn, scorePartsOn } from "@/domain/score";
import { aLog, TODAY } from "../support/builders";

const intervals = integer({ min: 7, max: 365 });
const logs = array(
  record({ ago: integer({ min: 0, max: 400 }), warmth: integer({ min: 1, max: 5 }) }),
  { maxLength: 30 },
).map((entries) => aLog(entries.sort((a, b) => a.ago - b.ago)));

test.each([
  ["no contact", [], 14, 0],
  ["a first close call today", [{ ago: 0, warmth: 5 }], 14, 100],
  [
    "a close call today after a year",
    [
      { ago: 0, warmth: 5 },
      { ago: 365, warmth: 5 },
    ],
    14,
    79,
  ],
  ["a sum of exactly 21.5", [{ ago: 92, warmth: 3 }], 60, 22],
  ["a contact 89 days ago, which still counts as frequency", [{ ago: 89, warmth: 1 }], 30, 8],
  ["a contact 90 days ago, which does not", [{ ago: 90, warmth: 1 }], 30, 0],
])("the score for %s", (_case, entries, interval, score) => {
  expect(scoreOn(TODAY, aLog(entries), interval)).toBe(score);
});

test("only the latest five warmths count", () => {
  const log = aLog([5, 5, 5, 5, 5, 1].map((warmth, ago) => ({ ago, warmth })));

  expect(scoreOn(TODAY, log, 30)).toBe(100);
});

test("a past day's score ignores later contacts", () => {
  expect(scoreOn(TODAY - 30, aLog([0, { ago: 30, warmth: 1 }]), 30)).toBe(85);
});

test("the score stays within 0 to 100", () => {
  assert(
    property(logs, intervals, (log, interval) => {
      const score = scoreOn(TODAY, log, interval);
      expect(score).toBeGreaterThanOrEqual(0);
      expect(score).toBeLessThanOrEqual(100);
    }),
  );
});

test("the score never rises without a contact", () => {
  assert(
    property(logs, intervals, (log, interval) => {
      const scores = Array.from({ length: 120 }, (_, days) => scoreOn(TODAY + days, log, interval));
      expect(scores).toEqual([...scores].sort((a, b) => b - a));
    }),
  );
});

test("the parts add up to the score, and none passes its maximum", () => {
  assert(
    property(logs, intervals, (log, interval) => {
      const parts = scorePartsOn(TODAY, log, interval);
      expect(parts.recency + parts.frequency + parts.warmth).toBe(scoreOn(TODAY, log, interval));
      for (const name in parts) expect(parts[name]).toBeLessThanOrEqual(MAX_POINTS[name]);
    }),
  );
});
