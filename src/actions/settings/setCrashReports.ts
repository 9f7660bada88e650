import { updateSettings } from "@/db/settings";
import type { Services } from "@/services/services";
import { commitQuietly } from "../commitQuietly";

export async function setCrashReports(services: Services, crashReports: boolean): Promise<void> {
  const { crashQueue } = services;
  // Inside the transaction, so that the row never says "off" while reports are still kept.
  await commitQuietly(services, async ({ tx }) => {
    await updateSettings(tx, { crashReports });
    if (!crashReports) await crashQueue.clear();
  });
}
