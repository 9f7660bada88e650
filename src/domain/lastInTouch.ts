import type { z } from "zod";
import type { DatedContact } from "./contacts";
import { type Day, pastDaySchema } from "./days";
import { faultOf } from "./failures";
import type { PersonEntry } from "./peopleList";
import { formatShortDate } from "./wording";

const PRESETS = new Map([
  [0, "Today"],
  [7, "A week ago"],
  [30, "A month ago"],
]);

/** The user has said only when, so the contact claims nothing about how. */
export const UNDESCRIBED_CONTACT = { kind: "other", warmth: 3, note: "" } as const;

export function isUndescribed({ kind, warmth }: DatedContact): boolean {
  return kind === UNDESCRIBED_CONTACT.kind && warmth === UNDESCRIBED_CONTACT.warmth;
}

/** The quick answers to "last in touch" that would be news: those later than the last contact. */
export function lastInTouchPresets(today: Day, lastContactDay: Day | null): Day[] {
  return [...PRESETS.keys()]
    .map((daysAgo) => today - daysAgo)
    .filter((day) => day > (lastContactDay ?? -Infinity));
}

export function nameLastInTouch(day: Day, today: Day): string {
  return PRESETS.get(today - day) ?? formatShortDate(day, today);
}

export function lastInTouchSchema(today: Day, lastContactDay: Day | null): z.ZodType<Day, Day> {
  if (lastContactDay === null) return pastDaySchema(today);
  return pastDaySchema(today).refine(
    (day) => day > lastContactDay,
    `Choose a day after their last contact, on ${formatShortDate(lastContactDay, today)}.`,
  );
}

/** Why this day cannot be logged as last in touch, if it cannot. */
export function lastInTouchFault(
  day: Day,
  today: Day,
  lastContactDay: Day | null,
): string | undefined {
  return faultOf(lastInTouchSchema(today, lastContactDay), day);
}

export function belongsInCatchUp({ rest, lastContactDay, isDue }: PersonEntry): boolean {
  return rest === null && (lastContactDay === null || isDue);
}
