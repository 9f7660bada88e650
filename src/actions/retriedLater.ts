import type { Services } from "@/services/services";

/**
 * Runs upkeep that follows a committed change and is done again by `tidyUp`.
 * Its failure is reported but not passed on, because the user's change was saved.
 */
export async function retriedLater({ errors }: Services, upkeep: Promise<unknown>): Promise<void> {
  await upkeep.catch(errors.report);
}
