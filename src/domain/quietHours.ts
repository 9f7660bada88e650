import { addMinutes } from "date-fns/addMinutes";
import { lightFormat } from "date-fns/lightFormat";
import { dayOf, instantOn } from "./days";

/** A time on the phone's clock: `21:00`. */
export type TimeOfDay = string;

/** The start is included and the end is not. They may cross midnight; equal times mean none. */
export interface QuietHours {
  quietStart: TimeOfDay;
  quietEnd: TimeOfDay;
}

export function minutesIntoDay(time: TimeOfDay): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

export function timeOfDayAt(instant: Date): TimeOfDay {
  return lightFormat(instant, "HH:mm");
}

function timeFormat(hourCycle: "h12" | "h23"): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat(undefined, {
    hour: "numeric",
    minute: "2-digit",
    hourCycle,
    timeZone: "UTC",
  });
}

const twelveHourFormat = timeFormat("h12");
const twentyFourHourFormat = timeFormat("h23");

export function formatTimeOfDay(time: TimeOfDay, uses24Hours: boolean): string {
  const format = uses24Hours ? twentyFourHourFormat : twelveHourFormat;
  return format.format(Date.UTC(2000, 0, 1, 0, minutesIntoDay(time)));
}

export function describeQuietHours(
  { quietStart, quietEnd }: QuietHours,
  uses24Hours: boolean,
): string {
  return quietStart === quietEnd
    ? "None"
    : `${formatTimeOfDay(quietStart, uses24Hours)} to ${formatTimeOfDay(quietEnd, uses24Hours)}`;
}

/** Moves an instant inside quiet hours forward to their end. */
export function outsideQuietHours(instant: Date, quiet: QuietHours): Date {
  const start = minutesIntoDay(quiet.quietStart);
  const end = minutesIntoDay(quiet.quietEnd);
  const minute = instant.getHours() * 60 + instant.getMinutes();
  const isQuiet = start <= end ? minute >= start && minute < end : minute >= start || minute < end;
  if (!isQuiet) return instant;

  const endsAt = instantOn(dayOf(instant) + (minute < end ? 0 : 1), 0, end);
  // When clocks go back an hour repeats, and a clock time means its first round.
  return endsAt > instant ? endsAt : addMinutes(instant, end - minute);
}
