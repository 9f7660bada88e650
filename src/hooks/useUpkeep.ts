import { min } from "date-fns/min";
import { useCallback, useEffect, useState } from "react";
import { scrubIfChanged } from "@/actions/commit";
import { refreshScores } from "@/actions/scores/refreshScores";
import { type Arrival, tidyUp } from "@/actions/tidyUp";
import { findNextDueTime } from "@/db/reminders";
import { dayOf, instantOn } from "@/domain/days";
import { GENERAL_FAILURES, isStorageFull, Refusal } from "@/domain/failures";
import type { Services } from "@/services/services";
import { useServices } from "@/state/ServicesProvider";
import { useAction } from "./useAction";
import { useOnLeave, useOnReturn } from "./useAppStateWatch";
import { useJournalQuery } from "./useJournalQuery";

/**
 * Keeps the journal in step with the clock: at launch, on each return to the front, at midnight and
 * when a reminder falls due. Returns false until the first time, while scores may be stale.
 */
export function useUpkeep(): boolean {
  const services = useServices();
  const { clock } = services;
  const refresh = useAction(refreshUnasked);
  const tidy = useAction(tidyUp);
  const nextDueTime = useJournalQuery(["next-due-time"], findNextDueTime).data?.getTime();
  const [caughtUpAt, setCaughtUpAt] = useState<Date>();

  const catchUp = useCallback(
    (arrival: Arrival) => {
      const startedAt = clock.now();
      void refresh().then(() => {
        setCaughtUpAt(startedAt);
        return tidy(arrival);
      });
    },
    [clock, refresh, tidy],
  );

  useEffect(() => catchUp("launch"), [catchUp]);
  useOnReturn(() => catchUp("return"));
  useOnLeave(() => void scrubIfChanged(services));

  useEffect(() => {
    if (!caughtUpAt) return;
    const midnight = instantOn(dayOf(caughtUpAt) + 1, 0);
    const wait = min([midnight, nextDueTime ?? midnight]).getTime() - clock.now().getTime();
    const timer = setTimeout(() => catchUp("return"), wait);
    return () => clearTimeout(timer);
  }, [catchUp, clock, nextDueTime, caughtUpAt]);

  return caughtUpAt !== undefined;
}

// The user has saved nothing, so a failure must not say "Not saved".
function refreshUnasked(services: Services): Promise<void> {
  return refreshScores(services).catch((cause: unknown) => {
    const { upkeep, upkeepWhenFull } = GENERAL_FAILURES;
    throw new Refusal(isStorageFull(cause) ? upkeepWhenFull : upkeep, { cause });
  });
}
