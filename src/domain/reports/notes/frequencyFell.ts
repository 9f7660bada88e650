import { isDue } from "../../reminders";
import { counted } from "../../wording";
import { contactsInLast } from "../bond";
import { type NoteRule, REACH_OUT } from "./note";

const PERIOD_DAYS = 28;
const MAX_SHARE_LEFT = 0.5;
const NEWS_FROM_CONTACTS = 3;

export const frequencyFell: NoteRule = ({ name, log, reminder, reminderDays }, today, now) => {
  const recent = contactsInLast(PERIOD_DAYS, log, today);
  const before = contactsInLast(2 * PERIOD_DAYS, log, today) - recent;
  if (before === 0 || recent > before * MAX_SHARE_LEFT) return null;

  const percent = Math.round((100 * (before - recent)) / before);
  const lately = recent === 0 ? "None" : counted(recent, "contact");
  const counts = `${lately} in the last 4 weeks, and ${before} in the 4 weeks before.`;
  // This is true in nearly half of all weeks for a friend seen punctually every two months.
  const due = isDue(reminder, now);
  const isNews = due && before >= NEWS_FROM_CONTACTS;
  // A snooze also keeps someone from being due, though their interval has passed.
  const isOnTime = !due && contactsInLast(reminderDays + 1, log, today) > 0;
  return {
    title: `Contact frequency fell ${percent}% over 8 weeks`,
    headline: isNews ? `Less often in touch with ${name}` : null,
    evidence: isOnTime
      ? `${counts} You are still within your ${reminderDays}-day interval.`
      : counts,
    step: REACH_OUT,
  };
};
