import type { Warmth } from "../contacts";
import { type Day, mondayOf } from "../days";
import { HISTORY_WEEKS, latestMondays } from "../history";
import { type Stage, stageLabels } from "../people";
import { counted, formatShortDate } from "../wording";
import type { Bond, StageChange } from "./bond";
import { howTheyFelt } from "./phrases";
import { trendOf } from "./trend";

export interface ChartWeek {
  monday: Day;
  score: number | null;
  /** Oldest first. */
  contacts: { warmth: Warmth }[];
  /** The last stage that they were moved to in this week. */
  movedTo: Stage | null;
}

export function chartWeeks(bond: Bond, stageChanges: StageChange[], today: Day): ChartWeek[] {
  const trend = trendOf(bond, HISTORY_WEEKS, today);
  const weeks = latestMondays(HISTORY_WEEKS, today).map((monday, week): ChartWeek => ({
    monday,
    score: trend[week] ?? null,
    contacts: [],
    movedTo: stageChanges.find((change) => mondayOf(change.day) === monday)?.to ?? null,
  }));
  const weekOf = new Map(weeks.map((week) => [week.monday, week]));
  for (const { day, warmth } of bond.log.contacts)
    weekOf.get(mondayOf(day))?.contacts.unshift({ warmth });
  return weeks;
}

export function describeWeek({ score, contacts, movedTo }: ChartWeek): string {
  const felt =
    contacts.length === 0
      ? "no contact"
      : `${counted(contacts.length, "contact")}, ${howTheyFelt(contacts)}`;
  const facts = score === null ? ["Before the first contact"] : [`Score ${score}`, felt];
  if (movedTo) facts.push(`moved to ${stageLabels[movedTo]}`);
  return facts.join(" · ");
}

/** What the marks in these weeks mean, and why the first of them are empty if they are. */
export function explainChart(weeks: ChartWeek[], firstContactDay: Day, today: Day): string {
  const sentences = ["The line is each week’s score, and each dot is a contact."];
  if (weeks.some(({ movedTo }) => movedTo)) sentences.push("A diamond is a change of stage.");
  if (weeks[0]?.score === null) {
    const date = formatShortDate(firstContactDay, today);
    sentences.push(`The weeks before your first logged contact, on ${date}, have no score.`);
  }
  return sentences.join(" ");
}
