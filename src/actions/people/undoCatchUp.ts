import { deleteContactRows, findContact } from "@/db/contacts";
import { replaceReminders } from "@/db/reminders";
import { existing } from "@/domain/failures";
import type { Services } from "@/services/services";
import { commit } from "../commit";
import { followContactChange } from "../steps/followContactChange";
import type { CaughtUp } from "./catchUpWith";

/** The reminder goes back to what it was: one that has been shown is not shown again. */
export function undoCatchUp(
  services: Services,
  { contact, reminderBefore }: CaughtUp,
): Promise<void> {
  return commit(services, async (change) => {
    const { id, day, personId } = existing(await findContact(change.tx, contact.id), "contact");
    await deleteContactRows(change.tx, [id]);
    await replaceReminders(change.tx, [{ ...reminderBefore, notificationId: null }]);
    await followContactChange(change, day, personId);
  });
}
