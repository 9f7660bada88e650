import type { Day } from "../../days";
import { capitalized, formatTenths } from "../../wording";
import { sum } from "../arithmetic";
import { type Bond, contactsInLast, faceOf, meanWarmth } from "../bond";
import { warmthWord } from "../phrases";
import { type CirclePattern, PERIOD_DAYS } from "./pattern";

const MIN_WEIGHT = 15;
const MIN_DIFFERENCE = 0.7;
/** A difference of exactly the threshold can come out a hair below it. */
const FLOATING_POINT_ERROR = 1e-9;

const PAIRS = [
  ["call", "message"],
  ["visit", "message"],
  ["visit", "call"],
] as const;
type Kind = (typeof PAIRS)[number][number];

/** How two kinds of contact felt with one person. */
interface Sample {
  bond: Bond;
  weight: number;
  first: number;
  second: number;
}

interface Comparison {
  kinds: readonly [first: Kind, second: Kind];
  samples: Sample[];
}

/** Compares within each person. Across people, it would only find out who gets the calls. */
export function warmerKind(bonds: readonly Bond[], today: Day): CirclePattern | null {
  const [largest] = compareKinds(bonds, today)
    .filter((comparison) => weightOf(comparison) >= MIN_WEIGHT)
    .map(warmerFirst)
    .sort((a, b) => differenceIn(b) - differenceIn(a));
  if (!largest || differenceIn(largest) < MIN_DIFFERENCE - FLOATING_POINT_ERROR) return null;

  const [warmer, cooler] = [`${capitalized(largest.kinds[0])}s`, `${largest.kinds[1]}s`];
  const felt = (mean: number): string => `${warmthWord(mean)} (${formatTenths(mean)})`;
  return {
    kind: "warmer-kind",
    title: `${warmer} feel warmer than ${cooler}`,
    evidence: `With the same ${largest.samples.length === 1 ? "person" : "people"}, over the last 16 weeks.`,
    measure: "warmth",
    figures: [
      { label: warmer, value: weightedMean(largest, "first") },
      { label: capitalized(cooler), value: weightedMean(largest, "second") },
    ],
    people: largest.samples
      .sort((a, b) => b.first - b.second - (a.first - a.second))
      .map(({ bond, first, second }) => ({
        person: faceOf(bond),
        detail: `${warmer} felt ${felt(first)}, and ${cooler} ${felt(second)}.`,
      })),
  };
}

function compareKinds(bonds: readonly Bond[], today: Day): Comparison[] {
  const comparisons = PAIRS.map((kinds): Comparison => ({ kinds, samples: [] }));
  for (const bond of bonds) {
    const recent = bond.log.contacts.slice(0, contactsInLast(2 * PERIOD_DAYS, bond.log, today));
    for (const { kinds, samples } of comparisons) {
      const first = recent.filter(({ kind }) => kind === kinds[0]);
      const second = recent.filter(({ kind }) => kind === kinds[1]);
      const weight = Math.min(first.length, second.length);
      if (weight > 0)
        samples.push({ bond, weight, first: meanWarmth(first), second: meanWarmth(second) });
    }
  }
  return comparisons;
}

function warmerFirst(comparison: Comparison): Comparison {
  if (differenceIn(comparison) >= 0) return comparison;
  const { kinds, samples } = comparison;
  return {
    kinds: [kinds[1], kinds[0]],
    samples: samples.map((sample) => ({ ...sample, first: sample.second, second: sample.first })),
  };
}

function weightOf({ samples }: Comparison): number {
  return sum(samples.map(({ weight }) => weight));
}

function weightedMean(comparison: Comparison, side: "first" | "second"): number {
  return sum(comparison.samples.map((one) => one.weight * one[side])) / weightOf(comparison);
}

function differenceIn(comparison: Comparison): number {
  return weightedMean(comparison, "first") - weightedMean(comparison, "second");
}
