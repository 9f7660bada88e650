import type { Clock } from "@/services/clock";
import { addDays } from "date-fns/addDays";

export interface StoppedClock extends Clock {
  set: (time: Date | string) => void;
  advanceDays: (days: number) => void;
}

export function createStoppedClock(start: Date | string): StoppedClock {
  let now = new Date(start);
  return {
    now: () => now,
    set: (time) => (now = new Date(time)),
    advanceDays: (days) => (now = addDays(now, days)),
  };
}
