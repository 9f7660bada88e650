import { addDays } from "date-fns/addDays";
import { addMinutes } from "date-fns/addMinutes";
import { isEqual } from "date-fns/isEqual";
import { max } from "date-fns/max";
import type { Person } from "./people";
import { outsideQuietHours, type QuietHours } from "./quietHours";

export const REMINDER_STATES = ["scheduled", "fired", "snoozed", "cancelled"] as const;
export type ReminderState = (typeof REMINDER_STATES)[number];

export const SNOOZE_DAYS = 3;
/** iOS holds 64 pending notifications and drops the rest. */
export const MAX_PENDING_NOTIFICATIONS = 60;

export interface ReminderStatus {
  state: ReminderState;
  dueAt: Date;
}

export interface Reminder extends ReminderStatus {
  countedFrom: Date;
  intervalDays: number;
  snoozedUntil: Date | null;
  /** When a notification is still to be shown; null once none is. */
  notifyAt: Date | null;
  notificationId: string | null;
}

/** What a person's reminder follows from. */
export interface ReminderFacts extends Pick<
  Person,
  "stage" | "reminderDays" | "createdAt" | "lastContactAt"
> {
  leftFarewellAt: Date | null;
  hasFarewellDraft: boolean;
}

type Timing = Pick<Reminder, "countedFrom" | "intervalDays" | "snoozedUntil">;

export function isDue(reminder: ReminderStatus, now: Date): boolean {
  return !isPaused(reminder) && reminder.dueAt.getTime() <= now.getTime();
}

export function isPaused(reminder: ReminderStatus): boolean {
  return reminder.state === "cancelled";
}

export function notificationText(name: string): string {
  return `It's been a while since you talked with ${name}.`;
}

/** When to show a reminder whose time passed before it could be scheduled. */
export function lateNotificationTime(now: Date, quiet: QuietHours): Date {
  return outsideQuietHours(addMinutes(now, 1), quiet);
}

/** The reminder that a person should have now, given the one that they had. */
export function planReminder(
  facts: ReminderFacts,
  current: Reminder | null,
  quiet: QuietHours,
  now: Date,
): Reminder {
  const timing = timingFor(facts, current);
  const planned = reminderFor(timing, quiet, now);
  if (facts.stage === "farewell" || facts.hasFarewellDraft) {
    return { ...planned, state: "cancelled", notifyAt: null };
  }
  if (!current || !isEqual(targetOf(current), targetOf(timing))) return planned;
  if (isPaused(current)) {
    // Someone who has just put a farewell aside should not be told to call a minute later.
    return isDue(planned, now) ? { ...planned, state: "fired", notifyAt: null } : planned;
  }

  // It is the same reminder as before. It never repeats, and only new quiet hours can move it.
  const hasHadItsTurn = (current.notifyAt ?? current.dueAt) <= now;
  const hasMoved = current.notifyAt?.getTime() !== planned.notifyAt?.getTime();
  return hasMoved && !hasHadItsTurn ? planned : { ...current, ...timing };
}

export function snoozed(current: Reminder, quiet: QuietHours, now: Date): Reminder {
  const { countedFrom, intervalDays } = current;
  const snoozedUntil = addDays(max([current.dueAt, now]), SNOOZE_DAYS);
  return reminderFor({ countedFrom, intervalDays, snoozedUntil }, quiet, now);
}

function timingFor(facts: ReminderFacts, current: Reminder | null): Timing {
  const lastInTouch = facts.lastContactAt ?? facts.createdAt;
  const countedFrom = max([lastInTouch, facts.leftFarewellAt ?? lastInTouch]);
  const keepsSnooze =
    current?.intervalDays === facts.reminderDays && countedFrom <= current.countedFrom;
  return {
    countedFrom,
    intervalDays: facts.reminderDays,
    snoozedUntil: keepsSnooze ? current.snoozedUntil : null,
  };
}

/** The due time before quiet hours are applied. */
function targetOf(timing: Timing): Date {
  return timing.snoozedUntil ?? addDays(timing.countedFrom, timing.intervalDays);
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
