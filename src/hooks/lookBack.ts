import { useLocalSearchParams } from "expo-router";
import { listPhotosDated } from "@/db/datedPhotos";
import { listDayEntries } from "@/db/dayEntries";
import { readLookBack } from "@/db/lookBack";
import { type Day, dayFromText, dayOf, isDateText } from "@/domain/days";
import type { DayEntry, LookBack } from "@/domain/lookBack/lookBack";
import { type Period, periodAround } from "@/domain/lookBack/periods";
import { useToday } from "@/state/now";
import { type Slides, useSlidesAmong } from "./photos";
import { type JournalQuery, useJournalQuery } from "./useJournalQuery";

/** The `date` in the screen's address. It is today if there is none, or it lies ahead. */
export function useRouteDay(): Day {
  const { date = "" } = useLocalSearchParams<{ date?: string }>();
  const today = useToday();
  return isDateText(date) ? Math.min(dayFromText(date), today) : today;
}

export function useRoutePeriod(): Period {
  const { period } = useLocalSearchParams<{ period?: string }>();
  return periodAround(useRouteDay(), period === "year" ? "year" : "month");
}

export function useLookBack(period: Period): JournalQuery<LookBack> {
  return useJournalQuery(["look-back", period], (tx, now) => readLookBack(tx, period, dayOf(now)), {
    keepsPrevious: true,
  });
}

export function useDayEntries(day: Day): JournalQuery<DayEntry[]> {
  return useJournalQuery(["day-entries", day], (tx, now) => listDayEntries(tx, day, dayOf(now)));
}

export function useDatedSlides(period: Period): JournalQuery<Slides> {
  return useSlidesAmong(["dated-slides", period], (tx) => listPhotosDated(tx, period));
}
