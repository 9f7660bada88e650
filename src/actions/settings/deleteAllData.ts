import { updateDeviceState } from "@/db/deviceState";
import { clearRecords } from "@/db/records";
import { resetSettings } from "@/db/settings";
import type { Services } from "@/services/services";
import { clearLeftovers } from "../clearLeftovers";
import { commit } from "../commit";

export async function deleteAllData(services: Services): Promise<void> {
  const { crashQueue } = services;
  await commit(services, async ({ tx }) => {
    await clearRecords(tx);
    await resetSettings(tx);
    await updateDeviceState(tx, { lastBackupAt: null, changedSinceBackupAt: null });
    await crashQueue.clear();
  });
  await clearLeftovers(services);
}
