import { create } from "zustand";
import { type Day, dayOf } from "@/domain/days";
import type { Services } from "@/services/services";

interface Time {
  now: Date;
  today: Day;
  uses24Hours: boolean;
}

// The root layout reads the clock before it draws any screen.
const useTime = create<Time>(() => ({ now: new Date(0), today: 0, uses24Hours: false }));

/** Follows each action, and so the upkeep at midnight and when a reminder falls due. */
export function readClock({ clock }: Services): void {
  const now = clock.now();
  useTime.setState({ now, today: dayOf(now) });
}

/** At launch and on each return: the phone may have a new time zone, or a new way to show times. */
export function readClockAfresh(services: Services): void {
  services.device.noticeTimeZone();
  useTime.setState({ uses24Hours: services.device.uses24Hours() });
  readClock(services);
}

export function useNow(): Date {
  return useTime((time) => time.now);
}

export function useToday(): Day {
  return useTime((time) => time.today);
}

export function useIs24Hours(): boolean {
  return useTime((time) => time.uses24Hours);
}
