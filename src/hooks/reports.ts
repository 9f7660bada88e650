import { findSuggestion, readPersonReport, readSummary } from "@/db/reports";
import { dayOf } from "@/domain/days";
import type { Quotes } from "@/domain/reports/moments";
import type { PersonReport } from "@/domain/reports/personReport";
import type { SuggestedMove } from "@/domain/reports/suggestions";
import type { Summary } from "@/domain/reports/summary";
import { type JournalQuery, useJournalQuery } from "./useJournalQuery";

export function useSummary(): JournalQuery<Summary & Quotes> {
  return useJournalQuery(["summary"], readSummary);
}

export function usePersonReport(personId: string): JournalQuery<PersonReport> {
  return useJournalQuery(["report", personId], (tx, now) => readPersonReport(tx, personId, now));
}

export function useSuggestion(personId: string): JournalQuery<SuggestedMove> {
  return useJournalQuery(["suggestion", personId], (tx, now) =>
    findSuggestion(tx, personId, dayOf(now)),
  );
}
