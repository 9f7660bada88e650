import { sql } from "drizzle-orm";
import { type Day, lastCountedDay } from "@/domain/days";
import type { Tx } from "./database";

/** True if the clock has been set back behind something that counted, or has reached a contact. */
export async function countsDifferentlyOn(tx: Tx, today: Day): Promise<boolean> {
  const limit = lastCountedDay(today);
  const rows = await tx.all(sql`
    select 1 from people join reminders on reminders.person_id = people.id
    where counted_from_day > ${limit} or snoozed_on > ${limit} or last_contact_day is not (
      select max(day) from interactions where interactions.person_id = people.id and day <= ${limit}
    ) limit 1
  `);
  return rows.length > 0;
}
