import { dayOf, instantOn } from "@/domain/days";
import type { Services } from "@/services/services";
import { createStoppedClock } from "../standIns/stoppedClock";

export type PictureName = "coast" | "dunes" | "dusk" | "garden" | "night";
export type FindPicture = (name: PictureName) => Promise<string>;

/** What the parts of the sample share. */
export interface Story {
  /** The services, with the clock set back by this many days. */
  back: (days: number) => Services;
  personIds: Map<string, string>;
}

export function createStory(services: Services): Story {
  const now = services.clock.now();
  return {
    back: (days) => ({
      ...services,
      clock: createStoppedClock(days === 0 ? now : instantOn(dayOf(now) - days, 18)),
    }),
    personIds: new Map(),
  };
}
