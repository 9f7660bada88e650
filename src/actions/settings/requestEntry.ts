import { updateSettings } from "@/db/settings";
import type { Services } from "@/services/services";
import { commitQuietly } from "../commitQuietly";

/** Asks to open the lock. On a phone that has lost its screen lock it never could, so it goes. */
export async function requestEntry(
  services: Services,
): Promise<"granted" | "refused" | "lock-removed"> {
  if (!(await services.authenticator.isAvailable())) {
    await commitQuietly(services, ({ tx }) => updateSettings(tx, { lockEnabled: false }));
    return "lock-removed";
  }
  return (await services.authenticator.authenticate("Unlock Stillnear")) ? "granted" : "refused";
}
