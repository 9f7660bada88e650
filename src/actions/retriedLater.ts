/**
 * Runs upkeep that follows a committed change and is done again by `tidyUp`.
 * Its failure is not passed on, because the user's change was saved.
 */
export async function retriedLater(upkeep: Promise<unknown>): Promise<void> {
  await Promise.allSettled([upkeep]);
}
