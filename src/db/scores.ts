import { and, gte, lt, or, sql } from "drizzle-orm";
import type { ContactLog } from "@/domain/contacts";
import { type Day, dayToText, lastCountedDay, mondayOf } from "@/domain/days";
import { historyStart, type WeekScore } from "@/domain/history";
import { packedContacts, scoringReach, unpackContactLog } from "./contactLogs";
import type { Tx } from "./database";
import { insertRows } from "./insertRows";
import { people, scoreHistory } from "./schema";
import { builtForWhom, concerns, type Whom } from "./whom";

export interface ScoreInput {
  personId: string;
  reminderDays: number;
  savedScore: number;
  log: ContactLog;
}

const selectInputs = builtForWhom(people.id, (tx, isConcerned) =>
  tx
    .select({
      id: people.id,
      reminderDays: people.reminderDays,
      score: people.score,
      firstContactDay: people.firstContactDay,
      contacts: packedContacts(scoringReach),
    })
    .from(people)
    .where(isConcerned),
);

/** What it takes to score any day from `firstDay` to today, for one person or for everyone. */
export async function listScoreInputs(
  tx: Tx,
  firstDay: Day,
  today: Day,
  whom?: Whom,
): Promise<ScoreInput[]> {
  const rows = await selectInputs(tx, whom, {
    firstScoredDay: firstDay,
    lastDay: lastCountedDay(today),
  });
  return rows.map((row) => ({
    personId: row.id,
    reminderDays: row.reminderDays,
    savedScore: row.score,
    log: unpackContactLog(row.contacts, row.firstContactDay, today),
  }));
}

/** One statement, however many people. */
export async function updateScores(tx: Tx, scoreByPerson: Record<string, number>): Promise<void> {
  if (Object.keys(scoreByPerson).length === 0) return;
  await tx.run(sql`
    update people set score = scored.value
    from json_each(${JSON.stringify(scoreByPerson)}) as scored where people.id = scored.key
  `);
}

/** A week that is already recorded stays as it is. */
export async function insertMissingWeeks(
  tx: Tx,
  weeks: (WeekScore & { personId: string })[],
): Promise<void> {
  const rows = weeks.map(({ personId, monday, score }) => ({
    personId,
    weekStart: dayToText(monday),
    score,
  }));
  await insertRows(tx, scoreHistory, rows, "ignore");
}

export async function deleteWeeksFrom(tx: Tx, day: Day, whom?: Whom): Promise<void> {
  await tx
    .delete(scoreHistory)
    .where(
      and(
        concerns(scoreHistory.personId, whom),
        gte(scoreHistory.weekStart, dayToText(mondayOf(day))),
      ),
    );
}

/** Drops weeks too old to show, and any that a clock set back has made unfinished again. */
export async function deleteWeeksOutsideHistory(tx: Tx, today: Day): Promise<void> {
  const tooOld = lt(scoreHistory.weekStart, dayToText(historyStart(today)));
  const unfinished = gte(scoreHistory.weekStart, dayToText(mondayOf(today)));
  await tx.delete(scoreHistory).where(or(tooOld, unfinished));
}
