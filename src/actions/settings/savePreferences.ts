import { readSettings, updateSettings } from "@/db/settings";
import { checked } from "@/domain/failures";
import { type Preferences, preferencesSchema } from "@/domain/settings";
import type { Services } from "@/services/services";
import { replanReminders } from "../reminders/replanReminders";
import { syncNotifications } from "../reminders/syncNotifications";

export async function savePreferences(
  services: Services,
  changes: Partial<Preferences>,
): Promise<void> {
  await services.db.write(async (tx) => {
    const before = await readSettings(tx);
    const after = checked(preferencesSchema, { ...before, ...changes });
    await updateSettings(tx, after);
    if (after.quietStart !== before.quietStart || after.quietEnd !== before.quietEnd)
      await replanReminders(services, tx);
  });
  await syncNotifications(services);
}
