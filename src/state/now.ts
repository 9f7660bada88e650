import { createContext, use } from "react";
import { type Day, dayOf } from "@/domain/days";
import { useServices } from "./ServicesProvider";

/** Counts the times that the clock alone has changed what is shown: a new day, a reminder due. */
export const ClockChanges = createContext(0);

/** The time, for a component that must be drawn again when it comes to matter. */
export function useNow(): Date {
  use(ClockChanges);
  return useServices().clock.now();
}

export function useToday(): Day {
  return dayOf(useNow());
}
