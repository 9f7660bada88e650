import { readSettings, updateSettings } from "@/db/settings";
import { SLIDE_SECONDS } from "@/domain/settings";
import type { Services } from "@/services/services";
import { commit } from "../commit";

/** Counts from what is saved, so that each of several quick presses adds its own second. */
export function stepSlideSeconds(services: Services, step: 1 | -1): Promise<void> {
  return commit(services, async ({ tx }) => {
    const slideSeconds = (await readSettings(tx)).slideSeconds + step;
    if (slideSeconds < SLIDE_SECONDS.min || slideSeconds > SLIDE_SECONDS.max) return;
    await updateSettings(tx, { slideSeconds });
  });
}
