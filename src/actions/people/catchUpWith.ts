import { findReminder, type ReminderRow } from "@/db/reminders";
import type { Contact } from "@/domain/contacts";
import type { Day } from "@/domain/days";
import { existing } from "@/domain/failures";
import type { Services } from "@/services/services";
import { commit } from "../commit";
import { recordLastInTouch } from "../steps/recordLastInTouch";

/** What Catch up logged, with what it takes to undo it. */
export interface CaughtUp {
  contact: Contact;
  reminderBefore: ReminderRow;
}

export function catchUpWith(services: Services, personId: string, day: Day): Promise<CaughtUp> {
  return commit(services, async (change) => {
    const reminderBefore = existing(await findReminder(change.tx, personId), "person");
    return { reminderBefore, contact: await recordLastInTouch(change, personId, day) };
  });
}
