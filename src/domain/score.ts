import type { ContactLog } from "./contacts";
import type { Day } from "./days";

export const MAX_POINTS = { recency: 60, frequency: 25, warmth: 15 } as const;
export const FREQUENCY_WINDOW_DAYS = 90;
export const WARMTH_SAMPLE_SIZE = 5;

export type ScoreParts = Record<keyof typeof MAX_POINTS, number>;

/**
 * The three parts as whole numbers over one denominator. Their sum is often an exact half, which
 * adding floating-point fractions could push down.
 */
interface ExactScore extends ScoreParts {
  denominator: number;
}

const NO_SCORE: ExactScore = { recency: 0, frequency: 0, warmth: 0, denominator: 1 };

/** How many contacts lie after a day, which is also where those up to that day begin. */
export function countAfter(day: Day, { contacts }: ContactLog): number {
  const index = contacts.findIndex((contact) => contact.day <= day);
  return index === -1 ? contacts.length : index;
}

export function exactScoreOn(day: Day, log: ContactLog, reminderDays: number): ExactScore {
  const start = countAfter(day, log);
  const latest = log.contacts[start];
  if (!latest || log.firstDay === null) return NO_SCORE;

  const recencyOutOf = 2 * reminderDays;
  const recency = Math.max(0, recencyOutOf - (day - latest.day));

  // Each contact covers one interval, and only the days since the first contact need covering.
  const recent = countAfter(day - FREQUENCY_WINDOW_DAYS, log) - start;
  const frequencyOutOf = Math.max(
    reminderDays,
    Math.min(FREQUENCY_WINDOW_DAYS, day - log.firstDay),
  );
  const frequency = Math.min(frequencyOutOf, recent * reminderDays);

  const sample = log.contacts.slice(start, start + WARMTH_SAMPLE_SIZE);
  const warmthOutOf = 4 * sample.length;
  const warmth = sample.reduce((sum, contact) => sum + contact.warmth - 1, 0);

  const denominator = recencyOutOf * frequencyOutOf * warmthOutOf;
  return {
    recency: MAX_POINTS.recency * recency * (denominator / recencyOutOf),
    frequency: MAX_POINTS.frequency * frequency * (denominator / frequencyOutOf),
    warmth: MAX_POINTS.warmth * warmth * (denominator / warmthOutOf),
    denominator,
  };
}

/** The score from 0 to 100 on a day, from the contacts on or before it. */
export function scoreOn(day: Day, log: ContactLog, reminderDays: number): number {
  const { recency, frequency, warmth, denominator } = exactScoreOn(day, log, reminderDays);
  return Math.round((recency + frequency + warmth) / denominator);
}

/** The parts in whole points that add up to the score: the largest remainders round up. */
export function scorePartsOn(day: Day, log: ContactLog, reminderDays: number): ScoreParts {
  const { denominator, ...exact } = exactScoreOn(day, log, reminderDays);
  const parts = {
    recency: Math.floor(exact.recency / denominator),
    frequency: Math.floor(exact.frequency / denominator),
    warmth: Math.floor(exact.warmth / denominator),
  };
  const pointsLeft =
    scoreOn(day, log, reminderDays) - parts.recency - parts.frequency - parts.warmth;
  const names: (keyof ScoreParts)[] = ["recency", "frequency", "warmth"];
  names.sort((a, b) => (exact[b] % denominator) - (exact[a] % denominator));
  for (const name of names.slice(0, pointsLeft)) parts[name] += 1;
  return parts;
}
