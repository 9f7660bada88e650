import { updateSettings } from "@/db/settings";
import type { Services } from "@/services/services";

/** Asks to open the lock. On a phone that has lost its screen lock it never could, so it goes. */
export async function requestEntry({
  db,
  authenticator,
}: Services): Promise<"granted" | "refused" | "lock-removed"> {
  if (!(await authenticator.isAvailable())) {
    await db.write((tx) => updateSettings(tx, { lockEnabled: false }));
    return "lock-removed";
  }
  return (await authenticator.authenticate("Unlock Stillnear")) ? "granted" : "refused";
}
