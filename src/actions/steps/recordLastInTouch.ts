import { holdOverdue } from "@/db/notifications";
import { findPerson } from "@/db/people";
import { readSettings } from "@/db/settings";
import type { Contact } from "@/domain/contacts";
import type { Day } from "@/domain/days";
import { checked, existing } from "@/domain/failures";
import { lastInTouchSchema, UNDESCRIBED_CONTACT } from "@/domain/lastInTouch";
import { nextMorning } from "@/domain/reminders";
import type { Change } from "./change";
import { recordContact } from "./recordContact";

/** A reminder that this leaves overdue waits for the morning, so that setting up is not interrupted. */
export async function recordLastInTouch(
  change: Change,
  personId: string,
  day: Day,
): Promise<Contact> {
  const { tx, now, today } = change;
  const { lastContactDay } = existing(await findPerson(tx, personId), "person");
  const contact = await recordContact(change, personId, {
    ...UNDESCRIBED_CONTACT,
    day: checked(lastInTouchSchema(today, lastContactDay), day),
  });
  await holdOverdue(tx, personId, now, nextMorning(now, await readSettings(tx)));
  return contact;
}
