import { isDue } from "../../reminders";
import { counted } from "../../wording";
import { contactsInLast } from "../bond";
import { type NoteRule, REACH_OUT } from "./note";

const PERIOD_DAYS = 28;
const MAX_SHARE_LEFT = 0.5;

export const frequencyFell: NoteRule = ({ name, log, reminder, reminderDays }, today, now) => {
  const recent = contactsInLast(PERIOD_DAYS, log, today);
  const before = contactsInLast(2 * PERIOD_DAYS, log, today) - recent;
  if (before === 0 || recent > before * MAX_SHARE_LEFT) return null;

  const percent = Math.round((100 * (before - recent)) / before);
  const counts = `${counted(recent, "contact")} in the last 4 weeks, ${before} before that.`;
  // This is true in nearly half of all weeks for a friend seen punctually every two months.
  const due = isDue(reminder, now);
  // A snooze also keeps someone from being due, though their interval has passed.
  const isOnTime = !due && contactsInLast(reminderDays + 1, log, today) > 0;
  return {
    title: `Contact frequency fell ${percent}% over 8 weeks`,
    headline: `Contact with ${name} fell ${percent}% over 8 weeks`,
    evidence: isOnTime
      ? `${counts} You are still within your ${reminderDays}-day interval.`
      : counts,
    step: REACH_OUT,
    ownReportOnly: !due,
  };
};
