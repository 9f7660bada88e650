import type { Services } from "@/services/services";
import { syncNotifications } from "./reminders/syncNotifications";
import { retriedLater } from "./retriedLater";

export type Occasion = "launch" | "return";

/** Finishes whatever an interrupted action left undone outside the database. */
export async function tidyUp(services: Services, occasion: Occasion): Promise<void> {
  await syncNotifications(services, { renewAll: occasion === "launch" });
  await retriedLater(services.db.purgeLog());
}
