import { updateDeviceState } from "@/db/deviceState";
import type { Services } from "@/services/services";
import { commitQuietly } from "../commitQuietly";

export function putOffBackup(services: Services): Promise<void> {
  return commitQuietly(services, ({ tx, now }) => updateDeviceState(tx, { backupPutOffAt: now }));
}
