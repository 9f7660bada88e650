import type { Stage } from "@/domain/people";
import type { Services } from "@/services/services";
import { replanReminders } from "../reminders/replanReminders";
import { syncNotifications } from "../reminders/syncNotifications";
import { moveToStage } from "./moveToStage";

export async function changeStage(
  services: Services,
  personId: string,
  stage: Stage,
): Promise<void> {
  await services.db.write(async (tx) => {
    await moveToStage(services, tx, personId, stage);
    await replanReminders(services, tx, personId);
  });
  await syncNotifications(services);
}
