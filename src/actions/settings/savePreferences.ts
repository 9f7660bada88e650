import { updateDeviceState } from "@/db/deviceState";
import { readSettings, updateSettings } from "@/db/settings";
import { checked } from "@/domain/failures";
import { type Preferences, preferencesSchema } from "@/domain/settings";
import type { Services } from "@/services/services";
import { commit } from "../commit";
import { replanReminders } from "../steps/replanReminders";

export async function savePreferences(
  services: Services,
  changes: Partial<Preferences>,
): Promise<void> {
  await commit(services, async (change) => {
    const { tx } = change;
    const before = await readSettings(tx);
    const after = checked(preferencesSchema, { ...before, ...changes });
    await updateSettings(tx, after);
    if (changes.birthdayNotices !== undefined)
      await updateDeviceState(tx, { birthdayNoticesOffered: true });
    if (after.quietStart !== before.quietStart || after.quietEnd !== before.quietEnd)
      await replanReminders(change);
  });
}
