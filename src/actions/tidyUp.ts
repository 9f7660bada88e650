import type { Services } from "@/services/services";
import { dropUntouchedDrafts } from "./archives/dropUntouchedDrafts";
import { clearLeftovers } from "./clearLeftovers";
import { syncNotifications } from "./notifications/syncNotifications";
import { retriedLater } from "./retriedLater";

export type Arrival = "launch" | "return";

/** Finishes whatever an interrupted action left undone outside the database. */
export async function tidyUp(services: Services, arrival: Arrival): Promise<void> {
  if (arrival === "launch") await retriedLater(services, dropUntouchedDrafts(services));
  await syncNotifications(services, { renewAll: arrival === "launch" });
  // On a return, the caches may hold what the user has just picked.
  if (arrival === "return") return;

  await clearLeftovers(services);
  await retriedLater(services, services.crashQueue.flush());
}
