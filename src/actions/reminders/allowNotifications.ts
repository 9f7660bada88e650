import type { Services } from "@/services/services";
import { syncNotifications } from "../notifications/syncNotifications";

export async function allowNotifications(services: Services): Promise<void> {
  await services.reminders.requestPermission();
  await syncNotifications(services);
}
