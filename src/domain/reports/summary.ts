import { dayOf } from "../days";
import { type Stage, STAGES } from "../people";
import { compareNames } from "../text";
import type { ComingItem } from "../trackers";
import { mean } from "./arithmetic";
import { type Bond, type Face, type HiddenAt, isAtRest } from "./bond";
import type { CirclePattern } from "./circle/pattern";
import type { Attendance } from "./circle/tallies";
import { circlePatterns } from "./circlePatterns";
import { type ComingEvent, comingUp } from "./comingUp";
import { hidesAnything, isHidden } from "./hiding";
import { withTellingNames } from "./names";
import { groupNotes, type NoteGroup } from "./noteGroups";
import { hasPastToCompare, type Standing, standingOf } from "./standing";
import type { SuggestedMove } from "./suggestions";
import { type Trend, TREND_WEEKS } from "./trend";
import { lastSevenDays, type Week } from "./week";

const MIN_PEOPLE_WITH_CONTACT = 2;

/** All that the summary is worked out from. */
export interface Circle {
  bonds: readonly Bond[];
  attendances: readonly Attendance[];
  hiddenPatterns: HiddenAt;
  comingItems: readonly ComingItem[];
}

export interface Summary {
  hasEnoughContacts: boolean;
  week: Week;
  tryNext: Standing | null;
  stageCounts: { stage: Stage; count: number }[];
  averageTrend: Trend;
  average: number | null;
  /** Among those who had a score four weeks ago, so that adding someone changes nothing. */
  averageChange: number | null;
  changeInWords: string;
  isAllWell: boolean;
  /** The closest lately first. */
  needAttention: Standing[];
  /** Those who need attention and have no contact. */
  noContactYet: Face[];
  suggestions: SuggestedMove[];
  patterns: CirclePattern[];
  noteGroups: NoteGroup[];
  comingUp: ComingEvent[];
  everyoneElse: Standing[];
}

export function summarize(circle: Circle, now: Date): Summary {
  const today = dayOf(now);
  const everyone = withTellingNames(circle.bonds).sort((a, b) => compareNames(a.name, b.name));
  const bonds = everyone.filter((bond) => !isAtRest(bond));
  const standings = bonds.map((bond) => standingOf(bond, today, now));
  const closestFirst = [...standings].sort((a, b) => b.closeness - a.closeness);
  const ofConcern = closestFirst.filter(({ concern }) => concern !== null);
  const needAttention = ofConcern.filter(({ score }) => score !== null);
  const patterns = circlePatterns(bonds, circle.attendances, today);
  const averageTrend = Array.from({ length: TREND_WEEKS }, (_, week) =>
    meanOfKnown(standings.map(({ trend }) => trend[week] ?? null)),
  );
  const averageChange = meanOfKnown(standings.map(({ change }) => change));
  const canCompare = bonds.some((bond) => hasPastToCompare(bond, today));

  return {
    hasEnoughContacts:
      everyone.filter(({ log }) => log.firstDay !== null).length >= MIN_PEOPLE_WITH_CONTACT,
    week: lastSevenDays(everyone, today),
    tryNext: needAttention.find(({ isWorthTrying }) => isWorthTrying) ?? null,
    stageCounts: STAGES.map((stage) => ({
      stage,
      count: everyone.filter((bond) => bond.stage === stage).length,
    })),
    averageTrend,
    average: averageTrend.at(-1) ?? null,
    averageChange,
    changeInWords: describeChange(canCompare ? averageChange : null),
    isAllWell:
      standings.some(({ score }) => score !== null) &&
      standings.every(({ isWell }) => isWell) &&
      patterns.every(({ kind }) => kind === "warmer-kind") &&
      !hidesAnything(circle.hiddenPatterns, today),
    needAttention,
    noContactYet: ofConcern.filter(({ score }) => score === null).map(({ person }) => person),
    suggestions: closestFirst.flatMap(({ person, suggestion }) =>
      suggestion ? { ...suggestion, person } : [],
    ),
    patterns: patterns.filter(({ kind }) => !isHidden(kind, circle.hiddenPatterns, today)),
    noteGroups: groupNotes(closestFirst.map(({ note }) => note).filter((note) => note !== null)),
    comingUp: comingUp(bonds, circle.comingItems, today),
    everyoneElse: standings.filter(({ concern }) => concern === null),
  };
}

function meanOfKnown(values: readonly (number | null)[]): number | null {
  return mean(values.filter((value) => value !== null));
}

function describeChange(change: number | null): string {
  if (change === null) return "Too early to compare";
  if (change === 0) return "The same as four weeks ago";
  return `${Math.abs(change)} ${change > 0 ? "higher" : "lower"} than four weeks ago`;
}
