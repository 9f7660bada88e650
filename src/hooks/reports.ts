import { router } from "expo-router";
import { changeInterval } from "@/actions/people/changeInterval";
import { readPersonReport, readSummary } from "@/db/reports";
import type { PatternNote } from "@/domain/reports/patternNotes";
import type { PersonReport } from "@/domain/reports/personReport";
import type { Summary } from "@/domain/reports/summary";
import { showToast } from "@/state/toast";
import { useAction } from "./useAction";
import { type JournalQuery, useJournalQuery } from "./useJournalQuery";

export function useSummary(): JournalQuery<Summary> {
  return useJournalQuery(["summary"], readSummary);
}

export function usePersonReport(personId: string): JournalQuery<PersonReport> {
  return useJournalQuery(["report", personId], (tx, now) => readPersonReport(tx, personId, now));
}

export function useNextStep(): (note: PatternNote) => Promise<void> {
  const saveInterval = useAction(changeInterval);
  return async ({ personId, step }) => {
    switch (step.does) {
      case "log-contact":
        return router.navigate(`/people/${personId}/log-contact`);
      case "change-stage":
        return router.navigate(`/people/${personId}/stage`);
      case "new-tracker":
        return router.navigate({
          pathname: "/trackers/new",
          params: { personId, kind: step.kind },
        });
      case "open-tracker":
        return router.navigate(`/trackers/${step.trackerId}`);
      case "set-interval":
        if ((await saveInterval(personId, step.days)).ok)
          showToast(`The reminder is now every ${step.days} days`);
    }
  };
}
