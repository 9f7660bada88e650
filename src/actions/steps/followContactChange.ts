import { updateContactSpan } from "@/db/contacts";
import { deleteWeeksFrom } from "@/db/scores";
import type { Whom } from "@/db/whom";
import { type Day, mondayOf } from "@/domain/days";
import type { Change } from "./change";
import { replanReminders } from "./replanReminders";
import { rescore } from "./rescore";

/** Makes last contact, score, reminder and the weeks from `since` on follow from the timeline. */
export async function followContactChange(change: Change, since: Day, whom?: Whom): Promise<void> {
  const { tx, today } = change;
  await updateContactSpan(tx, today, whom);
  if (since < mondayOf(today)) await deleteWeeksFrom(tx, since, whom);
  await rescore(change, since, whom);
  await replanReminders(change, whom);
}
