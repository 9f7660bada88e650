import { checked } from "@/domain/failures";
import { reminderDaysSchema } from "@/domain/people";
import type { Services } from "@/services/services";
import { commit } from "../commit";
import { setReminderDays } from "../steps/setReminderDays";

export function changeInterval(
  services: Services,
  personId: string,
  reminderDays: number,
): Promise<void> {
  return commit(services, (change) =>
    setReminderDays(change, personId, checked(reminderDaysSchema, reminderDays)),
  );
}
