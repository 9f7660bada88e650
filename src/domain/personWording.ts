import { ageTurned, nextBirthday } from "./birthdays";
import { type Day, dayOf, daysSince, yearOf } from "./days";
import type { ListedPerson } from "./peopleList";
import type { ReminderStatus } from "./reminders";
import {
  capitalized,
  daysAgo,
  formatFullDate,
  formatNumber,
  formatSpan,
  formatWeekdayDate,
} from "./wording";

const NO_CONTACT = "No contact yet";

/** "24 days ago", or null for someone with no contact. */
function sinceLastContact(lastContactDay: Day | null, today: Day): string | null {
  const days = lastContactDay === null ? null : daysSince(lastContactDay, today);
  return days === null ? null : daysAgo(days);
}

/** "Last contact 24 days ago" */
export function describeLastContact(lastContactDay: Day | null, today: Day): string {
  const since = sinceLastContact(lastContactDay, today);
  return since === null ? NO_CONTACT : `Last contact ${since}`;
}

/** What a row says beside the stage. A list can be read over a shoulder, so it never says why. */
export function rowStatus(
  { rest, hasDied, lastContactDay }: Pick<ListedPerson, "rest" | "hasDied" | "lastContactDay">,
  today: Day,
): string[] {
  if (rest === "farewell") return hasDied ? ["In memory"] : [];
  const lastContact = capitalized(sinceLastContact(lastContactDay, today) ?? NO_CONTACT);
  return rest === null ? [lastContact] : [lastContact, "Reminders paused"];
}

/** "Birthday today, turning 36", or null on any other day and for someone at rest. */
export function birthdayToday(
  { birthday, rest }: Pick<ListedPerson, "birthday" | "rest">,
  today: Day,
): string | null {
  if (birthday === null || rest !== null || nextBirthday(birthday, today) !== today) return null;
  const age = ageTurned(birthday, today);
  return age === null ? "Birthday today" : `Birthday today, turning ${formatNumber(age)}`;
}

/** "Due yesterday", "Due 10 days ago", "Due 5 months ago" */
export function describeOverdue({ dueAt }: ReminderStatus, today: Day): string {
  const days = today - dayOf(dueAt);
  return days > 1 ? `Due ${formatSpan(days)} ago` : `Due ${daysAgo(days)}`;
}

/** "Wednesday, March 24", or "January 8, 2028" in another year. */
export function formatDueDate({ dueAt }: Pick<ReminderStatus, "dueAt">, today: Day): string {
  const day = dayOf(dueAt);
  return yearOf(day) === yearOf(today) ? formatWeekdayDate(day) : formatFullDate(day);
}
