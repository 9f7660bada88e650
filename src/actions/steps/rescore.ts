import { insertMissingWeeks, listScoreInputs, updateScores } from "@/db/scores";
import type { Whom } from "@/db/whom";
import type { Day } from "@/domain/days";
import { finishedWeekScores, firstDayToScore } from "@/domain/history";
import { scoreOn } from "@/domain/score";
import type { Change } from "./change";

/** Saves today's score and each unrecorded week from `since` on. */
export async function rescore({ tx, today }: Change, since: Day, whom?: Whom): Promise<void> {
  const inputs = await listScoreInputs(tx, firstDayToScore(since, today), today, whom);

  const changedScores: Record<string, number> = {};
  for (const input of inputs) {
    const score = scoreOn(today, input.log, input.reminderDays);
    if (score !== input.savedScore) changedScores[input.personId] = score;
  }
  await updateScores(tx, changedScores);

  const weeks = inputs.flatMap((input) =>
    finishedWeekScores(input.log, input.reminderDays, since, today).map((week) => ({
      ...week,
      personId: input.personId,
    })),
  );
  await insertMissingWeeks(tx, weeks);
}
