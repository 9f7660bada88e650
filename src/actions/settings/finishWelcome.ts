import { updateDeviceState } from "@/db/deviceState";
import type { Services } from "@/services/services";
import { commitQuietly } from "../commitQuietly";

export function finishWelcome(services: Services): Promise<void> {
  return commitQuietly(services, ({ tx }) => updateDeviceState(tx, { welcomed: true }));
}
