import { updateDeviceState } from "@/db/deviceState";
import { clearRecords } from "@/db/records";
import { resetSettings } from "@/db/settings";
import type { Services } from "@/services/services";
import { clearLeftovers } from "../clearLeftovers";
import { syncNotifications } from "../reminders/syncNotifications";

export async function deleteAllData(services: Services): Promise<void> {
  await services.db.write(async (tx) => {
    await clearRecords(tx);
    await resetSettings(tx);
    await updateDeviceState(tx, { lastBackupAt: null, pickingFor: null });
    await services.crashQueue.clear();
  });
  await syncNotifications(services);
  await clearLeftovers(services);
}
