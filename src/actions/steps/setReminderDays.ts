import { findPerson, updatePerson } from "@/db/people";
import { existing } from "@/domain/failures";
import { historyStart } from "@/domain/history";
import type { Change } from "./change";
import { followContactChange } from "./followContactChange";

/** Every score rests on the present interval, so a new one redraws the whole history. */
export async function setReminderDays(
  change: Change,
  personId: string,
  reminderDays: number,
): Promise<void> {
  const { tx, now, today } = change;
  if (existing(await findPerson(tx, personId), "person").reminderDays === reminderDays) return;
  await updatePerson(tx, personId, { reminderDays, updatedAt: now });
  await followContactChange(change, historyStart(today), personId);
}
