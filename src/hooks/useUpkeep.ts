import { min } from "date-fns/min";
import { useCallback, useEffect, useState } from "react";
import { AppState } from "react-native";
import { refreshScores } from "@/actions/scores/refreshScores";
import { type Arrival, tidyUp } from "@/actions/tidyUp";
import { findNextDueTime } from "@/db/reminders";
import { dayOf, instantOn } from "@/domain/days";
import { useServices } from "@/state/ServicesProvider";
import { useAction } from "./useAction";
import { useJournalQuery } from "./useJournalQuery";

/**
 * Keeps the journal in step with the clock: at launch, on each return to the front, at midnight and
 * when a reminder falls due. Returns how many times it has, so 0 means that scores may be stale.
 */
export function useUpkeep(): number {
  const { clock } = useServices();
  const refresh = useAction(refreshScores);
  const tidy = useAction(tidyUp);
  const nextDueTime = useJournalQuery(["next-due-time"], findNextDueTime).data?.getTime();
  const [rounds, setRounds] = useState(0);

  const catchUp = useCallback(
    (arrival: Arrival) => {
      void refresh().then(() => {
        setRounds((done) => done + 1);
        return tidy(arrival);
      });
    },
    [refresh, tidy],
  );

  useEffect(() => {
    catchUp("launch");
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") catchUp("return");
    });
    return () => subscription.remove();
  }, [catchUp]);

  useEffect(() => {
    const now = clock.now();
    const midnight = instantOn(dayOf(now) + 1, 0);
    const wait = min([midnight, nextDueTime ?? midnight]).getTime() - now.getTime();
    const timer = setTimeout(() => catchUp("return"), wait);
    return () => clearTimeout(timer);
  }, [catchUp, clock, nextDueTime, rounds]);

  return rounds;
}
