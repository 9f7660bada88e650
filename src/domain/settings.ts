import { z } from "zod";
import { reminderDaysSchema } from "./people";
import type { QuietHours } from "./quietHours";

export const SLIDE_SECONDS = { min: 3, max: 10, default: 5 } as const;

/** The settings that belong to the journal, and travel with a backup. */
export interface Preferences extends QuietHours {
  defaultReminderDays: number;
  slideSeconds: number;
  birthdayNotices: boolean;
  weeklyLook: boolean;
}

export interface Settings extends Preferences {
  lockEnabled: boolean;
  crashReports: boolean;
  namesInNotifications: boolean;
}

const timeOfDay = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, "Choose a time of day.");

export const preferencesSchema = z.object({
  defaultReminderDays: reminderDaysSchema,
  quietStart: timeOfDay,
  quietEnd: timeOfDay,
  slideSeconds: z.int().min(SLIDE_SECONDS.min).max(SLIDE_SECONDS.max),
  birthdayNotices: z.boolean().default(false),
  weeklyLook: z.boolean().default(false),
});
