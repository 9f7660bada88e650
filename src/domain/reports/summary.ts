import { dayOf } from "../days";
import { type Stage, STAGES } from "../people";
import { isDue } from "../reminders";
import { compareNames } from "../text";
import { capitalized, daysAgo } from "../wording";
import { type Bond, mean } from "./bond";
import { NOTE_KINDS, type PatternNote, summaryNoteFor } from "./patternNotes";
import { type Suggestion, suggestionFor } from "./suggestions";
import { type Trend, TREND_WEEKS, trendOf } from "./trend";

/** The summary judges no day further back than this. */
export const SUMMARY_DAYS = 28;
const MIN_PEOPLE_WITH_CONTACT = 2;
const CHANGE_OVER_WEEKS = 4;

export interface Standing {
  person: Pick<Bond, "id" | "name" | "coverPath" | "stage">;
  trend: Trend;
  /** Null for someone with no contact. */
  score: number | null;
  /** Why they need attention, if they do. */
  concern: string | null;
  suggestion: Suggestion | null;
  note: PatternNote | null;
}

export interface Summary {
  hasEnoughContacts: boolean;
  stageCounts: { stage: Stage; count: number }[];
  averageTrend: Trend;
  average: number | null;
  /** Among those who had a score four weeks ago, so that adding someone changes nothing. */
  averageChange: number | null;
  needAttention: Standing[];
  suggestions: (Suggestion & Pick<Standing, "person">)[];
  notes: PatternNote[];
  everyoneElse: Standing[];
}

export function summarize(bonds: readonly Bond[], now: Date): Summary {
  const standings = bonds
    .filter((bond) => bond.stage !== "farewell")
    .map((bond) => standingOf(bond, now))
    .sort((a, b) => compareNames(a.person.name, b.person.name));
  const lowestFirst = [...standings].sort((a, b) => (a.score ?? 0) - (b.score ?? 0));

  const averageTrend = Array.from({ length: TREND_WEEKS }, (_, week) =>
    mean(standings.map(({ trend }) => trend[week] ?? null).filter((score) => score !== null)),
  );

  return {
    hasEnoughContacts:
      bonds.filter(({ log }) => log.firstDay !== null).length >= MIN_PEOPLE_WITH_CONTACT,
    stageCounts: STAGES.map((stage) => ({
      stage,
      count: bonds.filter((bond) => bond.stage === stage).length,
    })),
    averageTrend,
    average: averageTrend.at(-1) ?? null,
    averageChange: mean(standings.flatMap(({ trend }) => changeIn(trend) ?? [])),
    needAttention: lowestFirst.filter(({ concern }) => concern !== null),
    suggestions: lowestFirst.flatMap(({ person, suggestion }) =>
      suggestion ? { ...suggestion, person } : [],
    ),
    notes: lowestFirst
      .flatMap(({ note }) => note ?? [])
      .sort((a, b) => NOTE_KINDS.indexOf(a.kind) - NOTE_KINDS.indexOf(b.kind)),
    everyoneElse: standings.filter(({ concern }) => concern === null),
  };
}

function changeIn(trend: Trend): number | null {
  const [latest, earlier] = [trend.at(-1) ?? null, trend.at(-1 - CHANGE_OVER_WEEKS) ?? null];
  return latest === null || earlier === null ? null : latest - earlier;
}

function standingOf(bond: Bond, now: Date): Standing {
  const { id, name, coverPath, stage } = bond;
  const today = dayOf(now);
  const trend = trendOf(bond, TREND_WEEKS, today);
  return {
    person: { id, name, coverPath, stage },
    trend,
    score: trend.at(-1) ?? null,
    concern: concernAbout(bond, now),
    suggestion: suggestionFor(bond, today),
    note: summaryNoteFor(bond, now),
  };
}

function concernAbout({ stage, reminder }: Bond, now: Date): string | null {
  const concerns = [];
  if (stage === "drifting") concerns.push("drifting");
  if (isDue(reminder, now)) concerns.push(`due ${daysAgo(dayOf(now) - dayOf(reminder.dueAt))}`);
  return concerns.length === 0 ? null : capitalized(concerns.join(" · "));
}
