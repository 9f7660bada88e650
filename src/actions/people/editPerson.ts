import { renameInDrafts } from "@/db/archiveDrafts";
import { updatePerson } from "@/db/people";
import { checked } from "@/domain/failures";
import { type PersonInput, personSchema } from "@/domain/people";
import type { Services } from "@/services/services";
import { commit } from "../commit";
import { moveToStage } from "../steps/moveToStage";
import { setReminderDays } from "../steps/setReminderDays";

export function editPerson(
  services: Services,
  personId: string,
  input: PersonInput,
): Promise<void> {
  return commit(services, async (change) => {
    const { stage, reminderDays, ...details } = checked(personSchema(change.today), input);
    await moveToStage(change, personId, stage);
    await setReminderDays(change, personId, reminderDays);
    await renameInDrafts(change.tx, personId, details.name);
    await updatePerson(change.tx, personId, { ...details, updatedAt: change.now });
  });
}
