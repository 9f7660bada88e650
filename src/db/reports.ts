import { desc, eq } from "drizzle-orm";
import { dayOf } from "@/domain/days";
import { HISTORY_WEEKS } from "@/domain/history";
import { type PersonReport, REPORT_DAYS, reportOn } from "@/domain/reports/personReport";
import { summarize, type Summary, SUMMARY_DAYS } from "@/domain/reports/summary";
import { TREND_WEEKS } from "@/domain/reports/trend";
import { listBonds } from "./bonds";
import type { Tx } from "./database";
import { hiddenNotes, stageChanges } from "./schema";

export async function readSummary(tx: Tx, now: Date): Promise<Summary> {
  const bonds = await listBonds(tx, { today: dayOf(now), days: SUMMARY_DAYS, weeks: TREND_WEEKS });
  return summarize(bonds, now);
}

export async function readPersonReport(
  tx: Tx,
  personId: string,
  now: Date,
): Promise<PersonReport | undefined> {
  const [bond] = await listBonds(
    tx,
    { today: dayOf(now), days: REPORT_DAYS, weeks: HISTORY_WEEKS },
    personId,
  );
  const changes = await tx
    .select()
    .from(stageChanges)
    .where(eq(stageChanges.personId, personId))
    .orderBy(desc(stageChanges.sequence));
  return bond && reportOn(bond, changes, now);
}

export async function saveHiddenNote(tx: Tx, note: typeof hiddenNotes.$inferInsert): Promise<void> {
  await tx
    .insert(hiddenNotes)
    .values(note)
    .onConflictDoUpdate({ target: [hiddenNotes.personId, hiddenNotes.kind], set: note });
}
