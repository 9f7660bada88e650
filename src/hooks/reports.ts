import { readPersonReport, readSummary } from "@/db/reports";
import type { Quotes } from "@/domain/reports/moments";
import type { PersonReport } from "@/domain/reports/personReport";
import type { Summary } from "@/domain/reports/summary";
import { type JournalQuery, useJournalQuery } from "./useJournalQuery";

export function useSummary(): JournalQuery<Summary & Quotes> {
  return useJournalQuery(["summary"], readSummary);
}

export function usePersonReport(personId: string): JournalQuery<PersonReport> {
  return useJournalQuery(["report", personId], (tx, now) => readPersonReport(tx, personId, now));
}
