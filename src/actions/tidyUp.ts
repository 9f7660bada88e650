import type { Services } from "@/services/services";
import { clearLeftovers } from "./clearLeftovers";
import { recoverPickedPhotos } from "./photos/recoverPickedPhotos";
import { syncNotifications } from "./reminders/syncNotifications";
import { retriedLater } from "./retriedLater";

export type Occasion = "launch" | "return";

/** Finishes whatever an interrupted action left undone outside the database. */
export async function tidyUp(services: Services, occasion: Occasion): Promise<void> {
  await syncNotifications(services, { renewAll: occasion === "launch" });
  // On a return, the caches may hold what the user has just picked.
  if (occasion === "return") return;

  try {
    await recoverPickedPhotos(services);
  } finally {
    await clearLeftovers(services);
    await retriedLater(services.crashQueue.flush());
  }
}
