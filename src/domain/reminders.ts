import { addDays } from "date-fns/addDays";
import { addMinutes } from "date-fns/addMinutes";
import { isEqual } from "date-fns/isEqual";
import { max } from "date-fns/max";
import { type Day, dayOf, instantOn, lastCountedDay, type Placed } from "./days";
import type { Person } from "./people";
import { outsideQuietHours, type QuietHours } from "./quietHours";
import type { RestReason } from "./rest";

export const REMINDER_STATES = ["scheduled", "fired", "snoozed", "cancelled"] as const;
export type ReminderState = (typeof REMINDER_STATES)[number];

export const SNOOZE_DAYS = 3;
export const MORNING_HOUR = 9;

export interface ReminderStatus {
  state: ReminderState;
  dueAt: Date;
}

interface Timing {
  countedFromDay: Day;
  /** It gives the reminder its clock time. */
  countedFrom: Date;
  reminderDays: number;
  snoozedOn: Day | null;
  snoozedUntil: Date | null;
}

export interface Reminder extends ReminderStatus, Timing {
  /** When a notification is still to be shown; null once none is. */
  notifyAt: Date | null;
  notificationId: string | null;
}

/** What a person's reminder follows from. */
export interface ReminderFacts extends Pick<Person, "reminderDays" | "createdAt"> {
  rest: RestReason | null;
  lastContact: Placed | null;
  leftFarewell: Placed | null;
  spaceEnded: Placed | null;
}

export function isDue(reminder: ReminderStatus, now: Date): boolean {
  return !isPaused(reminder) && reminder.dueAt.getTime() <= now.getTime();
}

export function isPaused(reminder: ReminderStatus): boolean {
  return reminder.state === "cancelled";
}

/** When to show a reminder whose time passed before it could be scheduled. */
export function lateNotificationTime(now: Date, quiet: QuietHours): Date {
  return outsideQuietHours(addMinutes(now, 1), quiet);
}

/** When to show a reminder that fell overdue while the user was setting the journal up. */
export function nextMorning(now: Date, quiet: QuietHours): Date {
  return outsideQuietHours(instantOn(dayOf(now) + 1, MORNING_HOUR), quiet);
}

/** The reminder that a person should have now, given the one that they had. */
export function planReminder(
  facts: ReminderFacts,
  current: Reminder | null,
  quiet: QuietHours,
  now: Date,
): Reminder {
  const timing = timingFor(facts, current, now);
  const planned = reminderFor(timing, quiet, now);
  if (facts.rest !== null) {
    return { ...planned, state: "cancelled", notifyAt: null };
  }
  if (!current || !isEqual(targetOf(current), targetOf(timing))) return planned;
  if (isPaused(current)) {
    // Someone who has just put a farewell aside should not be told to call a minute later.
    return isDue(planned, now) ? { ...planned, state: "fired", notifyAt: null } : planned;
  }

  // It is the same reminder as before. It never repeats, and only new quiet hours can move it.
  const hasHadItsTurn = (current.notifyAt ?? current.dueAt) <= now;
  const notifyAt = isDue(planned, now)
    ? outsideQuietHours(current.notifyAt ?? now, quiet)
    : planned.dueAt;
  const hasMoved = current.notifyAt?.getTime() !== notifyAt.getTime();
  return hasMoved && !hasHadItsTurn ? { ...planned, notifyAt } : { ...current, ...timing };
}

export function snoozed(current: Reminder, quiet: QuietHours, now: Date): Reminder {
  const { countedFromDay, countedFrom, reminderDays } = current;
  const snooze = {
    snoozedOn: dayOf(now),
    snoozedUntil: addDays(max([current.dueAt, now]), SNOOZE_DAYS),
  };
  return reminderFor({ countedFromDay, countedFrom, reminderDays, ...snooze }, quiet, now);
}

function timingFor(facts: ReminderFacts, current: Reminder | null, now: Date): Timing {
  const before = current && { day: current.countedFromDay, at: current.countedFrom };
  const start = startOf(facts, before, now);
  const keepsSnooze =
    before !== null &&
    !isLater(start, before) &&
    current?.reminderDays === facts.reminderDays &&
    (current.snoozedOn ?? -Infinity) <= lastCountedDay(dayOf(now));
  return {
    countedFromDay: start.day,
    countedFrom: start.at,
    reminderDays: facts.reminderDays,
    snoozedOn: keepsSnooze ? current.snoozedOn : null,
    snoozedUntil: keepsSnooze ? current.snoozedUntil : null,
  };
}

/** What the reminder counts from, given what it counted from before. */
function startOf(facts: ReminderFacts, before: Placed | null, now: Date): Placed {
  const { lastContact, createdAt, leftFarewell, spaceEnded } = facts;
  const counts = (event: Placed | null): event is Placed =>
    event !== null && event.day <= lastCountedDay(dayOf(now));
  // The reminder alone remembers on which day the person was added, wherever the phone is now.
  const added =
    before && isEqual(before.at, createdAt) ? before : { day: dayOf(createdAt), at: createdAt };
  const inTouch = [lastContact, added, before].find(counts) ?? { day: dayOf(now), at: now };
  return [leftFarewell, spaceEnded]
    .filter(counts)
    .reduce((latest, event) => (isLater(event, latest) ? event : latest), inTouch);
}

function isLater(a: Placed, b: Placed): boolean {
  return a.day === b.day ? a.at > b.at : a.day > b.day;
}

/** The due time before quiet hours are applied. */
function targetOf({ snoozedUntil, countedFrom, countedFromDay, reminderDays }: Timing): Date {
  return snoozedUntil ?? addDays(countedFrom, countedFromDay + reminderDays - dayOf(countedFrom));
}

export function reminderFor(timing: Timing, quiet: QuietHours, now: Date): Reminder {
  const dueAt = outsideQuietHours(targetOf(timing), quiet);
  return {
    ...timing,
    state: timing.snoozedUntil ? "snoozed" : "scheduled",
    dueAt,
    notifyAt: dueAt > now ? dueAt : lateNotificationTime(now, quiet),
    notificationId: null,
  };
}
