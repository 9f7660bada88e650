import { updateSettings } from "@/db/settings";
import type { Services } from "@/services/services";

export async function setCrashReports(
  { db, crashQueue }: Services,
  crashReports: boolean,
): Promise<void> {
  // Inside the transaction, so that the row never says "off" while reports are still kept.
  await db.write(async (tx) => {
    await updateSettings(tx, { crashReports });
    if (!crashReports) await crashQueue.clear();
  });
}
