import type { PermissionState } from "@/services/reminderScheduler";
import type { Services } from "@/services/services";
import { syncNotifications } from "../notifications/syncNotifications";

export async function allowNotifications(services: Services): Promise<PermissionState> {
  const permission = await services.reminders.requestPermission();
  await syncNotifications(services);
  return permission;
}
