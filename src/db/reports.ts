import { and, between, desc, eq, isNotNull, sql } from "drizzle-orm";
import { type Day, dayOf, DAYS_IN_WEEK, lastCountedDay } from "@/domain/days";
import { HISTORY_WEEKS } from "@/domain/history";
import { faceOf, type StageChange } from "@/domain/reports/bond";
import { PERIOD_DAYS } from "@/domain/reports/circle/pattern";
import type { Attendance } from "@/domain/reports/circle/tallies";
import type { Quotes } from "@/domain/reports/moments";
import { SOON_DAYS } from "@/domain/reports/notes/birthdayNotes";
import {
  type PersonReport,
  REPORT_DAYS,
  reportOn,
  type StepTargets,
} from "@/domain/reports/personReport";
import { CHANGE_OVER_DAYS } from "@/domain/reports/standing";
import { DRIFTING_FOR_DAYS, type SuggestedMove, suggestionFor } from "@/domain/reports/suggestions";
import { summarize, type Summary } from "@/domain/reports/summary";
import { TREND_WEEKS } from "@/domain/reports/trend";
import { listBonds } from "./bonds";
import type { Tx } from "./database";
import { readHiddenPatterns } from "./hidden";
import { findLatestNote, listMoments } from "./moments";
import { interactions, people, stageChanges } from "./schema";
import { listComingUp } from "./waitingItems";

export async function readSummary(tx: Tx, now: Date): Promise<Summary & Quotes> {
  const today = dayOf(now);
  const circle = {
    bonds: await listBonds(tx, { today, days: CHANGE_OVER_DAYS, weeks: TREND_WEEKS }),
    attendances: await listAttendances(tx, today),
    hiddenPatterns: await readHiddenPatterns(tx),
    comingItems: await listComingUp(tx, today, today + SOON_DAYS),
  };
  const summary = summarize(circle, now);
  const [moment = null] = await listMoments(tx, today - DAYS_IN_WEEK + 1, lastCountedDay(today), 1);
  const lastTalkedAbout = await findLatestNote(tx, summary.tryNext?.person.id ?? null, today);
  return { ...summary, moment, lastTalkedAbout };
}

function listAttendances(tx: Tx, today: Day): Promise<Attendance[]> {
  const { gatheringId, personId, day, kind } = interactions;
  const isCompared = between(day, today - 2 * PERIOD_DAYS + 1, lastCountedDay(today));
  return tx
    .select({ gatheringId: sql<string>`${gatheringId}`, personId, day, kind })
    .from(interactions)
    .where(and(isCompared, isNotNull(gatheringId)));
}

// Of several trackers, the newest that is not complete.
const trackerIds = sql`(
  select json_group_object(kind, id) from (
    select kind, id, max(iif(completed_at is null, created_at, 0)) from trackers
    where person_id = people.id and not is_for_next_time group by kind
  )
)`.mapWith((json: string) => JSON.parse(json) as StepTargets["trackerIds"]);

export async function readPersonReport(
  tx: Tx,
  personId: string,
  now: Date,
): Promise<PersonReport | undefined> {
  const slice = { today: dayOf(now), days: REPORT_DAYS, weeks: HISTORY_WEEKS };
  const [bond] = await listBonds(tx, slice, personId);
  const targets = await tx
    .select({ phone: people.phone, trackerIds })
    .from(people)
    .where(eq(people.id, personId))
    .get();
  if (!bond || !targets) return undefined;
  return reportOn({ ...bond, ...targets }, await listStageChanges(tx, personId), now);
}

export async function findSuggestion(
  tx: Tx,
  personId: string,
  today: Day,
): Promise<SuggestedMove | undefined> {
  const [bond] = await listBonds(tx, { today, days: DRIFTING_FOR_DAYS, weeks: 1 }, personId);
  const suggestion = bond && suggestionFor(bond, today);
  return suggestion ? { ...suggestion, person: faceOf(bond) } : undefined;
}

/** Newest first. */
export function listStageChanges(tx: Tx, personId: string): Promise<StageChange[]> {
  return tx
    .select()
    .from(stageChanges)
    .where(eq(stageChanges.personId, personId))
    .orderBy(desc(stageChanges.sequence));
}

export async function deleteStageChange(tx: Tx, id: string): Promise<void> {
  await tx.delete(stageChanges).where(eq(stageChanges.id, id));
}
