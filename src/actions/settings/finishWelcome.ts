import { updateDeviceState } from "@/db/deviceState";
import type { Services } from "@/services/services";

export function finishWelcome(services: Services): Promise<void> {
  return services.db.write((tx) => updateDeviceState(tx, { welcomed: true }));
}
